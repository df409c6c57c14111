import { absorbVault } from '../absorb/absorb'
import { localSource } from '../absorb/source'
import type { VaultKey } from '../crypto/vaultKey'
import { guardDatabase } from '../db/guarded'
import { openVaultDatabase } from '../db/vaultDatabase'
import { deleteVaultChunks } from '../files/chunks'
import { hasCode } from '../lib/errors'
import type { JobOptions } from '../lib/job'
import type { Database } from '../ports/database'
import type { VaultContext } from '../vault/context'
import { loadKey } from './keys'
import { allVaults, withStoresOf, type Registry, type VaultRecord } from './registry'
import { salvageChunks, salvageCommits } from './salvage'
import type { Shortfall } from './types'

const PARTLY_READ: Shortfall = {
  title: 'A damaged copy was set aside',
  message: 'Mortise saved what it could read. Changes that hadn’t synced may be missing.',
  backupHelps: true,
}

/**
 * Adds this device's earlier vaults to the current one. Every step can be repeated, so a lock or a
 * kill stops it and the next unlock carries on.
 */
export async function finishJoins(
  context: VaultContext,
  registry: Registry,
  onProgress: JobOptions['onProgress'],
): Promise<void> {
  const signal = { aborted: false }
  context.onLock(() => (signal.aborted = true))
  for (const earlier of registry.get().joining) {
    const key = await loadKey(context.platform, earlier.header).catch((error: unknown) => {
      if (hasCode(error, 'keychain')) return null
      throw error
    })
    if (!key) continue
    try {
      if (signal.aborted) return
      const whole = await absorb(context, earlier, key, { signal, onProgress })
      if (whole && !signal.aborted) await discard(context, registry, earlier)
      if (signal.aborted) return
      const { current, joining, setAside } = registry.get()
      registry.update({
        current: withStoresOf(earlier, current!),
        joining: joining.filter((other) => other !== earlier),
        ...(!whole && { setAside: [...setAside, earlier], shortfall: PARTLY_READ }),
      })
      if (!allVaults(registry.get()).some(({ header }) => header.keyId === key.id))
        await context.platform.keyStore.forget(key.id, 'device')
    } catch (error) {
      // It waits for the update, like one that waits for its key.
      if (!hasCode(error, 'newerFormat')) throw error
    } finally {
      key.release()
      context.sync.request()
    }
  }
}

/** False when the earlier vault holds something that the current one still doesn't. */
async function absorb(
  context: VaultContext,
  { database, header, damaged }: VaultRecord,
  key: VaultKey,
  job: JobOptions,
): Promise<boolean> {
  const { platform } = context
  let db: Database | undefined
  try {
    db = guardDatabase(openVaultDatabase(platform.databases, database), () => {})
    context.onLock(db.close)
    const home = { platform, vaultId: header.vaultId, db }
    const source = localSource({ ...home, key })
    if (damaged) {
      source.eachCommitPage = salvageCommits(db)
      source.eachChunk = salvageChunks(home, context)
    }
    const { unopened } = await absorbVault(source, context, job)
    return !damaged && Object.values(unopened).every((count) => count === 0)
  } catch (error) {
    if (!hasCode(error, 'databaseDamaged')) throw error
    // If the damage is the current vault's, that locks it, and this join is tried again.
    await platform.clock.breathe()
    return false
  } finally {
    db?.close()
  }
}

/** The database goes first: a join that resumes finds it empty, and carries on from here. */
async function discard(
  { platform }: VaultContext,
  registry: Registry,
  earlier: VaultRecord,
): Promise<void> {
  const { vaultId } = earlier.header
  platform.databases.remove(earlier.database)
  const others = allVaults(registry.get()).filter((other) => other !== earlier)
  if (!others.some(({ header }) => header.vaultId === vaultId))
    await deleteVaultChunks(platform.disk, vaultId)
}
