import { commitUuid } from '../crypto/ids'
import type { VaultKey } from '../crypto/vaultKey'
import { insertCommit } from '../db/commits'
import { itemRows, type ItemRow } from '../db/items'
import { enqueueCommit } from '../db/outbox'
import { fieldRule, setOf, TOMBSTONE, type Member, type Tombstone } from '../entities/entities'
import { MortiseError } from '../lib/errors'
import { checkpoint, type JobOptions } from '../lib/job'
import { startTurn } from '../lib/turn'
import type { Clock } from '../ports/clock'
import type { Crypto } from '../ports/crypto'
import type { Database } from '../ports/database'
import { MAX_COMMIT_LENGTH } from '../ports/syncStore'
import { applyCommits } from './apply'
import { FORMAT, sealCommit, valuePlace, type FieldChange, type ItemChange } from './commit'
import type { Edit } from './edits'
import { readFrontier, writeFrontier } from './frontier'
import { sameStamps, stampsOf } from './heads'
import { identityOf } from './identity'
import { nextClock, stampOf, type Stamp } from './stamp'
import type { Target, Values } from './values'

/** What a save returns, for the Undo banner. */
export type Receipt = { commitId: string; stamp: Stamp; summary: string }

/** Null when the edits change nothing. */
export type Writer = (
  summary: string,
  edits: readonly Edit[],
  job?: JobOptions,
) => Promise<Receipt | null>

type Parts = {
  db: Database
  key: VaultKey
  values: Values
  crypto: Crypto
  clock: Clock
  device: { id: string; name: string }
  announce(items: Target[]): void
}

type SealedWrite = { field: string; sealed: string; replaces?: Stamp[] }
type SealedEdit = Omit<Edit, 'fields'> & { fields: SealedWrite[] }

/** The one function that writes commits, for every entity and action. */
export function createWriter(parts: Parts): Writer {
  const { db, key, values, clock, device } = parts

  function sealValue(target: Target, field: string, value: unknown): SealedWrite {
    const name = storedFieldName(key, target, field, value)
    return { field: name, sealed: key.sealText(valuePlace(target, name), JSON.stringify(value)) }
  }

  function toChange(
    edit: SealedEdit,
    row: ItemRow | undefined,
    all: readonly SealedEdit[],
  ): ItemChange {
    const { entity, id, projectId } = edit.target
    if (!row && !edit.created) throw new MortiseError('notFound', 'This item is not in the vault.')
    const heads = row ? values.headsOf(row) : {}
    const writes = edit.fields.slice()
    if (edit.deleted !== undefined) {
      const tombstone: Tombstone = edit.deleted
        ? { saw: (row?.edits ?? 0) + editsWithin(edit, all) }
        : null
      writes.push(sealValue(edit.target, TOMBSTONE, tombstone))
    }
    // Sorted, since a field's repeats must be next to each other.
    writes.sort((a, b) => (a.field === b.field ? 0 : a.field < b.field ? -1 : 1))
    const fields = writes.map(({ field, sealed, ...write }): FieldChange => {
      const seen = write.replaces ?? values.lookedAt(edit.target, field, heads[field])
      const before = stampsOf(heads[field])
      const replaces = setOf(field) === null ? seen : before.filter((head) => seen.includes(head))
      return sameStamps(before, replaces)
        ? [field, sealed, replaces]
        : [field, sealed, replaces, before]
    })
    return { entity, id, projectId, created: edit.created, fields }
  }

  function write(
    summary: string,
    edits: readonly SealedEdit[],
    identities: ReadonlyMap<string, string | null>,
  ): { receipt: Receipt; touched: Target[] } {
    const touches = edits.map((edit) => edit.target.id)
    const rows = new Map(itemRows(db, touches).map((row) => [row.id, row]))
    const items = edits.map((edit) => toChange(edit, rows.get(edit.target.id), edits))
    const frontier = readFrontier(db)
    const at = Math.floor(clock.now())
    const time = nextClock(frontier.clock, at)
    const id = commitUuid(parts.crypto, time)
    const header = {
      format: FORMAT,
      keyId: key.id,
      id,
      parents: frontier.tips,
      device: device.id,
      clock: time,
      touches,
    }
    const body = { summary, deviceName: device.name, at, items }
    const sealed = sealCommit(key, header, body)
    if (sealed.data.length > MAX_COMMIT_LENGTH) {
      throw new MortiseError(
        'tooLarge',
        'This is too much to save as one change. Split it into smaller parts.',
      )
    }
    insertCommit(db, sealed)
    enqueueCommit(db, id)
    writeFrontier(db, { ...frontier, clock: time, tips: [id] })
    const stamp = stampOf(header)
    return {
      receipt: { commitId: id, stamp, summary },
      touched: applyCommits(parts, [{ header, body, stamp }], identities),
    }
  }

  return async (summary, edits, job = {}) => {
    const byItem = new Map<string, SealedEdit>()
    const identities = new Map<string, string | null>()
    const turn = startTurn(clock)
    for (const [index, { target, fields, created, deleted }] of edits.entries()) {
      if (turn.isOver()) {
        await turn.next()
        checkpoint(job, index / edits.length)
      }
      if (fields.length === 0 && deleted === undefined) continue
      if (byItem.has(target.id)) identities.delete(target.id)
      else if (created) identities.set(target.id, firstIdentity(key, target, fields))
      const edit = byItem.get(target.id) ?? { target, fields: [] }
      byItem.set(target.id, edit)
      edit.created ??= created
      edit.deleted = deleted ?? edit.deleted
      for (const { field, value, replaces } of fields)
        edit.fields.push({ ...sealValue(target, field, value), replaces })
    }
    if (byItem.size === 0) return null
    const { receipt, touched } = db.transaction(() =>
      write(summary, Array.from(byItem.values()), identities),
    )
    parts.announce(touched)
    return receipt
  }
}

function firstIdentity(key: VaultKey, target: Target, writes: Edit['fields']): string | null {
  return identityOf(key, target, (field) => {
    const write = writes.findLast((each) => each.field === field)
    return write ? write.value : fieldRule(target.entity, field)!.initial
  })
}

/** A set's member is stored under a keyed hash of its text, since field names are in the clear on the device. */
export function storedFieldName(
  key: VaultKey,
  target: Target,
  field: string,
  value: unknown,
): string {
  const set = setOf(field)
  return set === null
    ? field
    : `${set}:${key.blind(JSON.stringify([target.id, set, (value as Member).text]))}`
}

/** The edits that the deleting commit itself adds to the item's count. */
function editsWithin(deleted: SealedEdit, all: readonly SealedEdit[]): number {
  const own = deleted.fields.length > 0 ? 1 : 0
  if (deleted.target.entity !== 'project') return own
  return (
    own +
    all.filter((edit) => edit !== deleted && edit.target.projectId === deleted.target.id).length
  )
}
