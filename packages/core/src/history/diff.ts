import { fieldRule, type ItemRef } from '../entities/entities'
import { versionsIn } from '../log/heads'
import type { Stamp } from '../log/stamp'
import type { VaultContext } from '../vault/context'
import { requireCommit } from './commits'
import {
  actionOf,
  currentTitles,
  namedChanges,
  valueText,
  visibleFields,
  type ItemAction,
} from './describe'

/** Names a field's change without holding either value, so nothing is decrypted until it is drawn or revealed. */
export type FieldDiff = {
  item: ItemRef
  field: string
  label: string
  masked: boolean
  image?: true
  /** Text to show as a line diff. */
  lines: boolean
  before: Stamp[]
  after: Stamp
}

export type ItemDiff = ItemRef & { title: string; action: ItemAction; fields: FieldDiff[] }

export type CommitDiff = {
  commitId: string
  at: number
  deviceName: string
  summary: string
  items: ItemDiff[]
  /** How many more items it changed, outside the project or item that was asked for. */
  otherItems: number
}

export type Side = 'before' | 'after'

/** Empty where there was no value, and null where it is unreadable. */
export type FieldTexts = Record<Side, string | null>

export function commitDiff(
  context: VaultContext,
  commitId: string,
  within: { projectId?: string; itemId?: string },
): CommitDiff {
  const { body, stamp } = requireCommit(context, commitId)
  const changes = namedChanges(body.items, within)
  const items = changes.map((change): ItemDiff => {
    const item = { entity: change.entity, id: change.id, projectId: change.projectId }
    const versions = versionsIn(stamp, change.fields)
    const fields = visibleFields(change).map((field): FieldDiff => {
      const { label, masked = false, image, lines = false } = fieldRule(item.entity, field)!
      const version = versions.findLast((each) => each.field === field)!
      return {
        item,
        field,
        label,
        masked,
        image,
        lines,
        before: version.before,
        after: version.stamp,
      }
    })
    return {
      ...item,
      // An import can hold 10,000 items, and only a screenful is drawn.
      get title() {
        return currentTitles(context, [item.id]).get(item.id)!
      },
      action: actionOf(context, stamp, change),
      fields,
    }
  })
  const otherItems = namedChanges(body.items, {}).length - items.length
  return {
    commitId,
    at: body.at,
    deviceName: body.deviceName,
    summary: body.summary,
    items,
    otherItems,
  }
}

export function fieldTexts(
  { log }: VaultContext,
  { item, field, before, after }: FieldDiff,
): FieldTexts {
  const textAt = (stamps: readonly Stamp[]): string | null =>
    valueText(item.entity, field, log.values.shownAt(item, field, stamps))
  const isNew = before.length === 0 && fieldRule(item.entity, field)?.required
  return { before: isNew ? '' : textAt(before), after: textAt([after]) }
}
