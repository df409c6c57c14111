import type { VaultKey } from '../crypto/vaultKey'
import { idsWithIdentity, liveIds, liveRows, shownRows, tallies, type ShownRow } from '../db/items'
import { entityRule, type Entity, type FieldValues } from '../entities/entities'
import { MortiseError } from '../lib/errors'
import type { Database } from '../ports/database'
import { blindIdentity } from './apply'
import type { Base } from './edits'
import type { Heads } from './heads'
import { toItem, type FullItem, type Item } from './item'
import { unreadable, type Values } from './values'

/** Lists hold what isn't deleted, in the order it was created. Items of a deleted project aren't marked. */
export type Items = {
  /** A null project lists across the vault. An unchanged item is the same object as last time. */
  list<E extends Entity>(entity: E, projectId: string | null): Item<E>[]
  listFull<E extends Entity>(entity: E, projectId: string): FullItem<E>[]
  /** Across the vault and with nothing decrypted, for work that goes in slices. */
  ids(entity: Entity): string[]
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

export function createItems(db: Database, key: VaultKey, values: Values): Items {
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

  const rowsOf = (entity: Entity, ids: readonly string[]): ShownRow[] =>
    shownRows(db, ids).filter((row) => row.entity === entity)

  return {
    list: (entity, projectId) => liveRows(db, entity, projectId).map((row) => listed(row)),
    listFull: (entity, projectId) =>
      liveRows(db, entity, projectId).map((row) => toItem(values, row, true)),
    ids: (entity) => liveIds(db, entity),
    many: (entity, ids) => rowsOf(entity, ids).map((row) => listed(row)),
    manyFull: (entity, ids) => rowsOf(entity, ids).map((row) => toItem(values, row, true)),
    get: (_entity, id) => listed(requireRow(db, id)),

    open<E extends Entity>(_entity: E, id: string) {
      const row = requireRow(db, id)
      const item = toItem<E>(values, row, true)
      if (item.unreadable) throw unreadable()
      const fields = Object.entries(JSON.parse(row.heads) as Heads)
      return {
        ...item,
        base: Object.fromEntries(
          fields.map(([field, heads]) => [field, values.lookedAt(item, field, heads)]),
        ),
      }
    },

    named(entity, projectId, identity) {
      const wanted = (entityRule(entity).identity ?? []).map(
        (field) => (identity as Record<string, unknown>)[field],
      )
      return idsWithIdentity(db, blindIdentity(key, { entity, projectId }, wanted))
    },

    counts() {
      const counts = new Map<string, Partial<Record<Entity, number>>>()
      for (const { project, entity, live } of tallies(db))
        counts.set(project, { ...counts.get(project), [entity]: live })
      return counts
    },
  }
}
