import { hasCode } from '../lib/errors'
import type { JobOptions } from '../lib/job'
import type { Platform } from '../ports/platform'
import { StoreError } from '../ports/syncStore'
import { KEY_POLL_MS } from '../setup/keys'
import { retryDelay } from '../sync/backoff'
import { causeOf, wordsFor } from '../sync/causes'
import { ICLOUD } from '../sync/places'
import { failedState } from './failure'
import type { Session } from './session'
import type { AppState } from './types'

/** One way of getting to an open vault. It must pass `checkpoint` before it changes anything. */
export type Step = (job: JobOptions) => Promise<void>

export type Attempts = {
  /** Overtakes a step that is still waiting for the store. A failure becomes the app's state. */
  run(step: Step): Promise<void>
  close(): void
}

/** Runs `again` by itself for as long as what is in the way can pass without the user. */
export function createAttempts(session: Session, again: Step): Attempts {
  const { platform, state } = session
  let running: { aborted: boolean } | null = null
  let failures = 0
  let lastError: unknown = null
  let cancelRetry = (): void => {}

  async function run(step: Step): Promise<void> {
    if (running) running.aborted = true
    const signal = (running = { aborted: false })
    try {
      await step({ signal })
      failures = 0
    } catch (error) {
      if (signal.aborted) return
      failures++
      lastError = error
      session.leave(obstacle(platform, error))
    }
    if (running !== signal) return
    running = null
    scheduleRetry()
  }

  function mayRetry(): boolean {
    const now = state.get()
    if (running) return false
    if (now.phase === 'noStore') return now.cause !== 'noCloud'
    if (now.phase !== 'failed') return now.phase === 'waitingForKey'
    // With no failure counted here it came from unlocking, where trying again would prompt again.
    return failures > 0 && now.cause !== 'databaseDamaged' && now.cause !== 'newerFormat'
  }

  function retry(): void {
    if (mayRetry()) void run(again)
  }

  function scheduleRetry(): void {
    cancelRetry()
    if (!mayRetry()) return
    const delayMs = failures > 0 ? retryDelay(platform.crypto, failures, lastError) : KEY_POLL_MS
    cancelRetry = platform.clock.after(delayMs, retry)
  }

  const subscriptions = [
    state.subscribe(scheduleRetry),
    platform.presence.subscribe((now) => now === 'active' && retry()),
    platform.network.subscribe((online) => online && retry()),
  ]

  return {
    run,
    close() {
      if (running) running.aborted = true
      running = { aborted: true }
      for (const stop of [...subscriptions, cancelRetry]) stop()
    },
  }
}

/** Only iCloud is tried unasked. A server's failure goes to the form that named the server. */
function obstacle(platform: Platform, error: unknown): AppState {
  if (hasCode<'noCloud'>(error, 'noCloud'))
    return { phase: 'noStore', cause: 'noCloud', message: error.message }
  if (!(error instanceof StoreError)) return failedState(platform, error)
  const cause = error.failure === 'signedOut' ? 'signedOut' : 'unreachable'
  return { phase: 'noStore', cause, message: wordsFor(causeOf(error), ICLOUD).advice }
}
