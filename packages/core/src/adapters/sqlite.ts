import { databaseDamaged, diskFull } from '../lib/errors'
import type { Database, SqlValue } from '../ports/database'

export type SqliteStatement = {
  run(params: readonly SqlValue[]): void
  all(params: readonly SqlValue[]): unknown[]
  /** For bindings that make the caller free statements before closing. */
  free?(): void
}

/** The little that differs between expo-sqlite, better-sqlite3 and sql.js. */
export type SqliteDriver = {
  exec(sql: string): void
  prepare(sql: string): SqliteStatement
  close(): void
}

/**
 * `FULL`, since a save that the user saw succeed must survive a power cut. Temporary storage holds
 * only each statement's own undo, which a large commit would otherwise write to a file many times over.
 * The cache is 16 MB, since expo-sqlite's 2 MB spills in the middle of indexing a page of commits.
 */
const DURABLE_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000'

/** The first statement on a file, so this is where a damaged one shows, and is closed again. */
export function madeDurable(database: Database): Database {
  try {
    database.exec(DURABLE_PRAGMAS)
    return database
  } catch (error) {
    database.close()
    throw error
  }
}

export function createSqliteDatabase(driver: SqliteDriver): Database {
  const statements = new Map<string, SqliteStatement>()
  let inTransaction = false

  function withStatement<Result>(
    sql: string,
    work: (statement: SqliteStatement) => Result,
  ): Result {
    try {
      let statement = statements.get(sql)
      if (!statement) statements.set(sql, (statement = driver.prepare(sql)))
      return work(statement)
    } catch (error) {
      throw explain(error)
    }
  }

  const run: Database['run'] = (sql, params = []) =>
    withStatement(sql, (statement) => statement.run(params))

  function rollBack(): void {
    try {
      driver.exec('ROLLBACK')
    } catch (error) {
      // SQLite has rolled back by itself after some failures, a full disk among them.
      if (!String(error).includes('no transaction is active')) throw explain(error)
    }
  }

  return {
    run,
    exec(sql) {
      try {
        driver.exec(sql)
      } catch (error) {
        throw explain(error)
      }
    },
    runEach(sql, rows) {
      if (rows.length === 0) return
      withStatement(sql, (statement) => {
        for (const row of rows) statement.run(row)
      })
    },
    all: <Row>(sql: string, params: readonly SqlValue[] = []) =>
      withStatement(sql, (statement) => statement.all(params) as Row[]),
    transaction(work) {
      if (inTransaction) return work()
      run('BEGIN IMMEDIATE')
      inTransaction = true
      try {
        const result = work()
        run('COMMIT')
        return result
      } catch (error) {
        rollBack()
        throw error
      } finally {
        inTransaction = false
      }
    },
    close() {
      for (const statement of statements.values()) statement.free?.()
      statements.clear()
      driver.close()
    },
  }
}

/** SQLite's own wording is the one thing that all three bindings pass on. */
function explain(error: unknown): unknown {
  const text = String(error)
  if (text.includes('database or disk is full')) return diskFull()
  if (
    /disk image is malformed|file is not a database|malformed (database schema|JSON)/.test(text)
  ) {
    return databaseDamaged()
  }
  return error
}
