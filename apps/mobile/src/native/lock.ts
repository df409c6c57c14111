import type { DeviceInfo } from '@mortise/core/ports/device'
import type { Lock, LockResult } from '@mortise/core/ports/lock'
import type * as Expo from 'expo-local-authentication'
import type { PasscodeModule } from '../../modules/passcode'

export type AuthenticationModule = Pick<
  typeof Expo,
  | 'authenticateAsync'
  | 'getEnrolledLevelAsync'
  | 'supportedAuthenticationTypesAsync'
  | 'AuthenticationType'
  | 'SecurityLevel'
>

const DISMISSED = ['user_cancel', 'system_cancel', 'app_cancel', 'user_fallback', 'timeout']
const NO_BIOMETRICS = ['not_available', 'not_enrolled', 'passcode_not_set']

/** The list of errors is open-ended, and one that we don't know keeps the vault locked. */
function outcomeOf(result: Expo.LocalAuthenticationResult): LockResult {
  if (result.success) return 'ok'
  return DISMISSED.includes(result.error) ? 'dismissed' : 'failed'
}

export function createLock(
  auth: AuthenticationModule,
  passcode: PasscodeModule,
  system: DeviceInfo['system'],
): Lock {
  // Android's weak class includes face unlock that a photograph can pass.
  const hasBiometrics = async (): Promise<boolean> =>
    (await auth.getEnrolledLevelAsync()) === auth.SecurityLevel.BIOMETRIC_STRONG

  async function askPasscode(reason: string): Promise<LockResult> {
    if ((await auth.getEnrolledLevelAsync()) === auth.SecurityLevel.NONE) return 'unavailable'
    const outcome = await passcode.confirm(reason)
    // The system's usual prompt tries biometrics first, but always ends at the passcode.
    return outcome === 'unsupported'
      ? outcomeOf(await auth.authenticateAsync({ promptMessage: reason }))
      : outcome
  }

  async function askBiometrics(reason: string): Promise<LockResult> {
    if (!(await hasBiometrics())) return 'unavailable'
    const result = await auth.authenticateAsync({
      promptMessage: reason,
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
      requireConfirmation: false,
      // Android refuses a prompt with neither a fallback nor this label.
      cancelLabel: 'Cancel',
      fallbackLabel: 'Use Passcode',
    })
    if (result.success) return 'ok'
    if (result.error === 'user_fallback') return askPasscode(reason)
    return NO_BIOMETRICS.includes(result.error) ? 'unavailable' : outcomeOf(result)
  }

  return {
    authenticate: (method, reason) =>
      method === 'passcode' ? askPasscode(reason) : askBiometrics(reason),
    async biometricsName() {
      if (!(await hasBiometrics())) return null
      const kinds = await auth.supportedAuthenticationTypesAsync()
      const only = kinds.length === 1 ? kinds[0] : undefined
      if (only === auth.AuthenticationType.FINGERPRINT)
        return system === 'ios' ? 'Touch ID' : 'fingerprint'
      if (only === auth.AuthenticationType.FACIAL_RECOGNITION)
        return system === 'ios' ? 'Face ID' : 'face unlock'
      return 'biometrics'
    },
  }
}
