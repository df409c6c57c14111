import { unlinkSync } from 'node:fs'
import { join } from 'node:path'
import type { SqliteConnection, SqliteModule } from '@mortise/mobile/src/native/databases'
import Sqlite from 'better-sqlite3'

/** Real SQLite behind expo-sqlite's interface, with the habits that its source shows. */
export function createSqliteModule(folder: string): SqliteModule {
  return {
    openDatabaseSync: (name) => connect(new Sqlite(join(folder, name))),
    deserializeDatabaseSync: (bytes) => connect(new Sqlite(Buffer.from(bytes))),
    // Throws for an absent file, and leaves a write-ahead log behind.
    deleteDatabaseSync: (name) => unlinkSync(join(folder, name)),
  }
}

/** A failure arrives as text, without SQLite's code. */
function native<Result>(call: () => Result): Result {
  try {
    return call()
  } catch (error) {
    throw new Error(`Call to function has been rejected.\n→ Caused by: ${(error as Error).message}`)
  }
}

function connect(sqlite: Sqlite.Database): SqliteConnection {
  let unfinalized = 0
  return {
    execSync: (sql) => void native(() => sqlite.exec(sql)),
    prepareSync(sql) {
      const statement = native(() => sqlite.prepare(sql))
      let lastRunFailed = false
      unfinalized++
      return {
        executeSync: (params) =>
          native(() => {
            lastRunFailed = true
            const rows = statement.reader ? statement.iterate(params) : void statement.run(params)
            // One step now. The statement stays busy until the rest are read.
            const first = rows?.next()
            lastRunFailed = false
            return { getAllSync: () => (rows && !first?.done ? [first?.value, ...rows] : []) }
          }),
        finalizeSync() {
          unfinalized--
          if (lastRunFailed) throw new Error('The last run failed')
        },
      }
    },
    closeSync() {
      if (unfinalized > 0) throw new Error('unable to close due to unfinalized statements')
      sqlite.close()
    },
  }
}
