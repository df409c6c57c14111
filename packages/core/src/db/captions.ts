import type { Database } from '../ports/database'

export function insertCaption(db: Database, commitId: string, sealed: string): void {
  db.run('INSERT INTO captions VALUES (?, ?)', [commitId, sealed])
}

/** In the order asked for. A commit's own data is read only where it has no caption. */
export function captionsOrCommits(
  db: Database,
  ids: readonly string[],
): { id: string; caption: string | null; data: string | null }[] {
  return db.all(
    `SELECT c.id, captions.sealed AS caption, iif(captions.id IS NULL, c.data, NULL) AS data
     FROM json_each(?) wanted CROSS JOIN commits c ON c.id = wanted.value
     LEFT JOIN captions ON captions.id = c.id`,
    [JSON.stringify(ids)],
  )
}
