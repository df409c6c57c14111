import { readJwt } from './jwt'

const part = (json) => Buffer.from(json).toString('base64url')
const token = (payload) => `${part('{"alg":"HS256"}')}.${part(payload)}.c2ln`

test('lists claims in words, with long numbers intact', () => {
  const jwt = readJwt(token('{"sub":"José","id":9007199254740993,"aud":["a"],"exp":1900000000}'))
  expect(jwt).toMatchObject({ algorithm: 'HS256', expiresAt: 1_900_000_000_000 })
  expect(jwt.claims.map(({ label, text }) => [label, text])).toEqual([
    ['Subject', 'José'],
    ['id', '9007199254740993'],
    ['Audience', '["a"]'],
    ['Expires', '1900000000'],
  ])
})

test('reads a token as it is pasted from a header', () => {
  expect(readJwt(`Bearer ${token('{"exp":1}')}\n`).expiresAt).toBe(1000)
})

test.each(['{}', '{"exp":"soon"}', '{"exp":1900000000000}', '{"exp":-1}'])(
  '%s has no expiry',
  (payload) => expect(readJwt(token(payload)).expiresAt).toBeNull(),
)

test.each(['', 'db.example.test', '1.2.3', token('[1]'), token('{'), `${part('{}')}.e30.`])(
  '%j is not a token',
  (text) => expect(readJwt(text)).toBeNull(),
)
