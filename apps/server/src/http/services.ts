import type { Changes } from '../changes'
import type { Database } from '../db/database'
import type { Caller } from '../db/vaults'
import type { Log } from '../log'
import type { Settings } from '../settings'
import type { Sweeper } from '../sweeper'

export type Services = {
  db: Database
  settings: Settings
  log: Log
  changes: Changes
  sweeper: Sweeper
  stopping: AbortSignal
}

export type SignedIn = { Variables: { caller: Caller } }
