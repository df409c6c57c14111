import type { SyncStore } from '../ports/syncStore'

/** Transfers that run beside the commit loop, so that a large one never holds up small edits. */
export type Lane = {
  /** One bounded piece of work. True when there is more. A `StoreError` feeds the status and backoff. */
  step(store: SyncStore): Promise<boolean>
}

export type VaultSync = {
  /** With time limits. Null unless the last check found this vault in it. */
  store(): SyncStore | null
  /** Starts a round soon, lanes included. Every local commit does so already. */
  request(): void
  /** The lane is stepped after every round until the vault locks. */
  addLane(lane: Lane): void
}
