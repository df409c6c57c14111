import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { detectType } from '@mortise/formats/detect'
import { inspectFile } from '../../dev/scripts/inspectFile'
import { OPTIONS, strictSource } from './open'
import { sample, SAMPLES } from './samples'

test.each(SAMPLES)('$name', async ({ name, bytes, password, expected }) => {
  const { type, facts, error } = await inspectFile(bytes, name, { ...OPTIONS, password })
  expect({ type, facts, error }).toEqual(expected)
})

const decidedByContent = SAMPLES.filter(({ expected }) => !/csv|other/.test(expected.type))

test.each(decidedByContent)('$name keeps its type under another name', async (one) => {
  for (const name of ['file', 'file.txt', 'file.json', 'file.png']) {
    expect((await detectType(strictSource(one.bytes), name)).type).toBe(one.expected.type)
  }
})

describe('npm run inspect', () => {
  const folder = mkdtempSync(join(tmpdir(), 'mortise-inspect-'))
  afterAll(() => rmSync(folder, { recursive: true }))

  function inspect(name, bytes, ...flags) {
    writeFileSync(join(folder, name), bytes)
    const args = ['run', '-s', 'inspect', '--', join(folder, name), ...flags]
    const { stdout, status } = spawnSync('npm', args, { cwd: join(__dirname, '../..') })
    return { status, ...JSON.parse(stdout.toString()) }
  }

  test('prints facts, or the error', () => {
    const { name, bytes, password, expected } = sample('ec-key.p12')
    expect(inspect(name, bytes, '--password', password)).toEqual({ status: 0, ...expected })
    expect(inspect(name, bytes)).toEqual({
      status: 1,
      type: 'p12',
      error: 'wrongPassword',
      facts: {},
    })
  })

  test('reads unclaimed text as .env, but not PEM', () => {
    expect(inspect('keys.txt', 'A=1')).toMatchObject({
      type: 'env',
      entries: { A: '1' },
    })
    const { name, bytes, expected } = sample('signing-request.pem')
    expect(inspect(name, bytes)).toEqual({ status: 0, ...expected })
  })
})
