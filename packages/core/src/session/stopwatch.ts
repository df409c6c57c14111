import type { Clock } from '../ports/clock'

/** The system corrects the date by this much without anyone meaning harm. */
const DRIFT_MS = 2000

/**
 * Gives the milliseconds since it was started. Uptime can stand still while the device sleeps and
 * the date can be set to anything, so it takes the larger, and a date set back counts as for ever.
 */
export function startStopwatch(clock: Clock): () => number {
  const start = { date: clock.now(), uptime: clock.uptime() }
  return () => {
    const byDate = clock.now() - start.date
    const byUptime = clock.uptime() - start.uptime
    return byDate < byUptime - DRIFT_MS ? Infinity : Math.max(byDate, byUptime)
  }
}
