import { absorbVault } from '../absorb/absorb'
import type { AbsorbReport } from '../absorb/report'
import { readMeta } from '../db/meta'
import { partOf } from '../files/progress'
import { outlastLock } from '../files/retained'
import { reviewContents } from '../files/review'
import type { JobOptions } from '../lib/job'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { acceptBackup, openBackup } from './open'
import { generatePassphrase } from './passphrase'
import { LAST_BACKUP, prepareBackup, type LastBackup, type PreparedBackup } from './prepare'

export type Backups = {
  /** The last one that this device made, read back and shared. */
  last(): LastBackup | null
  generatePassphrase(): string
  /** Asks `Lock` first, and gives null when refused. Then writes a backup and reads it back. */
  prepare(passphrase: string, job?: JobOptions): Promise<PreparedBackup | null>
  /** Turns away a file that no passphrase would open. Restore, then release, the file it gives back. */
  accept(picked: OutsideFile): Promise<OutsideFile>
  /** Adds a backup to this vault, and overwrites nothing. The file stays the caller's to release. */
  restore(file: OutsideFile, passphrase: string, job?: JobOptions): Promise<AbsorbReport>
}

export function createBackups(context: VaultContext): Backups {
  const { platform } = context
  return {
    last: () => readMeta<LastBackup>(context.db, LAST_BACKUP),
    generatePassphrase: () => generatePassphrase(platform.crypto),
    prepare: (passphrase, job = {}) => prepareBackup(context, passphrase, job),
    accept: (picked) => acceptBackup(platform, picked),
    restore: (file, passphrase, job = {}) =>
      outlastLock(context, async (vault) => {
        const backup = await openBackup(platform, file, passphrase, partOf(job, 0, 0.3))
        try {
          const report = await absorbVault(backup.source, vault, partOf(job, 0.3, 1))
          await reviewContents(vault)
          return report
        } finally {
          backup.close()
          vault.sync.request()
        }
      }),
  }
}
