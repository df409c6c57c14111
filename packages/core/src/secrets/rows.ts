import { byName, inEffect, ownedBy } from '../environments/scope'
import type { Item } from '../log/item'

export type SecretRow = {
  /** The same object for as long as the secret is unchanged. */
  secret: Item<'secret'>
  /** In words, how it stands to a secret of its name on the other side of shared. */
  override: string | null
}

/**
 * With an environment, its own secrets and then the shared ones that it uses. Without one, the
 * shared secrets and then each environment's.
 */
export function secretRows(
  all: readonly Item<'secret'>[],
  environments: readonly string[],
  environment: string | null,
): SecretRow[] {
  if (environments.length === 0) return all.map((secret) => ({ secret, override: null }))
  const holders = byName(all)

  function overrideOf({ values }: Item<'secret'>): string | null {
    const owners = (holders.get(values.name) ?? []).map((holder) => holder.values.environment)
    if (values.environment !== null) return owners.includes(null) ? 'Overrides shared' : null
    const others = environments.filter((name) => owners.includes(name))
    return others.length > 0 ? `Overridden in ${others.join(', ')}` : null
  }

  const listed = environment === null ? all : inEffect(all, environment)
  return (environment === null ? [null, ...environments] : [environment, null])
    .flatMap((owner) => ownedBy(listed, owner))
    .map((secret) => ({ secret, override: overrideOf(secret) }))
}

/** Whether a text holds every word of the query, in any case. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean)
  return (text) => words.every((word) => text.toLowerCase().includes(word))
}

/** By name and note. Values are never matched. */
export function filterRows(rows: readonly SecretRow[], query: string): readonly SecretRow[] {
  if (query === '') return rows
  const matches = matcherFor(query)
  return rows.filter(({ secret: { values } }) => matches(`${values.name} ${values.note}`))
}
