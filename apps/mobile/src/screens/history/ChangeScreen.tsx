import { countOf } from '@mortise/core/lib/words'
import { useCallback, useState, type ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { EmptyState } from '../../components/states'
import { useQuery } from '../../hooks/useQuery'
import type { ScreenProps } from '../../stacks/routeTypes'
import { ChangeBar } from './ChangeBar'
import { CommitHeading } from './CommitHeading'
import { ItemChange } from './ItemChange'

/** A change to more items than this is a list of names, each of which opens. */
const UNFOLDED_AT_MOST = 3

export function ChangeScreen({ route, navigation }: ScreenProps<'Change'>): ReactNode {
  const { projectId, itemId, commitId } = route.params
  const diff = useQuery(
    (vault) => vault.history.diff(commitId, { projectId, itemId }),
    [commitId, projectId, itemId],
    { projectId, itemId },
  )
  const [opened, setOpened] = useState<readonly string[]>([])
  const toggle = useCallback(
    (id: string) =>
      setOpened((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id])),
    [],
  )
  const { items, otherItems } = diff
  const folded = items.length > UNFOLDED_AT_MOST
  const showAll = {
    label: 'Show the whole change',
    onPress: () => navigation.push('Change', { projectId, commitId }),
  }

  return (
    <Screen title="Change" subtitle={folded ? countOf(items.length, 'item') : undefined}>
      <CardList
        items={items}
        keyOf={(item) => item.id}
        renderRow={(item) => (
          <ItemChange
            item={item}
            open={!folded || opened.includes(item.id)}
            onToggle={folded ? toggle : undefined}
          />
        )}
        header={<CommitHeading commit={diff} />}
        footer={
          otherItems > 0 && (
            <Notice
              title={`It also changed ${countOf(otherItems, itemId ? 'other item' : 'item')}${itemId ? '' : ' in another project'}`}
              actions={itemId ? [showAll] : []}
            />
          )
        }
        empty={
          <EmptyState
            title="Nothing to compare"
            message="This change only added images, or things that need a newer Mortise."
          />
        }
      />
      <ChangeBar diff={diff} projectId={projectId} />
    </Screen>
  )
}
