import { mkdirSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { createSqliteDatabase, madeDurable } from '@mortise/core/adapters/sqlite'
import type { Database, Databases } from '@mortise/core/ports/database'
import Sqlite from 'better-sqlite3'

function wrap(sqlite: Sqlite.Database, close: () => void = () => sqlite.close()): Database {
  return createSqliteDatabase({
    exec: (sql) => sqlite.exec(sql),
    prepare: (sql) => sqlite.prepare(sql),
    close,
  })
}

const openImage: Databases['openImage'] = (bytes) => wrap(new Sqlite(Buffer.from(bytes)))

export function createFileDatabases(folder: string): Databases {
  mkdirSync(folder, { recursive: true })
  return {
    openImage,
    open: (name) => madeDurable(wrap(new Sqlite(join(folder, `${name}.db`)))),
    remove(name) {
      for (const suffix of ['', '-wal', '-shm'])
        rmSync(join(folder, `${name}.db${suffix}`), { force: true })
    },
  }
}

/** Databases that outlive `close`, as files do, so a test can relaunch an app over them. */
export function createMemoryDatabases(): Databases & { images(): Uint8Array[] } {
  const stored = new Map<string, Sqlite.Database>()
  return {
    openImage,
    open(name) {
      const sqlite = stored.get(name) ?? new Sqlite(':memory:')
      stored.set(name, sqlite)
      // A launch after a kill finds the unfinished transaction rolled back.
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK')
      return wrap(sqlite, () => {})
    },
    remove(name) {
      stored.get(name)?.close()
      stored.delete(name)
    },
    images: () => Array.from(stored.values(), (sqlite) => sqlite.serialize()),
  }
}
