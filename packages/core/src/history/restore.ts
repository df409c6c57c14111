import { itemsDamagedAfter } from '../db/held'
import { shownRows, type ShownRow } from '../db/items'
import { itemsChangedAfter } from '../db/versions'
import {
  entityRule,
  fieldRule,
  memberText,
  setOf,
  TOMBSTONE,
  type ItemRef,
  type Member,
} from '../entities/entities'
import type { JobOptions } from '../lib/job'
import type { Edit, FieldWrite } from '../log/edits'
import { sameStamps, stampsOf } from '../log/heads'
import { isSpoiled, refOf, titleOf, toItem } from '../log/item'
import { sameValue, UNREADABLE, type Values } from '../log/values'
import type { Receipt } from '../log/writer'
import { commitFresh, inSlices } from '../vault/bulk'
import type { VaultContext } from '../vault/context'
import { requireCaption } from './commits'
import { fieldLabel } from './describe'
import { headsAt, wasDeleted, type PastHeads } from './past'

export type RestoreStep = ItemRef & {
  title: string
  action: 'change' | 'delete' | 'bringBack'
  /** Labels of the fields that go back. */
  fields: string[]
}

export async function previewRestore(
  context: VaultContext,
  projectId: string,
  commitId: string,
  job: JobOptions = {},
): Promise<RestoreStep[]> {
  const plan = await planRestore(context, projectId, requireCaption(context, commitId).stamp, job)
  return inSlices(context, plan, { signal: job.signal }, (slice) =>
    slice.map(({ row, edit }) => ({
      ...refOf(row),
      title: titleOf(toItem(context.log.values, row, false)),
      action: edit.deleted === undefined ? 'change' : edit.deleted ? 'delete' : 'bringBack',
      fields: Array.from(new Set(edit.fields.map(({ field }) => fieldLabel(row.entity, field)))),
    })),
  )
}

export async function restoreProject(
  context: VaultContext,
  projectId: string,
  commitId: string,
  job: JobOptions = {},
): Promise<Receipt | null> {
  const { stamp, summary } = requireCaption(context, commitId)
  const { receipt } = await commitFresh(context, [projectId], job, async (planning) => ({
    summary: `Restored the project to “${summary}”`,
    edits: (await planRestore(context, projectId, stamp, planning)).map(({ edit }) => edit),
  }))
  return receipt
}

async function planRestore(
  context: VaultContext,
  projectId: string,
  stamp: string,
  job: JobOptions,
): Promise<{ row: ShownRow; edit: Edit }[]> {
  const { db, log } = context
  const past = await headsAt(context, projectId, stamp, job)
  const changed = new Set(
    itemsChangedAfter(db, projectId, stamp).concat(itemsDamagedAfter(db, projectId, stamp)),
  )
  const plan = await inSlices(context, Array.from(changed), job, (ids) =>
    shownRows(db, ids)
      .filter((row) => entityRule(row.entity)?.title !== undefined)
      .map((row) => ({ row, edit: wayBack(log.values, row, past.get(row.id), stamp) }))
      .filter(({ edit }) => edit.fields.length > 0 || edit.deleted !== undefined),
  )
  return plan.sort((a, b) => (a.row.place < b.row.place ? -1 : 1))
}

function wayBack(values: Values, row: ShownRow, past: PastHeads | undefined, stamp: string): Edit {
  const target = refOf(row)
  const isDeleted = row.deleted !== null
  if (!past || wasDeleted(values, past))
    return { target, fields: [], deleted: isDeleted ? undefined : true }
  const heads = values.headsOf(row)
  const spoiledSince = isSpoiled(row, heads) && row.damagedAt! > stamp
  const fields = Object.keys(heads).flatMap((field): FieldWrite | [] => {
    const rule = fieldRule(row.entity, field)
    if (!rule || rule.permanent || field === TOMBSTONE) return []
    const unknown = spoiledSince && field === entityRule(target.entity).substance
    if (!unknown && sameStamps(stampsOf(heads[field]), stampsOf(past.heads[field]))) return []
    const now = unknown ? UNREADABLE : values.shown(target, field, heads[field])
    const then = values.shown(target, field, past.heads[field])
    if (then === UNREADABLE) return []
    if (setOf(field) === null) return sameValue(now, then) ? [] : { field, value: then }
    return memberText(now) === memberText(then)
      ? []
      : { field, value: then ?? { ...(now as Member), present: false } }
  })
  return { target, fields, deleted: isDeleted ? false : undefined }
}
