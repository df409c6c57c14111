export type LockScreen = {
  /**
   * What `unlock` will ask for. It is `passcode` after three failures, or without biometrics.
   * `none` is a device with no passcode: warn that anyone holding it can open the vault.
   */
  method: 'biometrics' | 'passcode' | 'none'
  /** "Face ID", "Touch ID", "fingerprint". */
  biometricsName: string | null
  /** The system's prompt is up. */
  prompting: boolean
  /** The last attempt wasn't recognised. */
  failed: boolean
}
