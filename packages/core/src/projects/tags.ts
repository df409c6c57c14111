import type { Item } from '../log/item'
import { fold } from '../search/fold'
import { tagName } from './members'
import { sortByName } from './order'

export type TagUse = { tag: string; projects: number }

const SUGGESTIONS = 12

export function tagsInUse(projects: readonly Item<'project'>[]): TagUse[] {
  const counts = new Map<string, number>()
  for (const tag of projects.flatMap(({ values }) => values.tags))
    counts.set(tag, (counts.get(tag) ?? 0) + 1)
  return sortByName(
    Array.from(counts, ([tag, count]) => ({ tag, projects: count })),
    (use) => use.tag,
  )
}

/** Those that start with what was typed come first, then the most used. */
export function suggestTags(
  uses: readonly TagUse[],
  typed: string,
  chosen: readonly string[],
): string[] {
  const wanted = fold(tagName(typed) ?? typed)
  return uses
    .map((use, order) => ({ ...use, order, at: fold(use.tag).indexOf(wanted) }))
    .filter(({ tag, at }) => at >= 0 && !chosen.includes(tag))
    .sort(
      (a, b) => Math.sign(a.at) - Math.sign(b.at) || b.projects - a.projects || a.order - b.order,
    )
    .slice(0, SUGGESTIONS)
    .map(({ tag }) => tag)
}
