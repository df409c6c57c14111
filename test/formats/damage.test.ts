import { FormatError } from '@mortise/formats/errors'
import fc from 'fast-check'
import { fontOf } from './made'
import { open } from './open'
import { SAMPLES } from './samples'

const RUNS = Number(process.env.DAMAGE_RUNS ?? 40)
const FILES = [...SAMPLES, { name: 'made.otf', bytes: fontOf('Tenon Sans', 'a') }]

function damaged(bytes) {
  const position = fc.noBias(fc.nat(bytes.length - 1))
  const byte = fc.oneof(fc.noBias(fc.nat(255)), fc.constantFrom(0, 0x7f, 0x80, 0xff))
  const edits = fc.array(fc.tuple(position, byte), { minLength: 1, maxLength: 4 })
  return fc.oneof(
    position.map((length) => bytes.subarray(0, length)),
    position.map((at) => bytes.filter((_, index) => index !== at)),
    {
      weight: 3,
      arbitrary: edits.map((all) => all.reduce((copy, edit) => copy.with(...edit), bytes)),
    },
  )
}

async function browse(name, bytes, password) {
  const contents = await open(name, bytes, { password })
  if (contents.type !== 'sqlite') return
  try {
    for (const item of contents.schema) contents.rows(item.name, 0, contents.rowCount(item.name))
  } finally {
    contents.close()
  }
}

afterEach(() => jest.restoreAllMocks())

test.each(FILES)('damage to $name gives a result or a clear error, and no log', async (file) => {
  const logs = ['log', 'warn', 'error'].map((level) => jest.spyOn(console, level).mockReturnValue())
  const crashes = []
  for (const bytes of fc.sample(damaged(file.bytes), { seed: 1, numRuns: RUNS })) {
    await browse(file.name, bytes, file.password).catch((error) => {
      if (!(error instanceof FormatError)) crashes.push(error.stack)
    })
  }
  expect(crashes).toEqual([])
  expect(logs.flatMap(({ mock }) => mock.calls)).toEqual([])
})
