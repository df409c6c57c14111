import type { Clock } from '../ports/clock'

/** A stretch of work between two chances for input and drawing. */
export type Turn = {
  /** Ask once before each piece of work. */
  isOver(): boolean
  next(): Promise<void>
}

const TURN_MS = 8
/** An ordinary save never yields, so nothing comes between its checks and its write. */
const FEWEST_PIECES = 25
const MOST_PIECES = 250

/** It ends by the clock, since a count that suits a JIT takes several frames on an old phone. */
export function startTurn(clock: Clock): Turn {
  let until = clock.uptime() + TURN_MS
  let pieces = 0
  return {
    isOver: () => ++pieces > MOST_PIECES || (pieces > FEWEST_PIECES && clock.uptime() > until),
    async next() {
      await clock.breathe()
      until = clock.uptime() + TURN_MS
      pieces = 1
    },
  }
}
