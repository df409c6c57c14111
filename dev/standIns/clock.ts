import type { Clock } from '@mortise/core/ports/clock'

export type StandInClock = Clock & {
  /** Lets time pass, firing the timers that fall due, in order. */
  advance(ms: number): void
  /** Lets time pass as for a suspended app: timers wait for the next `advance`. */
  suspend(ms: number): void
  /** Changes the date, as the user can. No time passes. */
  shiftDate(ms: number): void
  /** Null when no timer is set. */
  untilNextTimer(): number | null
}

export type ClockState = { skippedMs: number; dateShiftMs: number }

export function newClockState(): ClockState {
  return { skippedMs: 0, dateShiftMs: 0 }
}

type Source = Pick<Clock, 'now' | 'uptime' | 'breathe'> & {
  /** Replaces the previous alarm. Null sets none. */
  setAlarm(delayMs: number | null, ring: () => void): void
}

/** Stands still until it is advanced. */
export function createManualClock(start: number = Date.UTC(2030, 0, 1)): StandInClock {
  const source = { now: () => start, uptime: () => 0, breathe: async () => {}, setAlarm() {} }
  return createClock(source, newClockState(), () => {})
}

/** Runs in real time, and can be advanced too. */
export function createRunningClock(
  state: ClockState = newClockState(),
  onChange: () => void = () => {},
): StandInClock {
  let alarm: ReturnType<typeof setTimeout> | undefined
  const source: Source = {
    now: () => Date.now(),
    uptime: () => performance.now(),
    // A message, since browsers stretch nested timeouts to 4 ms.
    breathe: () =>
      new Promise((resolve) => {
        const { port1, port2 } = new MessageChannel()
        port1.onmessage = () => resolve(port1.close())
        port2.postMessage(null)
      }),
    setAlarm(delayMs, ring) {
      clearTimeout(alarm)
      if (delayMs !== null) alarm = setTimeout(ring, Math.min(Math.ceil(delayMs), 2 ** 31 - 1))
    },
  }
  return createClock(source, state, onChange)
}

function createClock(source: Source, state: ClockState, onChange: () => void): StandInClock {
  let timers: { due: number; run(): void }[] = []
  const uptime = (): number => source.uptime() + state.skippedMs
  const untilNextTimer = (): number | null =>
    timers[0] ? Math.max(0, timers[0].due - uptime()) : null
  const arm = (): void => source.setAlarm(untilNextTimer(), () => advance(0))

  function advance(ms: number): void {
    let left = ms
    for (let wait = untilNextTimer(); wait !== null && wait <= left; wait = untilNextTimer()) {
      state.skippedMs += wait
      left -= wait
      timers.shift()!.run()
    }
    state.skippedMs += left
    arm()
    if (ms > 0) onChange()
  }

  return {
    now: () => Math.floor(source.now() + state.skippedMs + state.dateShiftMs),
    uptime,
    breathe: source.breathe,
    after(delayMs, run) {
      const timer = { due: uptime() + delayMs, run }
      timers = [...timers, timer].sort((a, b) => a.due - b.due)
      arm()
      return () => {
        timers = timers.filter((other) => other !== timer)
        arm()
      }
    },
    advance,
    untilNextTimer,
    suspend(ms) {
      state.skippedMs += ms
      onChange()
    },
    shiftDate(ms) {
      state.dateShiftMs += ms
      onChange()
    },
  }
}
