import type { TagUse } from '@mortise/core/projects/tags'
import useSWR from 'swr'
import { useQuery } from '../../hooks/useQuery'

type TagFilter = {
  uses: TagUse[]
  chosen: string[]
  toggle(tag: string): void
  clear(): void
}

/** Kept in the unlock's cache, since the list moves between page and sidebar, and tags mustn't outlive a lock. */
export function useTagFilter(): TagFilter {
  const uses = useQuery((vault) => vault.projects.tags(), [], { entities: ['project'] })
  const { data = [], mutate } = useSWR<string[]>('tag filter', null)
  // A tag that has gone out of use has no chip left to turn it off.
  const chosen = data.filter((tag) => uses.some((use) => use.tag === tag))
  const choose = (tags: string[]): void => void mutate(tags, { revalidate: false })
  return {
    uses,
    chosen,
    toggle: (tag) =>
      choose(chosen.includes(tag) ? chosen.filter((other) => other !== tag) : [...chosen, tag]),
    clear: () => choose([]),
  }
}
