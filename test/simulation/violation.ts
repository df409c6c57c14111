/** A promise to the user that a run has seen broken. */
export class Violation extends Error {
  override readonly name = 'Violation'
}

export function must(holds: unknown, otherwise: string): asserts holds {
  if (!holds) throw new Violation(otherwise)
}

export function mustEqual(what: string, found: unknown, expected: unknown): void {
  const difference = firstDifference(found, expected)
  must(difference === null, `${what}${difference}`)
}

function firstDifference(found: unknown, expected: unknown): string | null {
  if (found === expected) return null
  if (!isObject(found) || !isObject(expected) || found.length !== expected.length)
    return `: found ${JSON.stringify(found)}, expected ${JSON.stringify(expected)}`
  for (const key of Object.keys({ ...found, ...expected })) {
    const difference = firstDifference(found[key], expected[key])
    if (difference !== null) return ` › ${key}${difference}`
  }
  return null
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null
}
