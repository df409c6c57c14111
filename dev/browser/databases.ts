import { createSqliteDatabase } from '@mortise/core/adapters/sqlite'
import type { Database, Databases } from '@mortise/core/ports/database'
import type { Database as Sqlite, SqlJsStatic, Statement } from 'sql.js'

export type BrowserDatabases = Databases & {
  /** Brings `files` up to date with the databases that are open. */
  flush(): void
}

type Connection = { database: Database; flush(): void }

function connect(
  sqlite: Sqlite,
  file?: { write(image: Uint8Array): void; onChange(): void },
): Connection {
  // sql.js frees every statement when it exports, so each is prepared again after that.
  const prepared = new Map<string, Statement>()
  let changed = false

  function statement(sql: string): Statement {
    const found = prepared.get(sql) ?? sqlite.prepare(sql)
    prepared.set(sql, found)
    return found
  }

  function noteChange(): void {
    changed = true
    file?.onChange()
  }

  function flush(): void {
    if (!changed) return
    changed = false
    prepared.clear()
    file?.write(sqlite.export())
  }

  const database = createSqliteDatabase({
    exec(sql) {
      noteChange()
      sqlite.exec(sql)
    },
    prepare: (sql) => ({
      run(params) {
        noteChange()
        statement(sql).run([...params])
      },
      all(params) {
        const query = statement(sql)
        const rows: unknown[] = []
        query.bind([...params])
        while (query.step()) rows.push(query.getAsObject())
        return rows
      },
    }),
    close() {
      flush()
      sqlite.close()
    },
  })
  return { database, flush }
}

/** sql.js works in memory. `files` holds each database as a file would, from launch to launch. */
export function createBrowserDatabases(
  sqlJs: SqlJsStatic,
  files: Map<string, Uint8Array>,
  onChange: () => void,
): BrowserDatabases {
  const connections = new Map<string, Connection>()
  return {
    open(name) {
      const connection = connect(new sqlJs.Database(new Uint8Array(files.get(name) ?? [])), {
        write: (image) => files.set(name, image),
        onChange,
      })
      connections.set(name, connection)
      return connection.database
    },
    remove: (name) => void files.delete(name),
    openImage: (bytes) => connect(new sqlJs.Database(new Uint8Array(bytes))).database,
    flush: () => connections.forEach((connection) => connection.flush()),
  }
}
