/** `unavailable` means that the method can't be used here; for `passcode`, that the device has none. */
export type LockResult = 'ok' | 'failed' | 'dismissed' | 'unavailable'

export interface Lock {
  authenticate(method: 'biometrics' | 'passcode', reason: string): Promise<LockResult>
  /** What this device calls its enrolled biometrics ("Face ID", "fingerprint"), or null. */
  biometricsName(): Promise<string | null>
}
