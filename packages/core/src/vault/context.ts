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
  /** How many other vaults on this device hold something that this one lacks. */
  earlierVaults(): number
  /** For work that outlives a lock: the log of the present unlock, or else one on the work's own key handle. */
  logFor(key: VaultKey): Log
  /** Runs just before the key is dropped. */
  onLock(cleanUp: () => void): void
}
