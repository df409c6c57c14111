import { countOf } from '../lib/words'
import type { Reminder } from '../ports/device'
import { dayNumber, inWords, localTime, type Deadline } from './status'

const DAYS_BEFORE = [1, 7, 30]
const HOUR = 10
/** iOS keeps 64 pending. Later ones are set at a later unlock. */
const MOST = 60

/** At most one a day. The system shows and stores their text in the clear, so it holds only counts. */
export function planReminders(deadlines: readonly Deadline[], now: number): Reminder[] {
  const expiring = new Map<number, number>()
  for (const day of deadlines.map(dayNumber)) expiring.set(day, (expiring.get(day) ?? 0) + 1)
  const days = new Set(
    Array.from(expiring.keys()).flatMap((day) => DAYS_BEFORE.map((lead) => day - lead)),
  )

  function sentence(day: number, lead: number): string[] {
    const count = expiring.get(day + lead)
    return count ? [`${countOf(count, 'item expires', 'items expire')} ${inWords(lead)}.`] : []
  }

  return Array.from(days, (day) => ({ day, at: localTime(day, HOUR) }))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST)
    .map(({ day, at }) => ({
      at,
      title: 'Expiring soon',
      body: DAYS_BEFORE.flatMap((lead) => sentence(day, lead)).join(' '),
    }))
}
