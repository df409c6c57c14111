import type { RestoreState } from '../backup/restore'
import type { SecretClipboard } from '../clipboard/clipboard'
import type { Observable } from '../lib/observable'
import type { OutsideFile } from '../ports/disk'
import type { ServerAccess } from '../server/access'
import type { ServerDevice } from '../server/devices'
import type { PairingOffer } from '../server/pairing'
import type { DeviceServices } from '../session/deviceServices'
import type { LockScreen } from '../session/gate'
import type { DeviceSettings } from '../settings/settings'
import type { EraseScope, Shortfall, OnlyHere, ServerOffer, StoreOffer } from '../setup/types'
import type { StoreChoice, StorePlace } from '../sync/places'
import type { SyncStatus } from '../sync/status'
import type { Vault } from './vault'

/** What the app shows. Every `message` is finished text that names the cause and what to do. */
export type AppState =
  /** Launching, or checking iCloud on a first run. Show the blank shield. */
  | { phase: 'starting' }
  /**
   * A first run with nothing to sync through. Offer `setup.startLocalOnly`, with a warning, and
   * `setup.retry` unless the system has no iCloud at all. It also tries again by itself.
   */
  | { phase: 'noStore'; cause: 'noCloud' | 'signedOut' | 'unreachable'; message: string }
  /**
   * "Waiting for your keychain to sync". It polls, and moves on by itself. `setup.startLocalOnly`
   * is a way out that leaves the vault, in the store or on this device, untouched.
   */
  | { phase: 'waitingForKey'; vaultIn: 'store' | 'device' }
  | { phase: 'erasing' }
  /** Stays, across launches, until `setup.retry` (set up with iCloud) or `setup.startLocalOnly`. */
  | { phase: 'erased' }
  /** Offer `setup.retry`, and for `databaseDamaged` also `setup.rebuild`. */
  | { phase: 'failed'; cause: FailureCause; message: string }
  /** The app prompts by itself at launch and on return. A tap on the shield calls `unlock`. */
  | ({ phase: 'locked' } & LockScreen)
  /** `vault` is a new object after each unlock, and after joining another vault. */
  | { phase: 'unlocked'; vault: Vault; vaultId: string }

export type FailureCause = 'keychain' | 'newerFormat' | 'databaseDamaged' | 'diskFull' | 'other'

/** The one facade. Its functions need no `this`, and reject with `MortiseError`. */
export type App = {
  state: Observable<AppState>
  /** True while the app is inactive or in the background: draw the cover over everything. */
  covered: Observable<boolean>
  /** Prompts, and resolves once `state` shows the outcome. Does nothing unless locked. */
  unlock(): Promise<void>
  /** The same, skipping biometrics. */
  unlockWithPasscode(): Promise<void>
  /** Locks at once, with no prompt until the shield is tapped or the user returns to the app. */
  lock(): void
  /** Asks for biometrics or the passcode again, as before a backup. False when refused. */
  confirm(reason: string): Promise<boolean>
  /** For the phases before `locked`. Each resolves once `state` shows the outcome. */
  setup: {
    retry(): Promise<void>
    startLocalOnly(): Promise<void>
    /** Sets the damaged database aside, without deleting it, and fetches the vault from sync. */
    rebuild(): Promise<void>
    /** False when a rebuild has no store to fetch from. */
    syncs(): boolean
  }
  /** Stays, across launches, until it is dismissed. */
  shortfall: Observable<Shortfall | null> & { dismiss(): Promise<void> }
  settings: DeviceSettings
  clipboard: SecretClipboard
  sync: {
    status: Observable<SyncStatus>
    /** "Sync now". Resolves when that round has ended; `status` says how. Never rejects. */
    now(): Promise<void>
    /** The name of a store that the vault has left, while the notice of that can't be put there. */
    untold: Observable<string | null>
    /** Where the vault can go without a code or token: iCloud, and the servers that it has left. */
    otherStores(): StoreChoice[]
    /**
     * The first step of turning sync on, of moving, and of answering a `stopped` status. It changes
     * nothing: show the offer, then `accept` it. By default it is the vault's own store, or iCloud.
     */
    examine(choice?: StoreChoice): Promise<StoreOffer>
    /** Keeps the vault on this device only, and leaves the store untouched. */
    turnOff(): Promise<void>
  }
  server: {
    /** With a vault or before there is one. It spends the code or token: `accept` or `decline`. */
    connect(access: ServerAccess): Promise<ServerOffer>
    /** Asks `Lock` itself, and gives null when refused. */
    offerCode(): Promise<PairingOffer | null>
    devices(): Promise<ServerDevice[]>
    /** Asks `Lock` itself, and gives false when refused. */
    revoke(deviceId: string): Promise<boolean>
  }
  /** Adds a backup to the vault. On a device that has none, it becomes the vault. */
  restore: {
    state: Observable<RestoreState>
    /** Takes over a picked file, and turns away one that no passphrase would open. */
    choose(picked: OutsideFile): Promise<void>
    /** Rejects only while nothing has changed. What happens after that is in `state`. */
    start(passphrase: string): Promise<void>
    /** For one that has stalled. Each unlock does this too. */
    resume(): Promise<void>
    /** Stops the step under way, or else goes back to `idle`. What was added stays. */
    cancel(): Promise<void>
  }
  erase: {
    /** The stores that `everywhere` reaches: the vault's own, then those left behind. */
    stores(): StorePlace[]
    /** What erasing this device would lose for good. Offer a backup first. */
    onlyHere(): OnlyHere
    /**
     * Asks `Lock` itself, and gives false when refused. `everywhere` rejects, with nothing erased
     * here, when the store can't be reached or the vault has moved out of it.
     */
    run(scope: EraseScope): Promise<boolean>
  }
  device: DeviceServices
  /** Locks, stops every timer and subscription, and closes the databases. */
  close(): void
}
