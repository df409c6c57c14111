import { MortiseError } from '../lib/errors'
import { FORMAT } from '../log/commit'
import type { Platform } from '../ports/platform'
import type { SyncStore, VaultHeader } from '../ports/syncStore'
import { createServerStore } from '../server/store'
import { loadToken } from '../server/tokens'
import { causeOf, SyncStopped } from './causes'
import { withLimits, type LimitedStore } from './limits'
import type { StoreChoice, StoreLink } from './places'

export function openStore(platform: Platform, choice: StoreChoice): LimitedStore {
  switch (choice.kind) {
    case 'cloud':
      if (!platform.cloud)
        throw new MortiseError<'noCloud'>('noCloud', 'This device has no sync service of its own.')
      return withLimits(platform.cloud, platform.clock)
    case 'server': {
      const store = createServerStore(platform, () => loadToken(platform.keyStore, choice))
      return withLimits(store, platform.clock)
    }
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

/** False for a store that is empty or holds another vault. Throws when there is no telling. */
export async function stillHolds(
  store: SyncStore,
  link: StoreLink,
  own: VaultHeader,
): Promise<boolean> {
  try {
    await requireVault(store, link, own)
    return true
  } catch (error) {
    if (['erased', 'otherVault'].includes(causeOf(error))) return false
    throw error
  }
}
