import { z } from 'zod'
import { MAX_COMMIT_LENGTH } from '../ports/syncStore'
import { identifier } from './protocol'

const MIB = 1024 * 1024

/** A push and a page each hold this much, or else one larger commit. */
export const BATCH = { count: 1000, length: 2 * MIB }

/** The largest commit, with room for JSON to escape its clear header. */
export const MAX_PUSH_BYTES = MAX_COMMIT_LENGTH + 8 * MIB

/** A chunk with its nonce and tag. */
export const MAX_RECORD_BYTES = MIB + 28

/** How long a request for changes is held open. Proxies commonly give up at 30 or 60 seconds. */
export const HOLD_MS = 25_000

/** Loose, so that the header of a newer format passes through whole. */
export const vaultHeader = z.looseObject({
  format: z.int().positive(),
  vaultId: identifier,
  keyId: identifier,
  check: z.string().max(1024),
})
export type Header = z.infer<typeof vaultHeader>

export const storeStatus = z.object({ account: z.string(), header: vaultHeader.nullable() })

/** Lenient, because a damaged commit must reach the device to be reported as unreadable. */
export const storedCommit = z.object({ id: z.string(), data: z.string() })
export type Commit = z.infer<typeof storedCommit>

const commitData = z
  .string()
  .min(1)
  .max(MAX_COMMIT_LENGTH)
  .refine((data) => !/[\u0080-\uffff]/.test(data), 'Expected ASCII')

export const pushRequest = z.object({
  commits: z.array(z.object({ id: identifier, data: commitData })).max(BATCH.count),
})

export const pullPage = z.object({
  commits: z.array(storedCommit),
  token: z.string(),
  more: z.boolean(),
})
export type Page = z.infer<typeof pullPage>

export const recordKey = z.object({ entityId: identifier, index: z.uint32() })
export type Key = z.infer<typeof recordKey>

export const recordKeys = z.object({ keys: z.array(recordKey).max(BATCH.count) })

/** `mark` differs after every change to a vault. */
export const changeNotice = z.object({ mark: identifier })
