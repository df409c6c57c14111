import type { TrashCursor } from '@mortise/core/history/trash'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { CardList } from '../../components/CardList'
import { Screen } from '../../components/Screen'
import { EmptyState } from '../../components/states'
import { useNow } from '../../hooks/useNow'
import { usePages } from '../../hooks/usePages'
import { dayTitle } from '../../lib/wording'
import { DeletedRow } from './DeletedRow'

export function RecentlyDeletedScreen(): ReactNode {
  const { items, complete, loadMore } = usePages(
    (vault, cursor?: TrashCursor) => vault.trash.list(cursor),
    [],
  )
  const now = useNow()
  return (
    <Screen title="Recently Deleted" subtitle="Nothing here expires">
      <CardList
        items={items}
        keyOf={(item) => item.id}
        sectionOf={(item) => dayTitle(item.deletedAt, now)}
        renderRow={(item) => <DeletedRow item={item} />}
        onEndReached={loadMore}
        footer={!complete && <Button kind="plain" label="Show earlier ones" onPress={loadMore} />}
        empty={
          <EmptyState
            icon={Trash}
            title="Nothing deleted"
            message="Projects and items that you delete wait here, and can be restored at any time."
          />
        }
      />
    </Screen>
  )
}
