import { z } from 'zod'
import type { Crypto } from '../ports/crypto'
import type { SealedRecord } from '../ports/syncStore'
import { backupError } from './errors'

/** These go on to name a database and a keychain item. */
const name = z.string().regex(/^[\w-]{1,64}$/)

export const manifestSchema = z.object({
  header: z.object({ format: z.int(), vaultId: name, keyId: name, check: z.string() }),
  madeAt: z.number(),
  deviceName: z.string(),
})

export type Manifest = z.infer<typeof manifestSchema>

export const commitsSchema = z.array(z.object({ id: z.string(), data: z.string() }))

/** `lacking` holds the ids of files and images whose contents are not all in the backup. */
export const totalsSchema = z.object({
  commits: z.int(),
  chunks: z.int(),
  lacking: z.array(z.string()),
})

export type Totals = z.infer<typeof totalsSchema>

const chunkKeySchema = z.object({ entityId: z.string(), index: z.int().nonnegative() })

const LINE_FEED = 0x0a

export function encodeJson(crypto: Crypto, value: unknown): Uint8Array {
  return crypto.encodeUtf8(JSON.stringify(value))
}

export function decodeJson<Value>(
  crypto: Crypto,
  schema: z.ZodType<Value>,
  bytes: Uint8Array,
): Value {
  try {
    return schema.parse(JSON.parse(crypto.decodeUtf8(bytes)))
  } catch {
    throw backupError('backupDamaged')
  }
}

export function encodeChunk(crypto: Crypto, { entityId, index, bytes }: SealedRecord): Uint8Array {
  const line = crypto.encodeUtf8(`${JSON.stringify({ entityId, index })}\n`)
  const payload = new Uint8Array(line.length + bytes.length)
  payload.set(line)
  payload.set(bytes, line.length)
  return payload
}

export function decodeChunk(crypto: Crypto, payload: Uint8Array): SealedRecord {
  const split = payload.indexOf(LINE_FEED) + 1
  const key = decodeJson(crypto, chunkKeySchema, payload.subarray(0, split))
  return { ...key, bytes: payload.subarray(split) }
}
