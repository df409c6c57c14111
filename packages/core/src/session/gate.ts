import { createCell, type Observable } from '../lib/observable'
import type { LockResult } from '../ports/lock'
import type { Platform } from '../ports/platform'
import type { Excuse } from './deviceServices'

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

export type Gate = {
  screen: Observable<LockScreen>
  /** Finds out what the device offers, without prompting. */
  refresh(): Promise<void>
  /** `unavailable` is a device with no passcode. Asking during a prompt counts as dismissed. */
  ask(reason: string, options?: { passcode: boolean }): Promise<LockResult>
  /** For a vault that is unlocked already, where a device with no passcode has nothing to ask. */
  confirm(reason: string): Promise<boolean>
}

const ALLOWED_FAILURES = 3
/** Saved, so that relaunching the app earns no more tries. */
const FAILURES = 'biometricFailures'

export function createGate({ lock, preferences, reportError }: Platform, excuse: Excuse): Gate {
  const screen = createCell<LockScreen>({
    method: 'passcode',
    biometricsName: null,
    prompting: false,
    failed: false,
  })
  let failures = 0
  let noPasscode = false
  const loaded = preferences
    .get(FAILURES)
    .then((saved) => void (failures = Number(saved) || 0), reportError)

  function show(changes: Partial<LockScreen>): void {
    const next = { ...screen.get(), ...changes }
    const biometrics = next.biometricsName !== null && failures < ALLOWED_FAILURES
    screen.set({ ...next, method: noPasscode ? 'none' : biometrics ? 'biometrics' : 'passcode' })
  }

  function setFailures(count: number): void {
    if (count !== failures) preferences.set(FAILURES, String(count)).catch(reportError)
    failures = count
  }

  async function refresh(): Promise<void> {
    const [biometricsName] = await Promise.all([lock.biometricsName(), loaded])
    show({ biometricsName })
  }

  async function prompt(reason: string, passcode: boolean): Promise<LockResult> {
    await refresh()
    if (!passcode && failures < ALLOWED_FAILURES && screen.get().biometricsName !== null) {
      const result = await lock.authenticate('biometrics', reason)
      if (result === 'failed') setFailures(failures + 1)
      if (result !== 'unavailable') return result
    }
    return lock.authenticate('passcode', reason)
  }

  const ask: Gate['ask'] = async (reason, options) => {
    if (screen.get().prompting) return 'dismissed'
    show({ prompting: true, failed: false })
    let result: LockResult = 'dismissed'
    try {
      result = await excuse(() => prompt(reason, options?.passcode ?? false))
      if (result === 'ok') setFailures(0)
      noPasscode = result === 'unavailable'
      return result
    } finally {
      show({ prompting: false, failed: result === 'failed' })
    }
  }

  return {
    screen,
    refresh,
    ask,
    confirm: async (reason) => ['ok', 'unavailable'].includes(await ask(reason)),
  }
}
