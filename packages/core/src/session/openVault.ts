import type { VaultKey } from '../crypto/vaultKey'
import { guardDatabase } from '../db/guarded'
import { openVaultDatabase } from '../db/vaultDatabase'
import { sweepKilledImports } from '../files/chunks'
import { sweepScratch } from '../files/scratch'
import { hasCode } from '../lib/errors'
import type { Cell } from '../lib/observable'
import { openLog, type Log } from '../log/log'
import type { Database } from '../ports/database'
import { keySharing } from '../setup/keys'
import type { VaultRecord } from '../setup/registry'
import { createEngine, type SyncEngine } from '../sync/engine'
import type { SyncStatus } from '../sync/status'
import type { VaultContext } from '../vault/context'
import { askingBeforeArrivals } from './unasked'

/** A vault's database and sync, which stay open across locks. */
export type OpenVault = {
  db: Database
  engine: SyncEngine
  /** Takes over the key, until `lock`. `askLater` is for a vault that opens without a prompt. */
  unlock(key: VaultKey, askLater: (() => Promise<void>) | null): VaultContext
  lock(): void
  close(): void
}

type Parts = Pick<VaultContext, 'platform' | 'confirm' | 'earlierVaults'> & {
  deviceId: string
  status: Cell<SyncStatus>
  onDamage(error: unknown): void
}

export function openVault({ database, header, joined }: VaultRecord, parts: Parts): OpenVault {
  const { platform, status, confirm, earlierVaults } = parts
  const { clock, crypto, reportError } = platform
  const db = guardDatabase(openVaultDatabase(platform.databases, database), parts.onDamage)
  const home = { platform, vaultId: header.vaultId, db }
  const device = { id: parts.deviceId, name: platform.device.name }
  const engine = createEngine({ platform, db, header, joined, status })
  let unlocked: { key: VaultKey; log: Log; cleanUps: (() => void)[] } | null = null

  sweepKilledImports(home).catch((error: unknown) => {
    if (!hasCode(error, 'locked') && !hasCode(error, 'databaseDamaged')) reportError(error)
  })

  function logFor(key: VaultKey): Log {
    if (unlocked) return unlocked.log
    const log = openLog({ db, key, crypto, clock, device })
    log.subscribe(engine.request)
    return log
  }

  function lock(): void {
    if (!unlocked) return
    const { key, cleanUps } = unlocked
    unlocked = null
    try {
      for (const cleanUp of cleanUps) {
        try {
          cleanUp()
        } catch (error) {
          reportError(error)
        }
      }
    } finally {
      key.release()
      engine.detach()
    }
    sweepScratch(platform.scratch).catch(reportError)
  }

  return {
    db,
    engine,
    lock,
    unlock(key, askLater) {
      const opened = openLog({ db, key, crypto, clock, device })
      const log = askLater ? askingBeforeArrivals(opened, db, askLater) : opened
      const cleanUps: (() => void)[] = []
      unlocked = { key, log, cleanUps }
      engine.attach(log, key)
      engine.addLane(keySharing(platform, header))
      const onLock = (cleanUp: () => void): void => void cleanUps.push(cleanUp)
      return { ...home, key, log, sync: engine, confirm, earlierVaults, logFor, onLock }
    },
    close() {
      lock()
      engine.close()
      db.close()
    },
  }
}
