import type { AttentionItem } from '@mortise/core/history/attention'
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
