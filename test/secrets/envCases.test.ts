import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { inspectEnv } from '@mortise/dev/scripts/inspectEnv'
import { readEnv } from '@mortise/formats/env/read'
import { ENV_READERS } from '@mortise/formats/env/spell'
import { writeEnv, writeEnvForAll } from '@mortise/formats/env/write'

const load = (name) => JSON.parse(readFileSync(join(__dirname, '../cases', name), 'utf8'))
const values = load('env-export-values.json')
const TOOLS = {
  node: ['dotenv', 'node'],
  expand: ['dotenv-expand'],
  python: ['python-dotenv'],
  shell: ['bash'],
}

test.each(load('env-cases.json'))('reads $name', (each) => {
  const found = inspectEnv(Uint8Array.from(Buffer.from(each.input)))
  expect(Object.entries(found.entries)).toEqual(Object.entries(each.entries))
  expect(found.skippedLines).toEqual(each.skippedLines)
  expect(found.duplicateKeys).toEqual(each.duplicateKeys)
  const { node, expand, python } = found.exported
  for (const text of [each.input, node, expand, python])
    expect([...readEnv(text).entries]).toEqual(Object.entries(each.entries))
})

test.each(values)('$name reads back, and needs a reader unless it is portable', (each) => {
  const entries = [['KEY', each.value]]
  expect(writeEnvForAll(entries)?.text).toBe(each.portable ? `${each.line}\n` : undefined)
  for (const reader of ENV_READERS)
    expect([...readEnv(writeEnv(entries, reader).text).entries]).toEqual(entries)
})

test.each(values.filter((each) => each.line))(
  '$name has its usual spelling for the readers that take it, and is respelled or named for the rest',
  ({ value, line, readsBackIn }) => {
    const asUsual = ENV_READERS.filter((reader) => {
      const { text, troubles } = writeEnv([['KEY', value]], reader)
      return text === `${line}\n` && troubles.length === 0
    })
    expect(asUsual).toEqual(
      ENV_READERS.filter((reader) => TOOLS[reader].every((tool) => readsBackIn.includes(tool))),
    )
  },
)

test.each(values.filter((each) => each.lines))('$name is spelled for each reader', (each) => {
  for (const [reader, line] of Object.entries(each.lines)) {
    const { text, troubles } = writeEnv([['KEY', each.value]], reader)
    expect(text).toBe(`${line}\n`)
    expect(troubles.length === 0).toBe(each.exactFor.includes(reader))
  }
})
