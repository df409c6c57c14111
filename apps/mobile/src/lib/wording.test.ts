import { diskFull } from '@mortise/core/lib/errors'
import {
  dayTitle,
  duration,
  failureMessage,
  fileSize,
  relativeTime,
  shortDate,
  timeOfDay,
} from './wording'

const now = new Date(2030, 2, 15, 0, 5).getTime()
const MINUTE = 60_000
const DAY = 1440 * MINUTE

test('relative time never rounds a deadline up', () => {
  expect(relativeTime(now - 59_000, now)).toBe('just now')
  expect(relativeTime(now - 5 * MINUTE, now)).toBe('5 minutes ago')
  expect(relativeTime(now + 2.9 * DAY, now)).toBe('in 2 days')
})

test('days change at midnight, and other years are named', () => {
  expect(dayTitle(now - MINUTE, now)).toBe('Today')
  expect(dayTitle(now - 10 * MINUTE, now)).toBe('Yesterday')
  expect(dayTitle(new Date(2030, 0, 7).getTime(), now)).toBe('Monday, 7 January')
  expect(dayTitle(new Date(2021, 0, 4).getTime(), now)).toBe('4 January 2021')
})

test('dates, sizes and intervals read as words', () => {
  expect([shortDate(now), timeOfDay(now)]).toEqual(['15 Mar 2030', '00:05'])
  expect(fileSize(1_250_000)).toBe('1.25 MB')
  expect([15, 60, 300].map(duration)).toEqual(['15 seconds', '1 minute', '5 minutes'])
})

test('the text of an unknown error is never shown', () => {
  expect(failureMessage(diskFull())).toContain('out of storage')
  expect(failureMessage(new SyntaxError('Unexpected "sk_live_1"'))).not.toContain('sk_live')
})
