import { createGenerator } from './generator'

function overEveryByte() {
  let next = 0
  const crypto = {
    randomBytes: (length) => Uint8Array.from({ length }, () => next++ % 256),
    toHex: (bytes) => Buffer.from(bytes).toString('hex'),
  }
  return createGenerator({ platform: { crypto } })
}

test.each([
  ['alphanumeric', 62, /^[A-Za-z0-9]+$/],
  ['symbol', 94, /^[!-~]+$/],
  ['hex', 16, /^[0-9a-f]+$/],
  ['base64url', 64, /^[\w-]+$/],
])('%s draws each of its %i characters from equally many byte values', (charset, size, shape) => {
  const counts = new Map()
  for (let byte = 0; byte < 256; byte++) {
    let draws = 0
    const randomBytes = (length) => new Uint8Array(length).fill(draws++ === 0 ? byte : 0)
    const generator = createGenerator({ platform: { crypto: { randomBytes } } })
    const { value } = generator.generate({ charset, length: 8 })
    if (draws === 1) counts.set(value[0], (counts.get(value[0]) ?? 0) + 1)
  }
  expect([...counts.keys()].join('')).toMatch(shape)
  expect([...counts.values()]).toEqual(Array(size).fill(Math.floor(256 / size)))
})

test.each([
  ['hex', 32, '128 bits'],
  ['base64url', 8, '48 bits'],
  ['alphanumeric', 32, '190.5 bits'],
  ['symbol', 256, '1677.9 bits'],
])('%s of length %i has %s', (charset, length, entropy) => {
  const generated = overEveryByte().generate({ charset, length })
  expect([generated.value.length, generated.entropy]).toEqual([length, entropy])
})

test('a UUID is version 4 and has 122 bits, whatever the length', () => {
  expect(overEveryByte().generate({ charset: 'uuid', length: 0 })).toMatchObject({
    value: '00010203-0405-4607-8809-0a0b0c0d0e0f',
    entropy: '122 bits',
  })
})

test.each([7, 257, 8.5, NaN])('refuses the length %d', (length) => {
  expect(() => overEveryByte().generate({ charset: 'hex', length })).toThrow('from 8 to 256')
})
