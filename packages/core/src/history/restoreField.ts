import { fieldRule, memberText, setOf, type Member } from '../entities/entities'
import type { Edit } from '../log/edits'
import { isSpoiled } from '../log/item'
import { requireRow } from '../log/items'
import { sameValue, unreadable, UNREADABLE } from '../log/values'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'
import { nameItem } from './describe'
import type { FieldDiff, Side } from './diff'
import { bringBack } from './trash'

/** Whether a version is what the vault shows now, could be brought back, or neither. */
export type Standing = 'current' | 'restorable' | 'past'

export function standingOf(context: VaultContext, diff: FieldDiff, side: Side): Standing {
  if (fieldRule(diff.item.entity, diff.field)!.permanent) return 'past'
  const edits = wayBack(context, diff, side)
  if (!edits) return 'past'
  return edits.length > 0 ? 'restorable' : 'current'
}

/** Brings the item and its project back too, if they are deleted. */
export async function restoreField(
  context: VaultContext,
  diff: FieldDiff,
  side: Side,
): Promise<Receipt | null> {
  if (fieldRule(diff.item.entity, diff.field)!.permanent) return null
  const edits = wayBack(context, diff, side)
  if (!edits) throw unreadable()
  const { title } = nameItem(context, diff.item.id)
  return context.log.commit(`Restored the ${diff.label.toLowerCase()} of ${title}`, edits)
}

/** Null when that side has no readable value. */
function wayBack(context: VaultContext, diff: FieldDiff, side: Side): Edit[] | null {
  const { item, field, before, after } = diff
  const { values } = context.log
  const then = values.shownAt(item, field, side === 'before' ? before : [after])
  if (then === UNREADABLE) return null

  const row = requireRow(context.db, item.id)
  const heads = values.headsOf(row)
  const now = values.shown(item, field, heads[field])
  const isMember = setOf(field) !== null
  const same = isMember ? memberText(now) === memberText(then) : sameValue(now, then)
  if (same && !isSpoiled(row, heads)) return bringBack(context, item)

  const value = isMember ? (then ?? { ...(now as Member), present: false }) : then
  return [{ target: item, fields: [{ field, value }] }, ...bringBack(context, item)]
}
