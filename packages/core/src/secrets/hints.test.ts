import { guessKind, nameHint, valueFacts } from './hints'

const part = (json) => Buffer.from(JSON.stringify(json)).toString('base64url')
const jwt = (claims) => `${part({ alg: 'HS256' })}.${part(claims)}.c2ln`

test.each([
  ['stripeKey', 'STRIPE_KEY', 'usually'],
  ['app.db-url', 'APP_DB_URL', 'usually'],
  ['Stripe key (live)', 'STRIPE_KEY_LIVE', 'can’t be a key'],
  ['2fa', null, 'usually'],
  ['clé', null, 'can’t be a key'],
])('hints at %s', (name, suggestion, words) => {
  expect(nameHint(name)).toEqual({ suggestion, message: expect.stringContaining(words) })
})

test.each(['', 'API_KEY ', '_2'])('has no hint for %j', (name) => {
  expect(nameHint(name)).toBeNull()
})

test.each([
  ['', []],
  ['two words\n\tcafé 日本🔑', []],
  [' a\n', ['Starts with a space.', 'Ends with a line break.']],
  ['a\u200Bb\u200B\u202E', ['Has invisible characters: zero-width space, U+202E.']],
  ['a\u00A0', ['Has invisible characters: non-breaking space.']],
])('points out what hides in %j', (value, notices) => {
  expect(valueFacts(value).notices).toEqual(notices)
})

test('offers the local day on which a token expires', () => {
  const exp = new Date(2031, 4, 6, 23, 30).getTime() / 1000
  expect(valueFacts(jwt({ exp })).suggestedExpiry).toBe('2031-05-06')
  expect(valueFacts(jwt({})).suggestedExpiry).toBeNull()
})

test.each([
  ['STRIPE_SECRET_KEY', 'x', 'apiKey'],
  ['apiKey', 'x', 'apiKey'],
  ['PGPASSWORD', 'x', 'password'],
  ['GITHUB_TOKEN', 'x', 'token'],
  ['ANON_KEY', jwt({}), 'token'],
  ['TOKEN_URL', 'x', 'other'],
  ['MONKEY_BYPASS', 'x', 'other'],
])('guesses the kind of %s', (name, value, kind) => {
  expect(guessKind(name, value)).toBe(kind)
})
