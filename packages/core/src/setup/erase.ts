import { deleteVaultChunks } from '../files/chunks'
import { sweepScratch } from '../files/scratch'
import type { Platform } from '../ports/platform'
import { causeOf, inWords } from '../sync/causes'
import { openStore, requireVault, storeName } from '../sync/stores'
import { allVaults, NO_VAULTS, type Registry, type VaultRecord } from './registry'

/** Erases the vault's store, unless that holds another vault by now, or none. */
export async function eraseFromStore(platform: Platform, vault: VaultRecord): Promise<void> {
  const link = vault.link ?? vault.formerLink
  if (!link) return
  const store = openStore(platform, link.choice)
  await inWords(storeName(link.choice), async () => {
    try {
      await requireVault(store, link, vault.header)
    } catch (error) {
      if (['erased', 'otherVault'].includes(causeOf(error))) return
      throw error
    }
    await store.erase()
  })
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
  await sweepScratch(platform.scratch)
  await platform.reminders.replaceAll([]).catch(platform.reportError)
  registry.update({ ...NO_VAULTS, erased: true })
}
