import { hidesChanges } from '@mortise/core/sync/notices'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { CardList } from '../../components/CardList'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { EmptyState } from '../../components/states'
import { Text } from '../../components/Text'
import { useApp, useObserved } from '../../hooks/useApp'
import { useNow } from '../../hooks/useNow'
import { useQuery } from '../../hooks/useQuery'
import { dayTitle } from '../../lib/wording'
import type { ScreenProps } from '../../stacks/routeTypes'
import { EntryRow } from './EntryRow'
import { useEntries } from './useEntries'

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactNode {
  const { projectId, itemId } = route.params
  const id = itemId ?? projectId
  const { title } = useQuery((vault) => vault.history.about(id), [id], { itemId: id })
  const { items, complete, loadMore } = useEntries(route.params)
  const now = useNow()

  return (
    <Screen title="History" subtitle={title}>
      <CardList
        items={items}
        keyOf={(entry) => entry.commitId}
        sectionOf={(entry) => dayTitle(entry.at, now)}
        renderRow={(entry) => <EntryRow entry={entry} projectId={projectId} itemId={itemId} />}
        onEndReached={loadMore}
        header={<MissingChanges />}
        footer={
          complete ? (
            <Text variant="caption" tone="secondary" centered>
              Every change is kept, from all your devices. Open one to see it or go back to it.
            </Text>
          ) : (
            <Button kind="plain" label="Show earlier changes" onPress={loadMore} />
          )
        }
        empty={
          <EmptyState
            pose="missing"
            title="No changes to show"
            message="They appear here once they have synced."
          />
        }
      />
    </Screen>
  )
}

/** Commits that this device can't open name no project, so any history may lack them. */
function MissingChanges(): ReactNode {
  const { notices } = useObserved(useApp().sync.status)
  return notices
    .filter(hidesChanges)
    .map((notice) => (
      <Notice
        key={notice.about}
        tone="warning"
        title={notice.title}
        message="This list may not be complete."
      />
    ))
}
