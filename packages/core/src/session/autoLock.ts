import { createCell, type Observable } from '../lib/observable'
import type { Presence } from '../ports/device'
import type { Platform } from '../ports/platform'
import type { Excuse } from './deviceServices'
import { startStopwatch } from './stopwatch'

export type AutoLock = {
  covered: Observable<boolean>
  excuse: Excuse
  /** Whether the app is away, and has been for too long to be unlocked. */
  overdue(): boolean
  /** Prompts now, or when the app is next in front. */
  promptWhenActive(): void
  close(): void
}

type Session = { delayMs(): number; isUnlocked(): boolean; lock(): void; prompt(): void }

const GRACE_MS = 2 * 60_000

export function createAutoLock({ clock, presence, device }: Platform, session: Session): AutoLock {
  const covered = createCell(presence.current() !== 'active')
  const excuses = new Set<() => number>()
  let trip: { elapsed(): number; allowedMs: number; cancelTimer(): void } | null = null
  let promptDue = false

  const overdue = (): boolean => trip !== null && trip.elapsed() >= trip.allowedMs

  function lock(): void {
    promptDue ||= session.isUnlocked()
    session.lock()
  }

  function leave(): void {
    // Only Android reports the app's own prompts and pickers as the background.
    const excused =
      device.system === 'android' && Array.from(excuses).some((age) => age() < GRACE_MS)
    const allowedMs = Math.max(session.delayMs(), excused ? GRACE_MS : 0)
    trip = { elapsed: startStopwatch(clock), allowedMs, cancelTimer: clock.after(allowedMs, lock) }
    // Coming back from a dismissed passcode screen must not bring it up again.
    promptDue ||= !excused
  }

  function follow(now: Presence): void {
    if (now !== 'active') covered.set(true)
    if (now === 'background' && !trip) leave()
    // Timers stop while the app is suspended, so this is what locks, before the cover lifts.
    if (overdue()) lock()
    if (now !== 'active') return
    trip?.cancelTimer()
    trip = null
    covered.set(false)
    if (promptDue) session.prompt()
    promptDue = false
  }

  const unsubscribe = presence.subscribe(follow)
  if (presence.current() === 'background') leave()

  return {
    covered,
    overdue,
    async excuse(work) {
      const age = startStopwatch(clock)
      excuses.add(age)
      try {
        return await work()
      } finally {
        excuses.delete(age)
      }
    },
    promptWhenActive() {
      if (presence.current() === 'active') session.prompt()
      else promptDue = true
    },
    close() {
      unsubscribe()
      trip?.cancelTimer()
    },
  }
}
