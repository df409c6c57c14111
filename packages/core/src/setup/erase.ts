import { discardKeptBackup } from '../backup/kept'
import { deleteVaultChunks } from '../files/chunks'
import { sweepScratch } from '../files/scratch'
import { MortiseError } from '../lib/errors'
import type { Platform } from '../ports/platform'
import { dropTokens } from '../server/tokens'
import { inWords } from '../sync/causes'
import { fetchNotice } from '../sync/moveNotice'
import { storeName } from '../sync/places'
import type { SyncCause } from '../sync/status'
import { openStore, stillHolds } from '../sync/stores'
import { allVaults, NO_VAULTS, type Holding, type Registry } from './registry'

/** Spares a store that holds another vault by now. */
function eraseFromStore(
  platform: Platform,
  { link, header }: Holding,
  { isLatest }: { isLatest: boolean },
): Promise<void> {
  const store = openStore(platform, link.choice)
  return inWords(link.choice, async () => {
    if (!(await stillHolds(store, link, header))) return
    if (isLatest && (await fetchNotice(platform.crypto, store, header)) !== null) {
      throw new MortiseError<SyncCause>(
        'moved',
        `Another device has moved this vault out of ${storeName(link.choice)}. Follow it under Sync first, or erase it everywhere from that device.`,
      )
    }
    await store.erase()
  })
}

/**
 * Fails unless the latest store is erased. One that was left earlier may be gone for good, so those
 * that can't be reached are only named.
 */
export async function eraseFromStores(
  platform: Platform,
  [latest, ...earlier]: readonly Holding[],
): Promise<string[]> {
  if (latest) await eraseFromStore(platform, latest, { isLatest: true })
  const unreached: string[] = []
  for (const holding of earlier) {
    await eraseFromStore(platform, holding, { isLatest: false }).catch((error: unknown) => {
      if (!(error instanceof MortiseError)) throw error
      unreached.push(storeName(holding.link.choice))
    })
  }
  return unreached
}

/** Every step can be repeated, and the record of what to erase goes last. No vault may be open. */
export async function eraseFromDevice(platform: Platform, registry: Registry): Promise<void> {
  const device = registry.get()
  const { current, erasing } = device
  if (current && erasing?.scope === 'everywhere') {
    for (const { header } of [current, ...(current.left ?? [])])
      await platform.keyStore.forget(header.keyId, 'everywhere')
  }
  for (const vault of allVaults(device)) {
    await platform.keyStore.forget(vault.header.keyId, 'device')
    platform.databases.remove(vault.database)
    await deleteVaultChunks(platform.disk, vault.header.vaultId)
  }
  await dropTokens(platform, { except: [] })
  await discardKeptBackup(platform)
  await sweepScratch(platform.scratch)
  await platform.reminders.replaceAll([]).catch(platform.reportError)
  registry.update({ ...NO_VAULTS, erased: true, shortfall: device.shortfall })
}
