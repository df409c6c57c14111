import { discardKeptBackup } from '../backup/kept'
import { deleteVaultChunks } from '../files/chunks'
import { sweepScratch } from '../files/scratch'
import { MortiseError } from '../lib/errors'
import type { Platform } from '../ports/platform'
import type { VaultHeader } from '../ports/syncStore'
import { dropTokens } from '../server/tokens'
import { inWords } from '../sync/causes'
import { storeName, type StoreLink } from '../sync/places'
import { openStore, stillHolds } from '../sync/stores'
import { allLinks, allVaults, NO_VAULTS, type Registry, type VaultRecord } from './registry'

/** Spares a store that holds another vault by now. */
function eraseFromStore(platform: Platform, link: StoreLink, header: VaultHeader): Promise<void> {
  const store = openStore(platform, link.choice)
  return inWords(link.choice, async () => {
    if (await stillHolds(store, link, header)) await store.erase()
  })
}

/**
 * Fails unless the vault's latest store is erased. One that it left earlier may be gone for good,
 * so those that can't be reached are only named.
 */
export async function eraseFromStores(platform: Platform, vault: VaultRecord): Promise<string[]> {
  const [latest, ...earlier] = allLinks(vault)
  if (latest) await eraseFromStore(platform, latest, vault.header)
  const unreached: string[] = []
  for (const link of earlier) {
    await eraseFromStore(platform, link, vault.header).catch((error: unknown) => {
      if (!(error instanceof MortiseError)) throw error
      unreached.push(storeName(link.choice))
    })
  }
  return unreached
}

/** Every step can be repeated, and the record of what to erase goes last. No vault may be open. */
export async function eraseFromDevice(platform: Platform, registry: Registry): Promise<void> {
  const device = registry.get()
  for (const vault of allVaults(device)) {
    const everywhere = vault === device.current && device.erasing?.scope === 'everywhere'
    await platform.keyStore.forget(vault.header.keyId, everywhere ? 'everywhere' : 'device')
    platform.databases.remove(vault.database)
    await deleteVaultChunks(platform.disk, vault.header.vaultId)
  }
  await dropTokens(platform, { except: [] })
  await discardKeptBackup(platform)
  await sweepScratch(platform.scratch)
  await platform.reminders.replaceAll([]).catch(platform.reportError)
  registry.update({ ...NO_VAULTS, erased: true, eraseShortfall: device.eraseShortfall })
}
