import { createSqliteDatabase, madeDurable } from '@mortise/core/adapters/sqlite'
import type { Database, Databases, SqlValue } from '@mortise/core/ports/database'
import type { SQLiteOpenOptions } from 'expo-sqlite'

export type SqliteConnection = {
  execSync(sql: string): void
  prepareSync(sql: string): {
    executeSync(params: SqlValue[]): { getAllSync(): unknown[] }
    finalizeSync(): void
  }
  closeSync(): void
}

export type SqliteModule = {
  openDatabaseSync(name: string, options: SQLiteOpenOptions): SqliteConnection
  deserializeDatabaseSync(bytes: Uint8Array, options: SQLiteOpenOptions): SqliteConnection
  deleteDatabaseSync(name: string): void
}

// Left to itself, closing would also free the statements that a full-text table owns and frees.
const OPTIONS = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false }

export function createDatabases(sqlite: SqliteModule): Databases {
  return {
    open: (name) => madeDurable(wrap(sqlite.openDatabaseSync(`${name}.db`, OPTIONS))),
    remove(name) {
      for (const file of [`${name}.db`, `${name}.db-wal`, `${name}.db-shm`]) {
        // Deleting throws for an absent file. Opening creates one, and reads nothing.
        sqlite.openDatabaseSync(file, OPTIONS).closeSync()
        sqlite.deleteDatabaseSync(file)
      }
    },
    openImage: (bytes) => wrap(sqlite.deserializeDatabaseSync(bytes, OPTIONS)),
  }
}

function wrap(connection: SqliteConnection): Database {
  return createSqliteDatabase({
    exec: (sql) => connection.execSync(sql),
    close: () => connection.closeSync(),
    prepare(sql) {
      const statement = connection.prepareSync(sql)
      // Executing takes one step, and a statement with unread rows would block COMMIT.
      const all = (params: readonly SqlValue[]): unknown[] =>
        statement.executeSync(params as SqlValue[]).getAllSync()
      return {
        all,
        run: all,
        free() {
          try {
            statement.finalizeSync()
          } catch {
            // It is freed all the same: SQLite only repeats the failure of its last run.
          }
        },
      }
    },
  })
}
