import type { Clock } from '@mortise/core/ports/clock'
import type { Platform } from '@mortise/core/ports/platform'
import type { SyncStore } from '@mortise/core/ports/syncStore'
import {
  createClipboard,
  newClipboardState,
  newSharedClipboard,
  type ClipboardState,
  type SharedClipboard,
  type StandInClipboard,
} from './clipboard'
import { createCloud, newCloudState, type Cloud, type CloudState } from './cloud'
import { newCloudFaults, type CloudFaults } from './cloudConnection'
import { createMemoryDisk, newDiskState, type DiskState } from './disk'
import { createKeychain, newKeychainState, type KeychainState, type SyncedKeys } from './keychain'
import { createScriptedLock, newLockState, type LockState } from './lock'
import { createPreferences } from './preferences'
import { createMemoryScratch, type MemoryScratch } from './scratch'
import { createNetwork, createPresence, type StandInNetwork, type StandInPresence } from './signals'

/** What one user's devices share. Like `DeviceState`, it survives `structuredClone`. */
export type AccountState = { cloud: CloudState; keys: SyncedKeys; clipboard: SharedClipboard }

/** Stand-ins read it at every call, so a fault is injected by changing it in place. */
export type DeviceState = {
  cloud: CloudFaults
  keychain: KeychainState
  lock: LockState
  clipboard: ClipboardState
  preferences: Map<string, string>
  disk: DiskState
}

export function newAccountState(): AccountState {
  return { cloud: newCloudState(), keys: new Map(), clipboard: newSharedClipboard() }
}

export function newDeviceState(): DeviceState {
  return {
    cloud: newCloudFaults(),
    keychain: newKeychainState(),
    lock: newLockState(),
    clipboard: newClipboardState(),
    preferences: new Map(),
    disk: newDiskState(),
  }
}

/** The ports that are the same in Node and in a browser, to spread into a `Platform`. */
export type StandIns = Pick<Platform, 'keyStore' | 'lock' | 'preferences' | 'disk'> & {
  cloud: SyncStore
  clipboard: StandInClipboard
  presence: StandInPresence
  network: StandInNetwork
  scratch: MemoryScratch
}

export type Account = {
  cloud: Cloud
  standIns(device: DeviceState, clock: Clock): StandIns
}

/** `onChange` runs whenever a stand-in has changed the account's state or a device's. */
export function createAccount(state: AccountState, onChange: () => void = () => {}): Account {
  const cloud = createCloud(state.cloud, onChange)
  return {
    cloud,
    standIns: (device, clock) => ({
      cloud: cloud.connect(device.cloud),
      keyStore: createKeychain(state.keys, device.keychain, onChange),
      lock: createScriptedLock(device.lock, onChange),
      clipboard: createClipboard(clock, state.clipboard, device.clipboard, onChange),
      preferences: createPreferences(device.preferences, onChange),
      disk: createMemoryDisk(device.disk, onChange),
      scratch: createMemoryScratch(device.disk),
      presence: createPresence(),
      network: createNetwork(device.cloud, onChange),
    }),
  }
}
