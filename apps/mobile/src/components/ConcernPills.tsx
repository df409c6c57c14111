import { concernsOf, type Concern } from '@mortise/core/history/attention'
import type { Item } from '@mortise/core/log/item'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { Pill, Pills } from './Pill'

export const CONCERN_LABELS: Record<Concern, string> = {
  conflict: 'Changed on two devices',
  duplicate: 'Same name twice',
  editedAfterDelete: 'Edited after it was deleted',
  unreadable: 'Unreadable',
}

/** What the user has to settle about an item, for its row in any list. */
export function ConcernPills({ item }: { item: Omit<Item, 'values'> }): ReactNode {
  const concerns = concernsOf(item)
  if (concerns.length === 0) return null
  return (
    <Pills>
      {concerns.map((concern) => (
        <Pill
          key={concern}
          icon={TriangleAlert}
          label={CONCERN_LABELS[concern]}
          tone={concern === 'unreadable' ? 'danger' : 'warning'}
        />
      ))}
    </Pills>
  )
}
