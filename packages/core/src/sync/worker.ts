import { hasCode } from '../lib/errors'
import type { Platform } from '../ports/platform'
import { retryDelay } from './backoff'
import { causeOf } from './causes'
import type { SyncCause } from './status'

/** Background work that runs once at a time and is retried with backoff. */
export type Worker = {
  /** Runs it, again if it is running now, unless it is waiting to retry. Never rejects. */
  wake(): Promise<void>
  /** The same, cutting short the wait. */
  hurry(): Promise<void>
  busy(): boolean
  /** Why the last run failed. */
  cause(): SyncCause | null
  stop(): void
}

/** The vault was locked or is being closed, which is no failure of the work. */
const ENDINGS = ['locked', 'cancelled', 'databaseDamaged'] as const

export function createWorker(
  { clock, crypto, reportError }: Platform,
  work: () => Promise<void>,
  onChange: () => void,
): Worker {
  let running: Promise<void> | null = null
  let wanted = false
  let stopped = false
  let failures = 0
  let cause: SyncCause | null = null
  let cancelRetry: (() => void) | null = null
  // A reason to hurry that came during a run outlasts that run's failure.
  let hurried = false

  function endWait(): void {
    cancelRetry?.()
    cancelRetry = null
  }

  async function runOnce(): Promise<void> {
    wanted = hurried = false
    try {
      await work()
      failures = 0
      cause = null
    } catch (error) {
      cause = null
      if (stopped || ENDINGS.some((code) => hasCode(error, code))) return
      cause = causeOf(error)
      const delay = retryDelay(crypto, ++failures, error)
      wanted = hurried
      if (!hurried) cancelRetry = clock.after(delay, hurry)
      if (cause === 'unexpected') reportError(error)
    }
  }

  async function run(): Promise<void> {
    try {
      // Whoever woke it, such as a save, finishes and is drawn first.
      await clock.breathe()
      while (wanted && !stopped) {
        await runOnce()
        if (wanted && !stopped) onChange()
      }
    } finally {
      running = null
      if (!stopped) onChange()
    }
  }

  async function wake(): Promise<void> {
    if (stopped || cancelRetry) return
    wanted = true
    if (running) return running
    running = run()
    onChange()
    return running
  }

  function hurry(): Promise<void> {
    endWait()
    hurried = true
    return wake()
  }

  return {
    wake,
    hurry,
    busy: () => running !== null,
    cause: () => cause,
    stop() {
      stopped = true
      endWait()
    },
  }
}
