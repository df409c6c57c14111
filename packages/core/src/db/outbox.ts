import type { Database } from '../ports/database'
import type { StoredCommit } from './commits'
import { readMeta } from './meta'

/**
 * A row stays until a pull has returned its commit. Their count is in `meta`, whose page each save
 * writes anyway.
 */
export const OUTBOX_TABLES = `
  CREATE TABLE outbox (seq INTEGER PRIMARY KEY);
  INSERT INTO meta VALUES ('outbox', 0);
  CREATE TRIGGER outbox_grew AFTER INSERT ON outbox
  BEGIN UPDATE meta SET value = value + 1 WHERE name = 'outbox'; END;
  CREATE TRIGGER outbox_shrank AFTER DELETE ON outbox
  BEGIN UPDATE meta SET value = value - 1 WHERE name = 'outbox'; END
`

const QUEUED =
  'FROM outbox CROSS JOIN commits USING (seq) WHERE outbox.seq > ? ORDER BY outbox.seq LIMIT ?'

export function enqueueCommit(db: Database, id: string): void {
  db.run('INSERT OR IGNORE INTO outbox SELECT seq FROM commits WHERE id = ?', [id])
}

/** But for those that won't open: a store keeps the first write, which would shut out a good copy. */
export function enqueueEverything(db: Database): void {
  db.run(`INSERT OR IGNORE INTO outbox SELECT seq FROM commits
    WHERE id NOT IN (SELECT id FROM held WHERE reason IN ('damaged', 'otherKey'))`)
}

export function outboxSize(db: Database): number {
  return readMeta<number>(db, 'outbox')!
}

/** Oldest first. A commit longer than the limit goes alone. */
export function queuedAfter(
  db: Database,
  seq: number,
  limit: { count: number; length: number },
): StoredCommit[] {
  const sizes = db.all<{ size: number }>(`SELECT octet_length(data) AS size ${QUEUED}`, [
    seq,
    limit.count,
  ])
  if (sizes.length === 0) return []
  let total = 0
  const fitting = sizes.filter(({ size }) => (total += size) <= limit.length).length
  return db.all(`SELECT seq, id, data ${QUEUED}`, [seq, Math.max(1, fitting)])
}

export function isAnyQueuedThrough(db: Database, seq: number): boolean {
  return db.all('SELECT 1 FROM outbox WHERE seq <= ? LIMIT 1', [seq]).length > 0
}

export function dequeueCommits(db: Database, ids: readonly string[]): void {
  if (ids.length === 0 || outboxSize(db) === 0) return
  db.run(
    `DELETE FROM outbox WHERE seq IN
     (SELECT c.seq FROM json_each(?) pulled CROSS JOIN commits c ON c.id = pulled.value)`,
    [JSON.stringify(ids)],
  )
}
