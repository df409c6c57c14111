import { readMeta } from '../db/meta'
import type { JobOptions } from '../lib/job'
import type { VaultContext } from '../vault/context'
import { generatePassphrase } from './passphrase'
import { LAST_BACKUP, prepareBackup, type LastBackup, type PreparedBackup } from './prepare'

/** Making backups. Restoring is the app's, since it also works before there is a vault. */
export type Backups = {
  /** The last one that this device made, read back and shared. */
  last(): LastBackup | null
  generatePassphrase(): string
  /** Asks `Lock` first, and gives null when refused. Then writes a backup and reads it back. */
  prepare(passphrase: string, job?: JobOptions): Promise<PreparedBackup | null>
}

export function createBackups(context: VaultContext): Backups {
  return {
    last: () => readMeta<LastBackup>(context.db, LAST_BACKUP),
    generatePassphrase: () => generatePassphrase(context.platform.crypto),
    prepare: (passphrase, job = {}) => prepareBackup(context, passphrase, job),
  }
}
