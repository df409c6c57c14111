import { MortiseError } from '@mortise/core/lib/errors'
import { countOf } from '@mortise/core/lib/words'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { isSameYear } from 'date-fns/isSameYear'
import prettyBytes from 'pretty-bytes'

/** "just now", "5 minutes ago", "in 3 days". Take `now` from `useNow`. */
export function relativeTime(at: number, now: number): string {
  if (Math.abs(now - at) < 60_000) return 'just now'
  return formatDistanceStrict(at, now, { addSuffix: true, roundingMethod: 'floor' })
}

/** "Today", "Yesterday", "Monday, 4 January", "4 January 2021". */
export function dayTitle(at: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, at)
  if (daysAgo === 0) return 'Today'
  if (daysAgo === 1) return 'Yesterday'
  return format(at, isSameYear(at, now) ? 'EEEE, d MMMM' : 'd MMMM yyyy')
}

export function shortDate(at: number): string {
  return format(at, 'd MMM yyyy')
}

export function timeOfDay(at: number): string {
  return format(at, 'HH:mm')
}

export function dateAndTime(at: number): string {
  return `${shortDate(at)}, ${timeOfDay(at)}`
}

/** "4:07". */
export function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`
}

/** For text of any length, all of which would stall a native text view. */
export function clipped(text: string, longest: number = 2000): string {
  return text.length > longest ? `${text.slice(0, longest)}…` : text
}

export function fileSize(bytes: number): string {
  return prettyBytes(bytes)
}

/** "30 seconds", "2 minutes". */
export function duration(seconds: number): string {
  return seconds < 60 ? countOf(seconds, 'second') : countOf(Math.round(seconds / 60), 'minute')
}

/** Only our own messages are shown: another error's text could quote the vault. */
export function failureMessage(error: unknown): string {
  return error instanceof MortiseError ? error.message : 'That didn’t work. Try again.'
}
