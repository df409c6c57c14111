import type { DeviceInfo, Reminder } from '@mortise/core/ports/device'
import { newClockState, type ClockState } from '../standIns/clock'
import {
  newAccountState,
  newDeviceState,
  type AccountState,
  type DeviceState,
} from '../standIns/device'
import type { Conditions } from './conditions'
import { MODELS, type DeviceId, type Size } from './models'

export type Installation = DeviceState & {
  databases: Map<string, Uint8Array>
  reminders: readonly Reminder[]
}

export type SavedDevice = {
  conditions: Conditions
  size: Size
  /** Running as Android is another device with data of its own, so switching back loses nothing. */
  installations: Record<DeviceInfo['system'], Installation>
}

/** Everything that a reload keeps. The simulator changes it in place. */
export type Saved = {
  account: AccountState
  clock: ClockState
  devices: Record<DeviceId, SavedDevice>
}

function newInstallation(): Installation {
  return { ...newDeviceState(), databases: new Map(), reminders: [] }
}

function newDevice(id: DeviceId): SavedDevice {
  return {
    conditions: {},
    size: MODELS[id].size,
    installations: { ios: newInstallation(), android: newInstallation() },
  }
}

export function newSaved(): Saved {
  return {
    account: newAccountState(),
    clock: newClockState(),
    devices: { phone: newDevice('phone'), tablet: newDevice('tablet') },
  }
}
