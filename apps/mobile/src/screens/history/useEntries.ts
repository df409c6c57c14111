import type { ItemRef } from '@mortise/core/entities/entities'
import type { HistoryCursor, HistoryEntry } from '@mortise/core/history/pages'
import { usePages } from '../../hooks/usePages'
import type { RouteParams } from '../../stacks/routeTypes'

/** The commits of a project, or of one item in it, newest first. */
export function useEntries({
  projectId,
  itemId,
}: RouteParams['History']): ReturnType<typeof usePages<HistoryEntry, HistoryCursor>> {
  return usePages(
    ({ history }, cursor?: HistoryCursor) => {
      const { entries, next } = itemId
        ? history.ofItem(itemId, cursor)
        : history.ofProject(projectId, cursor)
      return { items: entries, next }
    },
    [projectId, itemId],
    { projectId, itemId },
  )
}

/** A project's history includes that of everything in it. */
export function historyOf({ entity, id, projectId }: ItemRef): RouteParams['History'] {
  return { projectId, itemId: entity === 'project' ? undefined : id }
}
