import type { VaultKey } from '../crypto/vaultKey'
import type { Log } from '../log/log'
import type { Database } from '../ports/database'
import type { Platform } from '../ports/platform'

/** What each subject of an unlocked vault is built from. It lives from one unlock to the next lock. */
export type VaultContext = {
  platform: Platform
  vaultId: string
  db: Database
  key: VaultKey
  log: Log
  /** Runs just before the key is dropped. */
  onLock(cleanUp: () => void): void
}
