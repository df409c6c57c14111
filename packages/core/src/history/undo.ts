import { itemRows, type ItemRow } from '../db/items'
import { fieldRule, setOf, TOMBSTONE, type Member } from '../entities/entities'
import type { Edit, FieldWrite } from '../log/edits'
import { stampsOf, versionsIn, type Heads, type Version } from '../log/heads'
import type { Stamp } from '../log/stamp'
import { isChosen, sameValue, UNREADABLE, type Target, type Values } from '../log/values'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'
import { requireCommit } from './commits'
import { namedChanges, type KnownChange } from './describe'

/** Takes back what is still showing of a commit. Null when later edits have replaced all of it. */
export async function undoCommit(context: VaultContext, commitId: string): Promise<Receipt | null> {
  const { body, stamp } = requireCommit(context, commitId)
  const changes = namedChanges(body.items, {})
  const rows = new Map(
    itemRows(
      context.db,
      changes.map((change) => change.id),
    ).map((row) => [row.id, row]),
  )
  const edits = changes.flatMap((change) => {
    const row = rows.get(change.id)
    return row ? undoItem(context.log.values, stamp, change, row) : []
  })
  return context.log.commit(`Undo: ${body.summary}`, edits)
}

function undoItem(values: Values, stamp: Stamp, change: KnownChange, row: ItemRow): Edit {
  const heads = values.headsOf(row)
  const edit: Edit = { target: change, fields: [] }
  if (change.created) return { ...edit, deleted: heads[TOMBSTONE] ? undefined : true }

  const versions = versionsIn(stamp, change.fields)
  for (const field of new Set(versions.map((version) => version.field))) {
    const written = versions.filter((version) => version.field === field)
    const last = written.at(-1)!
    const rule = fieldRule(change.entity, field)
    if (!rule || rule.permanent || !isShowing(values, change, last, heads)) continue
    const before = values.shownAt(change, field, last.before)
    if (before === UNREADABLE) continue
    if (field !== TOMBSTONE) edit.fields.push(...takeBack(values, change, written, before))
    else if (before === null || row.deleted === null) edit.deleted = before !== null
    // "Keep deleted" only acknowledged an edit. The earlier tombstone doesn't, so the user is asked again.
    else if (versions.length === 1) edit.fields.push({ field, value: before })
  }
  return edit
}

/** Merged text shows all its heads. Other fields show one. */
function isShowing(
  values: Values,
  target: Target,
  { field, stamp }: Version,
  heads: Heads,
): boolean {
  if (!stampsOf(heads[field]).includes(stamp)) return false
  return (
    fieldRule(target.entity, field)?.lines ||
    values.winner(target, field, heads[field]!)[0] === stamp
  )
}

function takeBack(
  values: Values,
  target: Target,
  written: readonly Version[],
  before: unknown,
): FieldWrite[] {
  const last = written.at(-1)!
  const { field } = last
  const replaces = written.map((version) => version.stamp)
  if (setOf(field) !== null && before === null) {
    const added = values.open(target, field, [last.stamp, last.sealed])
    return added === UNREADABLE
      ? []
      : [{ field, value: { ...(added as Member), present: false }, replaces }]
  }
  // A pick also replaced the values that lost. They come back as losing heads, so the choice is offered again.
  const lost = isChosen(target.entity, field)
    ? last.before.slice(0, -1).filter((stamp) => last.replaces.includes(stamp))
    : []
  const rivals = lost
    .map((stamp) => values.shownAt(target, field, [stamp]))
    .filter((value) => value !== UNREADABLE && !sameValue(value, before))
  return [...rivals, before].map((value) => ({ field, value, replaces }))
}
