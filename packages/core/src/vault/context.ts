import type { VaultKey } from '../crypto/vaultKey'
import type { Log } from '../log/log'
import type { Database } from '../ports/database'
import type { Platform } from '../ports/platform'
import type { VaultSync } from '../sync/types'

/** What each subject of an unlocked vault is built from. It lives from one unlock to the next lock. */
export type VaultContext = {
  platform: Platform
  vaultId: string
  db: Database
  key: VaultKey
  log: Log
  sync: VaultSync
  /** Asks for biometrics or the passcode again. False when refused. */
  confirm(reason: string): Promise<boolean>
  /** Spares a picked or scratch file from the sweep at a lock, until the function returned is called. */
  keepFile(file: { readonly uri: string }): () => void
  /** Runs just before the key is dropped. */
  onLock(cleanUp: () => void): void
}
