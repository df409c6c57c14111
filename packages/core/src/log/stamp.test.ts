import fc from 'fast-check'
import { FIRST_CLOCK, nextClock } from './stamp'

test('the clock only goes forward, whatever the date says', () => {
  const dates = fc.array(fc.double({ min: -1e13, max: 1e16, noNaN: true }), { minLength: 1 })
  fc.assert(
    fc.property(dates, (times) => {
      let last = FIRST_CLOCK
      for (const now of times) {
        const next = nextClock(last, now)
        expect(next).toMatch(/^[0-9a-f]{16}$/)
        expect(next > last).toBe(true)
        last = next
      }
    }),
    { seed: 1 },
  )
})

test('a full counter carries into the milliseconds', () => {
  expect(nextClock('0000000000ffffff', 0)).toBe('0000000001000000')
})
