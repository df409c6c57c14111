import type { Database } from '../ports/database'
import { rowInserter } from './insertRows'

export type ItemRow = {
  id: string
  entity: string
  project: string
  /** Sorts items as they were created, and those of one import as the file had them. */
  place: string
  /** The newest commit that touched it, and that writer's wall time. A project counts all it holds. */
  latest: string
  at: number
  edits: number
  /** The tombstone's stamp. */
  deleted: string | null
  /** JSON: the fields that need the user's attention. */
  flags: string | null
  /** A keyed hash of what should be unique in the project. */
  identity: string | null
  /** JSON: versions that were replaced before they arrived. */
  awaited: string | null
  /** JSON: each field's heads, in order, sealed. */
  heads: string
}

export type ShownRow = ItemRow & { damagedAt: string | null; twin: 0 | 1 }

export type Tally = { project: string; entity: string; live: number; twins: number }

const SHOWN = `SELECT i.*,
  (SELECT max(stamp) FROM damage WHERE item = i.id) AS damagedAt,
  EXISTS (SELECT 1 FROM items other WHERE other.identity = i.identity AND other.rowid <> i.rowid) AS twin`

const LIVE = `${SHOWN} FROM items i WHERE deleted IS NULL AND entity = ?`

const BY_ID = 'FROM json_each(?) wanted CROSS JOIN items i ON i.id = wanted.value'

export function itemRows(db: Database, ids: readonly string[]): (ItemRow & { rowid: number })[] {
  return db.all(`SELECT i.rowid, i.* ${BY_ID}`, [JSON.stringify(ids)])
}

export function shownRows(db: Database, ids: readonly string[]): ShownRow[] {
  return db.all(`${SHOWN} ${BY_ID}`, [JSON.stringify(ids)])
}

export function liveRows(db: Database, entity: string, project: string | null): ShownRow[] {
  return project === null
    ? db.all(LIVE, [entity])
    : liveRowsFrom(db, { entity, project, place: '' }, -1)
}

export function liveRowsFrom(
  db: Database,
  { entity, project, place }: Pick<ItemRow, 'entity' | 'project' | 'place'>,
  limit: number,
): ShownRow[] {
  return db.all(`${LIVE} AND project = ? AND place >= ? ORDER BY place LIMIT ?`, [
    entity,
    project,
    place,
    limit,
  ])
}

export function liveIds(db: Database, entity: string): string[] {
  return db
    .all<{ id: string }>('SELECT id FROM items WHERE deleted IS NULL AND entity = ?', [entity])
    .map((row) => row.id)
}

export type IdCursor = readonly [project: string, place: string, rowid: number]

export function liveIdPage(
  db: Database,
  entity: string,
  limit: number,
  after: IdCursor = ['', '', 0],
): { ids: string[]; next: IdCursor | null } {
  const rows = db.all<Pick<ItemRow, 'id' | 'project' | 'place'> & { rowid: number }>(
    `SELECT rowid, id, project, place FROM items WHERE deleted IS NULL AND entity = ?
     AND (project, place, rowid) > (?, ?, ?) ORDER BY project, place, rowid LIMIT ?`,
    [entity, ...after, limit],
  )
  const last = rows[limit - 1]
  return {
    ids: rows.map(({ id }) => id),
    next: last ? [last.project, last.place, last.rowid] : null,
  }
}

export function deletedRows(
  db: Database,
  below: readonly [stamp: string, id: string],
  limit: number,
): ShownRow[] {
  return db.all(
    `${SHOWN} FROM items i WHERE deleted IS NOT NULL AND (deleted, id) < (?, ?) ORDER BY deleted DESC, id DESC LIMIT ?`,
    [...below, limit],
  )
}

export function troubledRows(db: Database): ShownRow[] {
  return db.all(
    `${SHOWN} FROM items i WHERE id IN (
       SELECT id FROM items INDEXED BY items_flagged WHERE flags IS NOT NULL UNION SELECT item FROM damage
     )`,
  )
}

export function tallies(db: Database): Tally[] {
  return db.all('SELECT * FROM tallies')
}

const upsert = rowInserter(
  12,
  (values) => `INSERT INTO items VALUES ${values} ON CONFLICT (id) DO UPDATE SET
    place = excluded.place, latest = excluded.latest, at = excluded.at, edits = excluded.edits,
    deleted = excluded.deleted, flags = excluded.flags, identity = excluded.identity,
    awaited = excluded.awaited, heads = excluded.heads`,
)

export function saveItems(db: Database, rows: readonly ItemRow[]): void {
  upsert(
    db,
    rows.map((row) => [
      row.id,
      row.entity,
      row.project,
      row.place,
      row.latest,
      row.at,
      row.edits,
      row.deleted,
      row.flags,
      row.identity,
      row.awaited,
      row.heads,
    ]),
  )
}

/** For the usual edit, which changes no indexed column and so need not rewrite any index. */
export function saveHeads(db: Database, rows: readonly (ItemRow & { rowid: number })[]): void {
  db.runEach(
    'UPDATE items SET latest = ?, at = ?, edits = ?, awaited = ?, heads = ? WHERE rowid = ?',
    rows.map((row) => [row.latest, row.at, row.edits, row.awaited, row.heads, row.rowid]),
  )
}

export function idsWithIdentity(db: Database, identity: string): string[] {
  return db
    .all<{ id: string }>('SELECT id FROM items WHERE identity = ?', [identity])
    .map((row) => row.id)
}
