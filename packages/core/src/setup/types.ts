import type { JobOptions } from '../lib/job'

export type EraseScope = 'device' | 'everywhere'

export type OnlyHere = {
  /** Commits that no store is known to hold. */
  changes: number
  /** Files whose contents have not finished syncing. */
  files: number
  /** Earlier vaults kept on this device because they are damaged or lack their key. */
  earlierVaults: number
}

/** What a store holds, and the way to start syncing with it. */
export type StoreOffer = {
  /**
   * Accepting uploads this vault (`nothing`), carries on with it (`thisVault`), or adds this
   * device's projects and history to the vault there (`otherVault`).
   */
  holds: 'nothing' | 'thisVault' | 'otherVault'
  /** The other vault's key hasn't reached this device: show "Waiting for your keychain to sync". */
  waitingForKey: boolean
  /**
   * Polls for a key that is still missing, until the job is cancelled. Rejects with `storeChanged`
   * when the store no longer holds what was offered.
   */
  accept(job?: JobOptions): Promise<void>
}
