import type { Crypto } from '../ports/crypto'
import { StoreError } from '../ports/syncStore'

const FIRST_MS = 2000
const LONGEST_MS = 5 * 60_000

/** Doubles with each failure in a row. The jitter keeps devices from all coming back at once. */
export function retryDelay(crypto: Crypto, failures: number, error: unknown): number {
  const ceiling = Math.min(FIRST_MS * 2 ** (failures - 1), LONGEST_MS)
  const asked = error instanceof StoreError ? (error.retryAfterMs ?? 0) : 0
  const jitter = (crypto.randomBytes(1)[0]! / 255) * (ceiling / 2)
  return Math.ceil(Math.max(ceiling / 2, asked) + jitter)
}
