import { createHash } from 'node:crypto'

export const fromHex = (text: string): Uint8Array => new Uint8Array(Buffer.from(text, 'hex'))

export const utf8 = (text: string): Uint8Array => new Uint8Array(Buffer.from(text))

/** Contracts compare hex, since adapters return different subclasses of `Uint8Array`. */
export const hex = (bytes: Uint8Array | null): string | null =>
  bytes && Buffer.from(bytes).toString('hex')

/** The same bytes every time, with no period that could hide a wrong offset. */
export const noise = (length: number): Uint8Array =>
  new Uint8Array(createHash('shake256', { outputLength: length }).update('noise').digest())

/** The same bytes in the middle of a larger buffer, which shows up code that passes `.buffer` on. */
export function withOffset(bytes: Uint8Array): Uint8Array {
  const larger = new Uint8Array(bytes.length + 12).fill(0xa5)
  larger.set(bytes, 5)
  return larger.subarray(5, 5 + bytes.length)
}
