import type { DeviceInfo } from '@mortise/core/ports/device'
import type { PasscodeModule } from '@mortise/mobile/modules/passcode'
import type { AuthenticationModule } from '@mortise/mobile/src/native/lock'
import type { LockScene } from '../contracts/lock'

/** expo-local-authentication as its source behaves, and the passcode module beside it. */
export function createAuthenticationModules(
  { enrolled, answer }: LockScene,
  system: DeviceInfo['system'],
): [AuthenticationModule, PasscodeModule] {
  const errors = {
    dismissed: 'user_cancel',
    failed: system === 'ios' ? 'authentication_failed' : 'lockout',
  } as const
  const auth = {
    AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 },
    SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
    getEnrolledLevelAsync: async () => ({ nothing: 0, passcode: 1, biometrics: 3 })[enrolled],
    supportedAuthenticationTypesAsync: async () => [2],
    async authenticateAsync({ disableDeviceFallback, cancelLabel } = {}) {
      if (system === 'android' && disableDeviceFallback && !cancelLabel)
        throw new Error('Negative text must be set')
      return answer === 'ok' ? { success: true } : { success: false, error: errors[answer] }
    },
  } as AuthenticationModule
  return [auth, { confirm: async () => answer }]
}
