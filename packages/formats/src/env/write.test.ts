import { ENV_READERS } from './spell'
import { writeEnv, writeEnvExample, writeEnvForAll, writeEnvJson } from './write'

test('names and leaves out what a .env file cannot hold', () => {
  const entries = Object.entries({
    'My key': '1',
    'A\nB': '2',
    NUL: '\0',
    HALF: '\uD83D',
    OK: '🔑',
  })
  expect(writeEnvForAll(entries)).toEqual({
    text: 'OK="🔑"\n',
    count: 1,
    troubles: [
      { key: 'My key', trouble: 'notAKey' },
      { key: 'A\nB', trouble: 'notAKey' },
      { key: 'NUL', trouble: 'notText' },
      { key: 'HALF', trouble: 'notText' },
    ],
  })
})

test('the reader matters for a key that only a shell refuses', () => {
  expect(writeEnvForAll([['app.port', '1']])).toBeNull()
})

test.each(['Hunter$2024', '$2b$10$9abc', 'a${b'])('keeps Next.js from expanding %s', (value) => {
  expect(writeEnvForAll([['A', value]])).toBeNull()
  expect(writeEnv([['A', value]], 'expand').text).toBe(`A="${value.replaceAll('$', '\\$')}"\n`)
})

test('an example has keys and no values', () => {
  expect(writeEnvExample(['B', 'export A', 'A'])).toEqual({
    text: 'B=\nA=\n',
    count: 2,
    troubles: [{ key: 'export A', trouble: 'notAKey' }],
  })
})

test('JSON takes any name and keeps the order', () => {
  const { text } = writeEnvJson([
    ['My "key"', 'a\n'],
    ['__proto__', 'b'],
    ['1', 'c'],
  ])
  expect(text).toBe('{\n  "My \\"key\\"": "a\\n",\n  "__proto__": "b",\n  "1": "c"\n}\n')
  expect(JSON.parse(writeEnvJson([]).text)).toEqual({})
})

test.each(['${', '${a:-', ' ', '\\', '" '])('gets through a value of a million %j', (piece) => {
  const entries = [['A', `'$${piece.repeat(1_000_000)}:}`]]
  for (const reader of ENV_READERS) expect(writeEnv(entries, reader).count).toBe(1)
})
