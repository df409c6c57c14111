import { MortiseError } from '../lib/errors'
import { FORMAT } from '../log/commit'
import type { Platform } from '../ports/platform'
import type { SyncStore, VaultHeader } from '../ports/syncStore'
import { SyncStopped } from './causes'
import { withLimits, type LimitedStore } from './limits'

/** Saved in the clear, so it names a store and holds no secret. */
export type StoreChoice = { kind: 'cloud' }

/** A vault's place in a store. A vault without one is local-only. */
export type StoreLink = { choice: StoreChoice; account: string }

export const ICLOUD: StoreChoice = { kind: 'cloud' }

/** As it stands in a sentence. */
export function storeName(choice: StoreChoice): string {
  switch (choice.kind) {
    case 'cloud':
      return 'iCloud'
  }
}

export function openStore(platform: Platform, choice: StoreChoice): LimitedStore {
  switch (choice.kind) {
    case 'cloud':
      if (!platform.cloud)
        throw new MortiseError<'noCloud'>('noCloud', 'This device has no sync service of its own.')
      return withLimits(platform.cloud, platform.clock)
  }
}

export function requireKnownFormat(header: VaultHeader): void {
  if (header.format > FORMAT) {
    throw new MortiseError(
      'newerFormat',
      'This vault was made by a newer Mortise. Update the app to open it.',
    )
  }
}

export function isSameVault(a: VaultHeader, b: VaultHeader): boolean {
  return a.vaultId === b.vaultId && a.keyId === b.keyId
}

/** Throws `SyncStopped` unless the store still holds this vault, for the same account. */
export async function requireVault(
  store: SyncStore,
  link: StoreLink,
  own: VaultHeader,
): Promise<void> {
  const { account, header } = await store.status()
  if (account !== link.account) throw new SyncStopped('accountChanged')
  if (!header) throw new SyncStopped('erased')
  if (!isSameVault(header, own)) throw new SyncStopped('otherVault')
  requireKnownFormat(header)
}
