/** A secret's calendar day, which it is good through wherever the user is, or a signing file's instant. */
export type Deadline = string | number

export type ExpiryStatus = {
  state: 'expired' | 'soon' | 'later'
  /** In calendar days here. Negative once the day has passed. */
  daysLeft: number
  /** Such as "Expires tomorrow". */
  label: string
}

const DAY_MS = 86_400_000
const SOON_DAYS = 30

/** Days since 1970 on the local calendar, so that a change of clocks makes no day longer. */
export function dayNumber(when: Deadline): number {
  if (typeof when === 'string') return Date.parse(when) / DAY_MS
  return Math.floor((when - new Date(when).getTimezoneOffset() * 60_000) / DAY_MS)
}

export function localTime(day: number, hour: number): number {
  return new Date(1970, 0, 1 + day, hour).getTime()
}

export function stateOf(deadline: Deadline, daysLeft: number, now: number): ExpiryStatus['state'] {
  if (typeof deadline === 'string' ? daysLeft < 0 : deadline < now) return 'expired'
  return daysLeft <= SOON_DAYS ? 'soon' : 'later'
}

export function statusOf(deadline: Deadline, now: number): ExpiryStatus {
  const daysLeft = dayNumber(deadline) - dayNumber(now)
  const state = stateOf(deadline, daysLeft, now)
  return {
    state,
    daysLeft,
    label: `${state === 'expired' ? 'Expired' : 'Expires'} ${inWords(daysLeft)}`,
  }
}

export function inWords(daysLeft: number): string {
  const days = Math.abs(daysLeft)
  if (days <= 1) return ['yesterday', 'today', 'tomorrow'][daysLeft + 1]!
  const span =
    days <= 60
      ? `${days} days`
      : days < 730
        ? `${Math.round(days / 30.44)} months`
        : `${Math.round(days / 365.25)} years`
  return daysLeft < 0 ? `${span} ago` : `in ${span}`
}
