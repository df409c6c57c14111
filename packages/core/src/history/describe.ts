import { shownRows } from '../db/items'
import { entityRule, fieldRule, TOMBSTONE, type ItemRef } from '../entities/entities'
import type { ItemChange } from '../log/commit'
import { refOf, titleOf, toItem } from '../log/item'
import { requireRow } from '../log/items'
import { UNREADABLE } from '../log/values'
import type { VaultContext } from '../vault/context'

export type KnownChange = ItemChange & ItemRef

/** What a commit did to items that the user knows by name. */
export function namedChanges(
  items: readonly ItemChange[],
  within: { projectId?: string; itemId?: string },
): KnownChange[] {
  return items.filter(
    (change): change is KnownChange =>
      entityRule(change.entity)?.title !== undefined &&
      change.projectId === (within.projectId ?? change.projectId) &&
      change.id === (within.itemId ?? change.id),
  )
}

/** Without repeats, bookkeeping or the fields of a newer version. */
export function visibleFields(change: ItemChange): string[] {
  const fields = new Set(change.fields.map(([field]) => field))
  return Array.from(fields).filter((field) => {
    const rule = fieldRule(change.entity, field)
    return rule !== undefined && !rule.hidden
  })
}

export function fieldLabel(entity: string, field: string): string {
  return fieldRule(entity, field)?.label ?? ''
}

/** A value in words: empty for none, null for an unreadable one. */
export function valueText(entity: string, field: string, value: unknown): string | null {
  if (value === UNREADABLE) return null
  return fieldRule(entity, field)?.describe?.(value) ?? (typeof value === 'string' ? value : '')
}

export function currentTitles(
  { db, log }: VaultContext,
  ids: readonly string[],
): Map<string, string> {
  const rows = shownRows(db, Array.from(new Set(ids)))
  return new Map(rows.map((row) => [row.id, titleOf(toItem(log.values, row, false))]))
}

export type NamedItem = ItemRef & { title: string; projectName: string }

export function nameItem({ db, log }: VaultContext, id: string): NamedItem {
  const row = requireRow(db, id)
  return {
    ...refOf(row),
    title: titleOf(toItem(log.values, row, false)),
    projectName: titleOf(log.items.get('project', row.project)),
  }
}

export type ItemAction = 'created' | 'changed' | 'deleted' | 'restored'

export function actionOf({ log }: VaultContext, stamp: string, change: ItemChange): ItemAction {
  if (change.created) return 'created'
  const tombstone = change.fields.find(([field]) => field === TOMBSTONE)
  if (!tombstone) return 'changed'
  return log.values.open(change, TOMBSTONE, [stamp, tombstone[1]]) === null ? 'restored' : 'deleted'
}
