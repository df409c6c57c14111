import type { Database, SqlValue } from '../ports/database'

type Row = readonly SqlValue[]

/** Few sizes, since each is a prepared statement that is kept. */
const GROUPS = [64, 8, 1]

/** Inserts many rows with each statement, because each is a call into native code. */
export function rowInserter(
  columns: number,
  statement: (values: string) => string,
): (db: Database, rows: readonly Row[]) => void {
  const row = `(${Array(columns).fill('?').join()})`
  const groups = GROUPS.map((size) => ({ size, sql: statement(Array(size).fill(row).join()) }))
  return (db, rows) => {
    let done = 0
    for (const { size, sql } of groups) {
      for (; rows.length - done >= size; done += size)
        db.run(sql, ([] as SqlValue[]).concat(...rows.slice(done, done + size)))
    }
  }
}
