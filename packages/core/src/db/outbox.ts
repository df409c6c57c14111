import type { Database } from '../ports/database'

export const OUTBOX_TABLES = `CREATE TABLE outbox (seq INTEGER PRIMARY KEY, pushed INTEGER NOT NULL DEFAULT 0)`

export function enqueueCommit(db: Database, id: string): void {
  db.run('INSERT OR IGNORE INTO outbox (seq) SELECT seq FROM commits WHERE id = ?', [id])
}
