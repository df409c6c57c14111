import type { Lock, LockResult } from '@mortise/core/ports/lock'

type Method = Parameters<Lock['authenticate']>[0]

export type LockState = {
  /** Null is a device without biometrics. */
  biometricsName: string | null
  /** Answers for the next prompts, used up in order. */
  script: LockResult[]
  /** The answer when the script is empty. A `passcode` of `unavailable` is a device without one. */
  answers: Record<Method, LockResult>
  prompts: { method: Method; reason: string }[]
}

export function newLockState(): LockState {
  return {
    biometricsName: 'Face ID',
    script: [],
    answers: { biometrics: 'ok', passcode: 'ok' },
    prompts: [],
  }
}

export function createScriptedLock(
  state: LockState = newLockState(),
  onChange: () => void = () => {},
): Lock {
  return {
    biometricsName: async () => state.biometricsName,
    async authenticate(method, reason) {
      if (method === 'biometrics' && state.biometricsName === null) return 'unavailable'
      state.prompts.push({ method, reason })
      const result = state.script.shift() ?? state.answers[method]
      onChange()
      return result
    },
  }
}
