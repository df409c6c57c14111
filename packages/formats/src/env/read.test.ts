import { readEnv } from './read'

const MAX = 5 * 1024 * 1024
const fill = (piece) => piece.repeat(Math.floor((MAX - 16) / piece.length))

test('says why each line was skipped, without its value', () => {
  const { skipped } = readEnv('prose\nA: hunter2\n=hunter2\nMY KEY=hunter2\nB="x" y\nC=\'hunter2')
  expect(skipped).toEqual([
    { line: 1, reason: 'noEquals', start: 'prose' },
    { line: 2, reason: 'colon', start: 'A:' },
    { line: 3, reason: 'noKey', start: '=' },
    { line: 4, reason: 'badKey', start: 'MY KEY=' },
    { line: 5, reason: 'textAfterQuote', start: 'B=' },
    { line: 6, reason: 'unclosedQuote', start: 'C=' },
  ])
})

test('takes 5 MB and refuses one character more', () => {
  expect(readEnv('A='.padEnd(MAX, 'x')).entries.size).toBe(1)
  expect(() => readEnv('A='.padEnd(MAX + 1, 'x'))).toThrow('over 5 MB')
})

// Anything quadratic would run for hours on these.
test.each([
  ['unclosed quotes', () => fill('A="x\n'), 0],
  ['an open quote above escaped ones', () => `A="\n${fill('B=\\"\n')}`, 1],
  ['a line of quotes', () => `A=${fill('" ')}x`, 0],
  ['a line of backslashes', () => `A="${fill('\\\\')}"`, 1],
  ['one word', () => fill('a'), 0],
  ['blanks before a key', () => `${fill(' ')}!=1`, 0],
  ['blanks after export', () => `export${fill(' ')}!=1`, 0],
  ['blanks inside a value', () => `A=x${fill(' ')}y`, 1],
  ['lines without an equals sign', () => fill('words\n'), 0],
  ['empty lines', () => fill('\r'), 0],
])('gets through 5 MB of %s', (_name, text, entries) => {
  expect(readEnv(text()).entries.size).toBe(entries)
})
