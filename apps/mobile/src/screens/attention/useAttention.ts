import type { AttentionItem } from '@mortise/core/history/attention'
import { useMemo } from 'react'
import { useQuery } from '../../hooks/useQuery'

/** One entry for each decision, so two items of the same name count once. */
export function useAttention(): AttentionItem[] {
  return useQuery(
    (vault) =>
      Array.from(new Map(vault.attention.list().map((item) => [item.matter, item])).values()).sort(
        (a, b) =>
          a.projectName.localeCompare(b.projectName) || a.projectId.localeCompare(b.projectId),
      ),
    [],
  )
}

/** How many things each project has to settle, by project id. Call it once a list, not once a row. */
export function useAttentionCounts(): ReadonlyMap<string, number> {
  const items = useAttention()
  return useMemo(() => {
    const counts = new Map<string, number>()
    for (const { projectId } of items) counts.set(projectId, (counts.get(projectId) ?? 0) + 1)
    return counts
  }, [items])
}
