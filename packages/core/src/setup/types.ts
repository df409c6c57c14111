import type { JobOptions } from '../lib/job'

export type EraseScope = 'device' | 'everywhere'

/** What an erase, a rebuild or a join has left undone. */
export type Shortfall = { title: string; message: string; backupHelps?: true }

export type OnlyHere = {
  /** Commits that no store is known to hold whole. */
  changes: number
  /** Files whose contents have not finished syncing. */
  files: number
  /** Earlier vaults kept on this device because they are damaged or lack their key. */
  earlierVaults: number
  /** No store has just been seen to hold the vault, so all of it may be only here. */
  unconfirmed: boolean
}

/**
 * How a device leaves a store: as the `first`, which leaves a notice there for the others;
 * `following` such a notice; or `cutOff` from it, and so with only what this device holds.
 */
export type Departure = 'first' | 'following' | 'cutOff'

/** What a store holds, and the way to start syncing with it. */
export type StoreOffer = {
  storeName: string
  /**
   * Accepting uploads this vault (`nothing`), carries on with it (`thisVault`), or adds this
   * device's projects and history to the vault there (`otherVault`).
   */
  holds: 'nothing' | 'thisVault' | 'otherVault'
  /** Accepting moves the vault out of another store, after fetching all that is in it. */
  leaving: { from: string; as: Departure } | null
  /** The vault has moved to this other store, so accepting parts from the devices that went. */
  abandonedFor: string | null
  /** The other vault's key hasn't reached this device: show "Waiting for your keychain to sync". */
  waitingForKey: boolean
  /**
   * Asks `Lock` before joining another vault, and rejects with `cancelled` when refused.
   * Polls for a key that is still missing, until the job is cancelled. Rejects with `storeChanged`
   * when the store no longer holds what was offered.
   */
  accept(job?: JobOptions): Promise<void>
}

export type ServerOffer = StoreOffer & {
  /** False when accepting does no more than the user has asked for already. */
  needsConsent: boolean
  /** Gives the access back, and leaves this device as it was. Does nothing once accepted. */
  decline(): Promise<void>
}
