import type { LogHealth } from '../log/indexer'
import type { StorePlace } from './places'

/** Why sync has stopped to ask. Answer with `sync.examine`, `sync.turnOff` or `erase.run`. */
export type StopCause = 'erased' | 'otherVault' | 'accountChanged' | 'moved'

export type SyncCause =
  | StopCause
  | 'offline'
  | 'busy'
  | 'quota'
  | 'signedOut'
  | 'accountUnavailable'
  | 'revoked'
  | 'rejected'
  | 'newerFormat'
  | 'diskFull'
  | 'unexpected'

export type SyncNotice = {
  about: 'newer' | 'missing' | 'unreadable' | 'spoiled' | 'awaitedFiles'
  /** "Update Mortise to see 2 changes". */
  title: string
  message: string
}

export type SyncStatus = {
  /** `off` is a local-only vault. `error` keeps trying by itself; `stopped` waits for the user. */
  state: 'off' | 'idle' | 'syncing' | 'offline' | 'error' | 'stopped'
  /** Null when sync is off. */
  store: StorePlace | null
  /** Where another device took the vault, when the cause is `moved`. Null while locked. */
  movedTo: StorePlace | null
  /** One short line: "Up to date", "Offline – 3 changes pending". */
  label: string
  /** `explanation` gives the cause and what to do, for Settings. */
  problem: { cause: SyncCause; explanation: string } | null
  /** Commits still to be sent. */
  pending: number
  /** Files whose contents are still to be sent. */
  pendingFiles: number
  /** Files whose contents are still to be downloaded. */
  awaitedFiles: number
  /** Commits that are whole here and damaged in the store. */
  spoiled: number
  lastSyncAt: number | null
  /** Until this device has had the whole vault once. Stores give no total, so `received` grows. */
  firstSync: { received: number; indexed: number } | null
  health: LogHealth
  /** What this device or the store lacks, in words. */
  notices: SyncNotice[]
}

/** Only pairing or signing in again ends this. */
export function hasLostAccess({ store, problem }: SyncStatus): boolean {
  return (
    store?.kind === 'server' && (problem?.cause === 'revoked' || problem?.cause === 'signedOut')
  )
}
