import fc from 'fast-check'
import { expandEnv } from './expand'
import { readEnv } from './read'

test.each([
  ['"${NAME}" # as Laravel does', 'My shop'],
  ['http://$HOST:${PORT:-3000}/x', 'http://localhost:3000/x'],
  ['${HOST:-other}', 'localhost'],
  ['"${EMPTY}"', ''],
  ['\\$2b\\$10\\$HOST', '$2b$10$HOST'],
  ['"\\$HOST\\n\\\\$HOST\nend"', '$HOST\n\\localhost\nend'],
])('expands %s', (written, value) => {
  const { text, keys } = expandEnv(
    `NAME="My shop"\r\nHOST=localhost\r\nEMPTY=\r\nA=${written}\r\nbad line\r\nB=$A`,
  )
  const { entries, skipped } = readEnv(text)
  expect([entries.get('A'), entries.get('B')]).toEqual([value, value])
  expect(keys).toEqual(['A', 'B'])
  expect(skipped).toHaveLength(1)
})

test.each(["'$HOST'", '"\\$HOST"', 'pa$word', '$$apr1$$x', '${UNKNOWN}', '$LATER', 'C:\\new'])(
  'leaves %s as it is',
  (written) => {
    expect(expandEnv(`HOST=localhost\nA=${written}\nLATER=$`).keys).toEqual([])
  },
)

test('leaves a file that would double at every line', () => {
  const text = `A=x\n${'A=$A$A\n'.repeat(60)}`
  expect(expandEnv(text)).toEqual({ text, keys: [] })
})

test('changes only the keys that it names', () => {
  const piece = fc.constantFrom('\nB=', '\nC=', '$A', '${B}', '\\', '"', "'", ' ', '#', '\n', 'x')
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 14, size: 'max' }), (pieces) => {
      const source = `A=a b${'\n'}${pieces.join('')}`
      const { text, keys } = expandEnv(source)
      const others = (file) =>
        Array.from(readEnv(file).entries, ([key, value]) => [key, keys.includes(key) || value])
      expect(others(text)).toEqual(others(source))
      expect(expandEnv(text).keys).toEqual([])
    }),
    { seed: 1, numRuns: 5000 },
  )
})
