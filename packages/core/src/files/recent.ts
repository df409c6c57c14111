import type { VaultContext } from '../vault/context'

type Recent<Value> = (name: string, load: () => Promise<Value>) => Promise<Value>

/** Remembers the values used last, up to a total length, until the vault locks. */
export function createRecent<Value extends { length: number }>(
  { onLock }: VaultContext,
  limit: number,
): Recent<Value> {
  const entries = new Map<string, { loading: Promise<Value>; length: number }>()
  onLock(() => entries.clear())

  function trim(): void {
    let total = 0
    for (const [name, { length }] of Array.from(entries).reverse()) {
      total += length
      if (total > limit) entries.delete(name)
    }
  }

  return async (name, load) => {
    const known = entries.get(name)
    const entry = known ?? { loading: load(), length: 0 }
    entries.delete(name)
    entries.set(name, entry)
    if (known) return known.loading
    try {
      entry.length = (await entry.loading).length
    } catch (error) {
      entries.delete(name)
      throw error
    }
    trim()
    return entry.loading
  }
}
