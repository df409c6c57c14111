import { OWN_ACCOUNT } from '../standIns/cloudConnection'
import type { DeviceState } from '../standIns/device'

export const CONDITION_LABELS = {
  offline: 'Go offline',
  biometricsFail: 'Fail biometrics',
  noPasscode: 'No passcode',
  signedOut: 'Sign out of iCloud',
  keychainDelayed: 'Delay the keychain',
  cameraDenied: 'Deny the camera',
  remindersDenied: 'Deny notifications',
  android: 'Run as Android',
}

export type Condition = keyof typeof CONDITION_LABELS

/** Each is off until it is set. */
export type Conditions = Partial<Record<Condition, boolean>>

/** Turns the panel's switches into the faults that the stand-ins read. */
export function applyConditions(conditions: Conditions, state: DeviceState): void {
  const { android, noPasscode } = conditions
  state.cloud.account = conditions.signedOut ? null : OWN_ACCOUNT
  state.keychain.delayed = Boolean(conditions.keychainDelayed || conditions.signedOut)
  state.clipboard.systemExpiry = !android
  state.lock.biometricsName = noPasscode ? null : android ? 'fingerprint' : 'Face ID'
  state.lock.answers = {
    biometrics: conditions.biometricsFail ? 'failed' : 'ok',
    passcode: noPasscode ? 'unavailable' : 'ok',
  }
}
