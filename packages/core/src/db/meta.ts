import type { Database } from '../ports/database'
import { parseStored } from './guarded'

/** Small state that is stored in the clear: ids, clocks and tokens. */
export function readMeta<Value>(db: Database, name: string): Value | null {
  const [row] = db.all<{ value: string }>('SELECT value FROM meta WHERE name = ?', [name])
  return row ? parseStored<Value>(db, row.value) : null
}

export function writeMeta(db: Database, name: string, value: unknown): void {
  db.run('INSERT OR REPLACE INTO meta VALUES (?, ?)', [name, JSON.stringify(value)])
}
