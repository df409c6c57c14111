import type { Crypto } from '../ports/crypto'

/** A version 4 UUID. */
export function randomUuid(crypto: Crypto): string {
  const bytes = crypto.randomBytes(16)
  bytes[6] = (bytes[6]! & 0x0f) | 0x40
  bytes[8] = (bytes[8]! & 0x3f) | 0x80
  const hex = crypto.toHex(bytes)
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`
}

/** A version 7 UUID that starts with the commit's clock, so the index of ids grows at its end. */
export function commitUuid(crypto: Crypto, clock: string): string {
  return `${clock.slice(0, 8)}-${clock.slice(8, 12)}-7${randomUuid(crypto).slice(15)}`
}

/** 16 hex digits. Stamps rely on the fixed width. */
export function randomDeviceId(crypto: Crypto): string {
  return crypto.toHex(crypto.randomBytes(8))
}
