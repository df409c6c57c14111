/** `data` is opaque ASCII to a store, so that a commit of a newer format passes through whole. */
export type SealedCommit = { id: string; data: string }

export type RecordKey = { entityId: string; index: number }

/** At most 1 MiB of content, plus its nonce and tag. */
export type SealedRecord = RecordKey & { bytes: Uint8Array }

export type VaultHeader = {
  format: number
  vaultId: string
  keyId: string
  /** A known value sealed under the key, which tells a wrong key from a damaged record. */
  check: string
}

export type StoreStatus = {
  /** Changes when the store belongs to someone else, as after a change of Apple account. */
  account: string
  header: VaultHeader | null
}

export type PullPage = {
  commits: SealedCommit[]
  token: string
  more: boolean
}

/**
 * Nothing in a store is ever updated: the first write of an id or key stays. Every failure is a
 * `StoreError`, and every call but `status`, `claim` and `erase` fails with `noVault` on a store
 * that holds no header.
 */
export interface SyncStore {
  status(): Promise<StoreStatus>
  /** Creates the header when there is none, and returns the one that the store holds afterwards. */
  claim(header: VaultHeader): Promise<VaultHeader>
  /** Idempotent, and not atomic: after a failure, any part may be stored. */
  push(commits: readonly SealedCommit[], records: readonly SealedRecord[]): Promise<void>
  /** Commits only, the caller's own included. Pages may repeat or reorder them. */
  pull(sinceToken: string | null): Promise<PullPage>
  fetchCommit(id: string): Promise<SealedCommit | null>
  fetchRecord(key: RecordKey): Promise<Uint8Array | null>
  /** Those of the keys that the store lacks, without moving any content. */
  missingRecords(keys: readonly RecordKey[]): Promise<RecordKey[]>
  deleteRecords(keys: readonly RecordKey[]): Promise<void>
  erase(): Promise<void>
  /** A hint that a pull may find something. Returns the function that stops it. */
  watch(onChange: () => void): () => void
}

export type StoreFailure =
  | 'offline'
  | 'busy'
  | 'quota'
  | 'signedOut'
  | 'accountUnavailable'
  | 'revoked'
  | 'tokenExpired'
  | 'noVault'
  | 'rejected'

export class StoreError extends Error {
  override readonly name = 'StoreError'

  constructor(
    readonly failure: StoreFailure,
    readonly retryAfterMs: number | null = null,
  ) {
    super(`The sync store failed: ${failure}`)
  }
}

/** Core refuses to write a larger commit, so every store must take one of this size. */
export const MAX_COMMIT_LENGTH = 32 * 1024 * 1024
