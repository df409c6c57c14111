import { readEnv } from '@mortise/formats/env/read'
import { ENV_READERS } from '@mortise/formats/env/spell'
import { writeEnv } from '@mortise/formats/env/write'
import fc from 'fast-check'
import { bash, dotenv, dotenvExpand, nodeParseEnv, pythonDotenv } from './realReaders'

/** DOTENV_PYTHON names a Python that has python-dotenv. ENV_FILES asks for a longer run. */
const { DOTENV_PYTHON, ENV_FILES = 600 } = process.env

const pieces = [...'\'"`\\\\$#{}=:! \t\n\nanr1é🔑', '${X}', '${X:-y}', '$X', ' #', '\nK0=']
const rare = [...'\r\u00A0\u2028\u0085\uFEFF\u200B\u0001\u001C\u007F\f']
const stringOf = (unit, maxLength) => fc.string({ unit, maxLength, size: 'max' })
const value = fc.oneof(
  stringOf(fc.constantFrom(...pieces), 10),
  stringOf(fc.constantFrom(...pieces, ...rare), 10),
  stringOf(fc.constantFrom(...'\'"`\\# \n'), 6),
  fc.string({ minLength: 32, maxLength: 32 }),
)
const NOT_FOR_A_SHELL = ['a.b', 'x-y', '2FA', 'UID', 'PPID']
const key = fc.oneof(
  { weight: 12, arbitrary: fc.nat(20).map((index) => `K${index}`) },
  fc.constantFrom(...NOT_FOR_A_SHELL, 'export', '__proto__', 'toString'),
)
const files = fc.sample(
  fc.uniqueArray(fc.tuple(key, value), { selector: ([name]) => name, minLength: 1, maxLength: 8 }),
  { seed: 20300101, numRuns: Number(ENV_FILES) },
)

test.each(ENV_READERS)('Mortise reads back whatever it writes for %s', (reader) => {
  for (const entries of files) {
    const found = readEnv(writeEnv(entries, reader).text)
    const kept = entries.filter(([name]) => reader !== 'shell' || !NOT_FOR_A_SHELL.includes(name))
    expect([[...found.entries], found.skipped]).toEqual([kept, []])
  }
})

test.each([
  ['dotenv and util.parseEnv', 'node', [dotenv, nodeParseEnv]],
  ['dotenv-expand', 'expand', [dotenvExpand]],
  ['bash', 'shell', [bash]],
  ...(DOTENV_PYTHON ? [['python-dotenv', 'python', [pythonDotenv(DOTENV_PYTHON)]]] : []),
])('the entries named are exactly those misread by %s', (_name, reader, tools) => {
  const written = files.map((entries) => ({
    ...writeEnv(entries, reader),
    keys: entries.map(([name]) => name),
  }))
  const results = tools.map((tool) => tool(written))
  const wrong = files.flatMap((entries, file) =>
    entries.flatMap(([name, wanted], index) => {
      const { text, troubles } = written[file]
      const trouble = troubles.find((each) => each.key === name)?.trouble
      const found = results.map((result) => result[file][index])
      const exact = found.every((each) => each === wanted)
      const forNextJs =
        reader === 'expand' && trouble === 'expansion' && /\$(?:\d|\{\w)/.test(wanted)
      // Whether a final backslash is misread depends on python-dotenv's version.
      return exact === !trouble || forNextJs || trouble === 'finalBackslash'
        ? []
        : JSON.stringify({ name, wanted, found, trouble, text })
    }),
  )
  expect(wrong.slice(0, 5)).toEqual([])
})

test('a final backslash does not make dotenv swallow the lines below', () => {
  const values = { DIR: 'C:\\tools\\', PORT: '1', TAG: '#$1' }
  const { text } = writeEnv(Object.entries(values), 'node')
  expect(dotenv([{ text, keys: Object.keys(values) }])).toEqual([Object.values(values)])
})
