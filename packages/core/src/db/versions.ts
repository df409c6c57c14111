import type { Database } from '../ports/database'
import { rowInserter } from './insertRows'

/** What one commit did to one item. `fields` is JSON, with the values still sealed. */
export type VersionRow = { stamp: string; item: string; entity: string; fields: string }

const insert = rowInserter(5, (values) => `INSERT INTO versions VALUES ${values}`)

export function insertVersions(
  db: Database,
  rows: readonly [project: string, stamp: string, item: string, entity: string, fields: string][],
): void {
  insert(db, rows)
}

export function replaceVersion(
  db: Database,
  project: string,
  { stamp, item, fields }: Omit<VersionRow, 'entity'>,
): void {
  db.run('UPDATE versions SET fields = ? WHERE project = ? AND stamp = ? AND item = ?', [
    fields,
    project,
    stamp,
    item,
  ])
}

export function versionFields(
  db: Database,
  project: string,
  stamp: string,
  item: string,
): string | null {
  return (
    db.all<{ fields: string }>(
      'SELECT fields FROM versions WHERE project = ? AND stamp = ? AND item = ?',
      [project, stamp, item],
    )[0]?.fields ?? null
  )
}

/** A page of the project's versions up to `stamp`, oldest first. */
export function versionsThrough(
  db: Database,
  project: string,
  stamp: string,
  page: { after: VersionRow | undefined; limit: number },
): VersionRow[] {
  return db.all(
    `SELECT stamp, item, entity, fields FROM versions
     WHERE project = ? AND (stamp, item) > (?, ?) AND stamp <= ? ORDER BY stamp, item LIMIT ?`,
    [project, page.after?.stamp ?? '', page.after?.item ?? '', stamp, page.limit],
  )
}

/** In the order asked for. */
export function versionsOf(
  db: Database,
  project: string,
  wanted: readonly (readonly [stamp: string, item: string])[],
): VersionRow[] {
  return db.all(
    `SELECT stamp, item, entity, fields FROM json_each(?) wanted CROSS JOIN versions
     ON project = ? AND stamp = wanted.value ->> 0 AND item = wanted.value ->> 1`,
    [JSON.stringify(wanted), project],
  )
}

export function projectStamps(
  db: Database,
  project: string,
  below: string,
  limit: number,
): string[] {
  return db
    .all<{ stamp: string }>(
      'SELECT DISTINCT stamp FROM versions WHERE project = ? AND stamp < ? ORDER BY stamp DESC LIMIT ?',
      [project, below, limit],
    )
    .map((row) => row.stamp)
}

/**
 * An item's versions, newest first. Each is a head or is replaced by a later one, so following
 * `replaces` finds them all, and saves an index that every incoming edit would have to write.
 * `fields` is null for a version that hasn't arrived.
 */
export function walkVersions(
  db: Database,
  target: { projectId: string; id: string },
  from: readonly string[],
  limit: number,
): { stamp: string; fields: string | null }[] {
  return db.all(
    `WITH RECURSIVE walk (stamp) AS (
       SELECT value FROM json_each(?)
       UNION
       SELECT substr(replaced.value, 1, length(walk.stamp)) FROM walk
         CROSS JOIN versions v ON v.project = ? AND v.stamp = walk.stamp AND v.item = ?
         CROSS JOIN json_each(v.fields) change CROSS JOIN json_each(change.value, '$[2]') replaced
       ORDER BY 1 DESC LIMIT ?
     )
     SELECT walk.stamp, v.fields FROM walk
     LEFT JOIN versions v ON v.project = ? AND v.stamp = walk.stamp AND v.item = ?`,
    [JSON.stringify(from), target.projectId, target.id, limit, target.projectId, target.id],
  )
}

export function itemsChangedAfter(db: Database, project: string, stamp: string): string[] {
  return db
    .all<{ item: string }>('SELECT DISTINCT item FROM versions WHERE project = ? AND stamp > ?', [
      project,
      stamp,
    ])
    .map((row) => row.item)
}
