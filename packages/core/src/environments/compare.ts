import type { FullItem } from '../log/item'
import { byName, inEffect } from './scope'

/**
 * `same` when every environment that has the key agrees. `unsettled` when there is no one value to
 * compare: the name is held twice, was changed on two devices or is unreadable.
 */
type CellState = 'missing' | 'unsettled' | 'different' | 'same'

export type ComparedCell = {
  environment: string
  state: CellState
  secretId: string | null
  /** The value is a shared secret's. */
  shared: boolean
  /** A letter that a row's cells have in common when their values are equal. */
  variant: string | null
}

export type ComparedRow = {
  name: string
  /** That of the cell most in need of attention. */
  state: CellState
  cells: ComparedCell[]
  /** What a gap can be filled from: one for each distinct value. */
  sources: { environment: string; secretId: string }[]
}

export type Comparison = { environments: string[]; rows: ComparedRow[]; gaps: number }

const BY_URGENCY: CellState[] = ['missing', 'unsettled', 'different', 'same']

/** Rows with a gap come first. The result holds no value, nor anything derived from one but equality. */
export function compareSecrets(
  environments: string[],
  secrets: readonly FullItem<'secret'>[],
): Comparison {
  if (environments.length === 0) return { environments, rows: [], gaps: 0 }
  const columns = environments.map((environment) => ({
    environment,
    holders: byName(inEffect(secrets, environment)),
  }))
  const rows = Array.from(byName(secrets).keys(), (name): ComparedRow => {
    const values: string[] = []
    const sources: ComparedRow['sources'] = []
    const cells = columns.map(({ environment, holders }): ComparedCell => {
      const [secret, twin] = holders.get(name) ?? []
      const shared = secret?.values.environment === null
      const cell = { environment, secretId: secret?.id ?? null, shared, variant: null }
      if (!secret) return { ...cell, state: 'missing' }
      if (twin || secret.unreadable || secret.conflicts.includes('value'))
        return { ...cell, state: 'unsettled' }
      const { value } = secret.values
      if (!values.includes(value)) {
        values.push(value)
        sources.push({ environment, secretId: secret.id })
      }
      return {
        ...cell,
        state: 'same',
        variant: (values.indexOf(value) + 10).toString(36).toUpperCase(),
      }
    })
    if (values.length > 1) for (const cell of cells) if (cell.variant) cell.state = 'different'
    const state = BY_URGENCY.find((each) => cells.some((cell) => cell.state === each))!
    return { name, state, cells, sources }
  })
  return {
    environments,
    rows: BY_URGENCY.flatMap((state) => rows.filter((row) => row.state === state)),
    gaps: rows.flatMap(({ cells }) => cells).filter(({ state }) => state === 'missing').length,
  }
}
