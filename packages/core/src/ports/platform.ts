import type { Clipboard } from './clipboard'
import type { Clock } from './clock'
import type { Crypto } from './crypto'
import type { Databases } from './database'
import type {
  AppPresence,
  CameraAccess,
  DeviceInfo,
  Images,
  Network,
  Pickers,
  Preferences,
  Reminders,
  Sharing,
} from './device'
import type { Disk, Scratch } from './disk'
import type { KeyStore } from './keyStore'
import type { Lock } from './lock'
import type { SyncStore } from './syncStore'

/** Everything that a device provides, handed to the app as one value. */
export type Platform = {
  device: DeviceInfo
  crypto: Crypto
  databases: Databases
  disk: Disk
  scratch: Scratch
  keyStore: KeyStore
  lock: Lock
  /** The user's iCloud. Null on a system that has none. */
  cloud: SyncStore | null
  /** Used for the user's own sync server and nothing else. */
  fetch: (url: string, init: RequestInit) => Promise<Response>
  clipboard: Clipboard
  clock: Clock
  presence: AppPresence
  network: Network
  preferences: Preferences
  pickers: Pickers
  sharing: Sharing
  images: Images
  camera: CameraAccess
  reminders: Reminders
  /** A fault in background work, which no screen is waiting for. */
  reportError: (error: unknown) => void
}
