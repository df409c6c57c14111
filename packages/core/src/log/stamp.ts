/**
 * A commit's place in the order: its clock, device id and commit id, each of fixed width, so that
 * stamps sort as strings. It also names the version of a field that the commit wrote.
 */
export type Stamp = string

const CLOCK_LENGTH = 16
const ID_START = CLOCK_LENGTH + 16
const STAMP_LENGTH = ID_START + 36

/** Sorts after every stamp. */
export const END_OF_TIME = '~'

/** The end of the year 9999. Dates count up to here, which leaves the counter room to carry for ever. */
const LAST_MILLISECOND = 253_402_300_799_999

export const FIRST_CLOCK = '0'.repeat(CLOCK_LENGTH)

/** A hybrid logical clock: 12 hex digits of milliseconds, then 4 of a counter that carries into them. */
export function nextClock(last: string, now: number): string {
  const wall = Math.min(Math.floor(now), LAST_MILLISECOND)
  const time = clockTime(last)
  if (wall > time) return formatClock(wall, 0)
  const counter = parseInt(last.slice(12), 16)
  return counter < 0xffff ? formatClock(time, counter + 1) : formatClock(time + 1, 0)
}

/** For a clock that no tag vouches for, which must not be able to use up the range. */
export function isPlausibleClock(clock: string): boolean {
  return /^[0-9a-f]{16}$/.test(clock) && clockTime(clock) <= LAST_MILLISECOND
}

function clockTime(clock: string): number {
  return parseInt(clock.slice(0, 12), 16)
}

function formatClock(time: number, counter: number): string {
  return time.toString(16).padStart(12, '0') + counter.toString(16).padStart(4, '0')
}

export function stampOf(commit: { clock: string; device: string; id: string }): Stamp {
  return commit.clock + commit.device + commit.id
}

/** Undoing a pick writes a field more than once in one commit. The later versions get a suffix. */
export function versionStamp(commit: Stamp, repeat: number): Stamp {
  return repeat === 0 ? commit : `${commit}+${String(repeat).padStart(3, '0')}`
}

export function commitStamp(version: Stamp): Stamp {
  return version.slice(0, STAMP_LENGTH)
}

export function commitIdOf(stamp: Stamp): string {
  return stamp.slice(ID_START, STAMP_LENGTH)
}

export function clockOf(stamp: Stamp): string {
  return stamp.slice(0, CLOCK_LENGTH)
}

export function placeOf(stamp: Stamp, position: number): string {
  return stamp.slice(0, ID_START) + position.toString(16).padStart(6, '0')
}

/** Whether the item at this place was created by that commit. */
export function isPlacedBy(place: string, stamp: Stamp): boolean {
  return place.startsWith(stamp.slice(0, ID_START))
}
