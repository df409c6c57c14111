import type { Database } from '../ports/database'
import type { SealedCommit } from '../ports/syncStore'
import { commitsById } from './commits'

/** A store's copies that differ from this device's wait for the key. `spoiled` lists those that failed. */
export const MISMATCH_TABLES = `
  CREATE TABLE mismatches (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE spoiled (id TEXT PRIMARY KEY) WITHOUT ROWID
`

export function noteMismatches(db: Database, pulled: readonly SealedCommit[]): void {
  const ids = pulled.map(({ id }) => id)
  const own = new Map(commitsById(db, ids).map(({ id, data }) => [id, data]))
  for (const { id, data } of pulled)
    if (data !== own.get(id)) db.run('INSERT OR REPLACE INTO mismatches VALUES (?, ?)', [id, data])
}

export type Mismatch = { id: string; own: string; stored: string }

export function nextMismatches(db: Database, limit: number): Mismatch[] {
  return db.all(
    'SELECT id, c.data AS own, m.data AS stored FROM mismatches m CROSS JOIN commits c USING (id) LIMIT ?',
    [limit],
  )
}

export function dropMismatch(db: Database, id: string): void {
  db.run('DELETE FROM mismatches WHERE id = ?', [id])
}

export function markSpoiled(db: Database, id: string): void {
  db.run('INSERT OR IGNORE INTO spoiled VALUES (?)', [id])
}

export function countSpoiled(db: Database): number {
  return db.all<{ count: number }>('SELECT count(*) AS count FROM spoiled')[0]!.count
}

export function forgetMismatches(db: Database): void {
  db.exec('DELETE FROM mismatches; DELETE FROM spoiled')
}

/** For a commit that the store is known to hold whole, even if its one extra fetch is spent. */
export function refetchAgain(db: Database, id: string): void {
  db.run('INSERT OR REPLACE INTO refetches (id) VALUES (?)', [id])
}
