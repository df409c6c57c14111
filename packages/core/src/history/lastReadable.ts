import { entityRule, type ItemRef } from '../entities/entities'
import type { VaultContext } from '../vault/context'
import { commitDiff, type FieldDiff } from './diff'
import { itemEntries } from './pages'
import { standingOf } from './restoreField'

export type ReadableVersion = { field: FieldDiff; at: number; deviceName: string }

/** The newest version that can be restored of the field that the item exists for. */
export function lastReadable(context: VaultContext, item: ItemRef): ReadableVersion | null {
  const { substance } = entityRule(item.entity)
  for (const { commitId, at, deviceName } of itemEntries(context, item.id)) {
    const [change] = commitDiff(context, commitId, { itemId: item.id }).items
    const field = change?.fields.find((each) => each.field === substance)
    if (field && standingOf(context, field, 'after') === 'restorable')
      return { field, at, deviceName }
  }
  return null
}
