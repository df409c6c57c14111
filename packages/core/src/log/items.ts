import type { VaultKey } from '../crypto/vaultKey'
import {
  idsWithIdentity,
  liveIdPage,
  liveIds,
  liveRows,
  shownRows,
  tallies,
  type IdCursor,
  type ShownRow,
} from '../db/items'
import { type Entity, type FieldValues } from '../entities/entities'
import { MortiseError } from '../lib/errors'
import { checkpoint, type JobOptions } from '../lib/job'
import type { Clock } from '../ports/clock'
import type { Database } from '../ports/database'
import type { Base } from './edits'
import { identityOf } from './identity'
import { toItem, type FullItem, type Item } from './item'
import { createLists } from './lists'
import { unreadable, type Values } from './values'

/** Lists hold what isn't deleted, in the order it was created. Items of a deleted project aren't marked. */
export type Items = {
  /** A null project lists across the vault. An unchanged item is the same object as last time. */
  list<E extends Entity>(entity: E, projectId: string | null): Item<E>[]
  /** The same for work that may wait: what was never listed is decrypted in slices. */
  listInSlices<E extends Entity>(entity: E, projectId: string, job: JobOptions): Promise<Item<E>[]>
  /** As much of a project's list as there is without a wait. */
  listStart<E extends Entity>(entity: E, projectId: string): { items: Item<E>[]; complete: boolean }
  /** Across the vault and with nothing decrypted, for work that goes in slices. */
  ids(entity: Entity): string[]
  /** The same in pages, for an entity that may have too many to list at once. */
  idPage(entity: Entity, limit: number, after?: IdCursor): ReturnType<typeof liveIdPage>
  /** Deleted ones too; unknown ids are left out. */
  many<E extends Entity>(entity: E, ids: readonly string[]): Item<E>[]
  manyFull<E extends Entity>(entity: E, ids: readonly string[]): FullItem<E>[]
  get<E extends Entity>(entity: E, id: string): Item<E>
  /** Every value, with the base that an editor saves against. Throws `unreadable`. */
  open<E extends Entity>(entity: E, id: string): FullItem<E> & { base: Base }
  /** The project's items that have these identity fields, such as a secret's environment and name. */
  named<E extends Entity>(entity: E, projectId: string, identity: Partial<FieldValues<E>>): string[]
  counts(): Map<string, Partial<Record<Entity, number>>>
}

export function requireRow(db: Database, id: string): ShownRow {
  const [row] = shownRows(db, [id])
  if (!row) throw new MortiseError('notFound', 'This item is not in the vault.')
  return row
}

export function createItems(db: Database, key: VaultKey, values: Values, clock: Clock): Items {
  const decrypted = new Map<string, { state: string; item: unknown }>()

  function listed<E extends Entity>(row: ShownRow): Item<E> {
    // Any change to an item's fields raises its count of edits.
    const state = `${row.edits} ${row.at} ${row.deleted} ${row.flags} ${row.twin} ${row.damagedAt}`
    const known = decrypted.get(row.id)
    if (known?.state === state) return known.item as Item<E>
    const item = toItem<E>(values, row, false)
    if (!item.unreadable) decrypted.set(row.id, { state, item })
    return item
  }

  function full<E extends Entity>(row: ShownRow): FullItem<E> {
    const { unreadable, values: known } = listed(row)
    return toItem(values, row, true, unreadable ? undefined : known)
  }

  const lists = createLists(db, listed)
  key.onRelease(() => {
    decrypted.clear()
    lists.clear()
  })

  const rowsOf = (entity: Entity, ids: readonly string[]): ShownRow[] =>
    shownRows(db, ids).filter((row) => row.entity === entity)

  return {
    list: <E extends Entity>(entity: E, projectId: string | null) =>
      projectId === null
        ? liveRows(db, entity, null).map((row) => listed<E>(row))
        : (lists.all(entity, projectId) as Item<E>[]),
    async listInSlices<E extends Entity>(entity: E, projectId: string, job: JobOptions) {
      while (lists.readAhead(entity, projectId)) {
        await clock.breathe()
        checkpoint({ signal: job.signal }, 0)
      }
      return lists.all(entity, projectId) as Item<E>[]
    },
    listStart: lists.start as Items['listStart'],
    ids: (entity) => liveIds(db, entity),
    idPage: (entity, limit, after) => liveIdPage(db, entity, limit, after),
    many: (entity, ids) => rowsOf(entity, ids).map((row) => listed(row)),
    manyFull: (entity, ids) => rowsOf(entity, ids).map((row) => full(row)),
    get: (_entity, id) => listed(requireRow(db, id)),

    open<E extends Entity>(_entity: E, id: string) {
      const row = requireRow(db, id)
      const item = toItem<E>(values, row, true)
      if (item.unreadable) throw unreadable()
      const fields = Object.entries(values.headsOf(row))
      return {
        ...item,
        base: Object.fromEntries(
          fields.map(([field, heads]) => [field, values.lookedAt(item, field, heads)]),
        ),
      }
    },

    named(entity, projectId, identity) {
      const wanted: Record<string, unknown> = identity
      const hash = identityOf(key, { entity, projectId }, (field) => wanted[field])
      return hash === null ? [] : idsWithIdentity(db, hash)
    },

    counts() {
      const counts = new Map<string, Partial<Record<Entity, number>>>()
      for (const { project, entity, live } of tallies(db))
        counts.set(project, { ...counts.get(project), [entity]: live })
      return counts
    },
  }
}
