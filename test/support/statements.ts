import type { Database, SqlValue } from '@mortise/core/ports/database'

export type StatementReport = { statements: number; scans: string[] }

/** Counts the statements that `work` runs, and names any whose plan reads a whole table or index. */
export async function watchStatements(db: Database, work: () => unknown): Promise<StatementReport> {
  const seen: [string, readonly SqlValue[] | undefined][] = []
  const original = { ...db }
  db.run = (sql, params) => {
    seen.push([sql, params])
    original.run(sql, params)
  }
  db.all = (sql, params) => {
    seen.push([sql, params])
    return original.all(sql, params)
  }
  db.runEach = (sql, rows) => {
    for (const row of rows) seen.push([sql, row])
    original.runEach(sql, rows)
  }
  try {
    await work()
  } finally {
    Object.assign(db, original)
  }
  // `json_each` and `walk` read only what the statement was given or has found.
  const scans = Array.from(new Map(seen)).flatMap(([sql, params]) =>
    db
      .all<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params)
      .filter(
        ({ detail }) =>
          detail.startsWith('SCAN') && !/VIRTUAL TABLE|CONSTANT ROW|SCAN walk/.test(detail),
      )
      .map(({ detail }) => `${detail} in ${sql}`),
  )
  return { statements: seen.length, scans }
}
