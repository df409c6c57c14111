import { checkpoint, type JobOptions } from '../lib/job'
import type { Platform } from '../ports/platform'
import type { VaultHeader } from '../ports/syncStore'
import type { StoreChoice } from '../sync/places'
import { isSameVault, openStore, requireKnownFormat } from '../sync/stores'
import { createKeyAndHeader } from './keys'
import type { Adoption } from './registry'

export type FindVault = (choice: StoreChoice, job: JobOptions) => Promise<Adoption>

/** A key that hasn't synced yet looks like no key, so the store says whether there is a vault. */
export function createVaultFinder(platform: Platform): FindVault {
  // Kept between tries, so that a store that refuses the claim doesn't litter the keychain. Each is
  // offered to one store only: a claim that seemed to fail may have been carried out.
  const candidates = new Map<string, VaultHeader>()

  return async (choice, job) => {
    const store = openStore(platform, choice)
    const status = await store.status()
    const link = { choice, account: status.account }
    const place = JSON.stringify(link)
    let own = candidates.get(place)
    let { header } = status
    if (!header) {
      candidates.set(place, (own ??= await createKeyAndHeader(platform)))
      checkpoint(job, 0)
      header = await store.claim(own)
    }
    checkpoint(job, 1)
    candidates.delete(place)
    const joined = !own || !isSameVault(own, header)
    if (own && joined) await platform.keyStore.forget(own.keyId, 'everywhere')
    requireKnownFormat(header)
    return { header, link, joined }
  }
}
