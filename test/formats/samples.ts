import { readFileSync } from 'node:fs'
import { join } from 'node:path'

type Sample = {
  name: string
  bytes: Uint8Array
  password?: string
  expected: { type: string; error?: string; facts: { contains?: string[] } }
}

function samplesIn(folder: string): Sample[] {
  const cases: Record<string, Sample['expected'] & { password?: string }> = JSON.parse(
    readFileSync(join(folder, 'expected.json'), 'utf8'),
  )
  return Object.entries(cases).map(([name, { password, ...expected }]) => ({
    name,
    bytes: new Uint8Array(readFileSync(join(folder, name))),
    password,
    expected: { ...expected, facts: withPartialLeaves(expected.facts) },
  }))
}

/** A case lists only some of a tree's leaves. */
function withPartialLeaves(facts: Sample['expected']['facts']): Sample['expected']['facts'] {
  return facts.contains ? { ...facts, contains: expect.arrayContaining(facts.contains) } : facts
}

export const SAMPLES = ['../cases/files', '../fixtures/formats'].flatMap((folder) =>
  samplesIn(join(__dirname, folder)),
)

export function sample(name: string): Sample {
  const found = SAMPLES.find((one) => one.name === name)
  if (!found) throw new Error(`No sample is named ${name}`)
  return found
}
