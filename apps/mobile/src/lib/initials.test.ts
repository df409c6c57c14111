import { initialsOf } from './initials'

test.each([
  ['Harbour API server', 'HA'],
  ['billing-api', 'BA'],
  ['TideTables', 'TT'],
  ['iOS app', 'IA'],
  ['Café’s till', 'CT'],
  ['🚀 launch', 'L'],
  ['🚀', '🚀'],
  ['支付服务', '支'],
  ['שרת תשלומים', 'שת'],
  ['', '?'],
])('%j has the initials %j', (name, initials) => {
  expect(initialsOf(name)).toBe(initials)
})
