import type { Clock } from '@mortise/core/ports/clock'

/**
 * `whenIdle` is `requestIdleCallback`. A zero timeout would wait for the next frame, and on Android
 * for the app to come back, which would stall an import.
 */
export function createClock(whenIdle: (run: () => void) => unknown): Clock {
  return {
    now: () => Date.now(),
    uptime: () => performance.now(),
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs)
      return () => clearTimeout(timer)
    },
    breathe: () => new Promise((resolve) => whenIdle(() => resolve())),
  }
}
