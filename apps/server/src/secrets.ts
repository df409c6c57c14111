import { createHash, randomBytes, timingSafeEqual } from 'node:crypto'

export function randomId(): string {
  return randomBytes(8).toString('hex')
}

export function randomDeviceToken(): string {
  return `mortise_${randomBytes(32).toString('base64url')}`
}

/** Hexadecimal, because it may have to be typed on a phone. */
export function randomSignInToken(): string {
  return randomBytes(16).toString('hex').toUpperCase()
}

/** Every stored secret has at least 128 random bits, so a fast hash is enough. */
export function hashOf(secret: string): string {
  return createHash('sha256').update(secret).digest('hex')
}

export function isSameSecret(one: string, other: string): boolean {
  return timingSafeEqual(Buffer.from(hashOf(one)), Buffer.from(hashOf(other)))
}
