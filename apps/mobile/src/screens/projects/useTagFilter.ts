import type { TagUse } from '@mortise/core/projects/tags'
import { useState } from 'react'
import useSWR from 'swr'
import { useQuery } from '../../hooks/useQuery'
import { useVault } from '../../hooks/useVault'

type TagFilter = {
  uses: TagUse[]
  chosen: string[]
  toggle(tag: string): void
  clear(): void
}

const NAME = 'tagFilter'

/** Shared through the unlock's cache by all who show it, and sealed on the device so that a lock keeps it. */
export function useTagFilter(): TagFilter {
  const uses = useQuery((vault) => vault.projects.tags(), [], { entities: ['project'] })
  const { drafts } = useVault()
  const [sealed] = useState(() => drafts.get<{ tags: string[] }>(NAME)?.tags ?? [])
  const { data = sealed, mutate } = useSWR<string[]>(NAME, null)
  // A tag that has gone out of use has no chip left to turn it off.
  const chosen = data.filter((tag) => uses.some((use) => use.tag === tag))

  function choose(tags: string[]): void {
    if (tags.length > 0) drafts.put(NAME, { tags })
    else drafts.discard(NAME)
    void mutate(tags, { revalidate: false })
  }

  return {
    uses,
    chosen,
    toggle: (tag) =>
      choose(chosen.includes(tag) ? chosen.filter((other) => other !== tag) : [...chosen, tag]),
    clear: () => choose([]),
  }
}
