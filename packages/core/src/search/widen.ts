import type { Entry } from './entries'
import type { Matches, TextIndex } from './textIndex'

const MOST_WORDS = 8

/** For a query that finds nothing as typed: parts words that run together, and lets some name the project. */
export function findWidely(
  index: TextIndex<Entry>,
  query: string,
  limit: number,
  isShown: (entry: Entry) => boolean,
): Matches<Entry> {
  const asTyped = index.find(query, limit, isShown)
  if (asTyped.total > 0) return asTyped
  const words = query
    .trim()
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .split(/\s+/, MOST_WORDS + 1)
    .flatMap((word) => index.part(word).split(' '))
  if (words.length < 2 || words.length > MOST_WORDS) return asTyped
  const parted = index.find(words.join(' '), limit, isShown)
  if (parted.total > 0) return parted

  for (let at = 1; at < words.length; at++) {
    const [start, end] = [words.slice(0, at).join(' '), words.slice(at).join(' ')]
    for (const [project, item] of [
      [start, end],
      [end, start],
    ] as const) {
      const named = index.find(project, Infinity, (entry) => entry.item.entity === 'project').best
      if (named.length === 0) continue
      const ids = new Set(named.map((entry) => entry.item.id))
      const within = index.find(item, limit, (entry) => ids.has(entry.item.projectId))
      if (within.total > 0) return within
    }
  }
  return asTyped
}
