import { hasCode } from '../lib/errors'
import type { Database, Databases } from '../ports/database'
import { readMeta, writeMeta } from './meta'
import { migrate } from './migrate'

const MIGRATIONS = ['CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID']

/** Kept twice, since nothing else says where a local-only vault is. */
const MAIN = 'device'
const SPARE = 'device-spare'

function within<Result>(
  databases: Databases,
  name: string,
  work: (db: Database) => Result,
): Result {
  function attempt(): Result {
    const db = databases.open(name)
    try {
      migrate(db, MIGRATIONS)
      return work(db)
    } finally {
      db.close()
    }
  }
  try {
    return attempt()
  } catch (error) {
    if (!hasCode(error, 'databaseDamaged')) throw error
    databases.remove(name)
    return attempt()
  }
}

export function readDeviceRow<Row>(databases: Databases): Row | null {
  const read = (db: Database): Row | null => readMeta<Row>(db, 'device')
  return within(databases, MAIN, read) ?? within(databases, SPARE, read)
}

/** It has taken effect once the main copy is written, so the spare's failure is only reported. */
export function writeDeviceRow(
  databases: Databases,
  row: unknown,
  report: (error: unknown) => void,
): void {
  const write = (db: Database): void => writeMeta(db, 'device', row)
  within(databases, MAIN, write)
  try {
    within(databases, SPARE, write)
  } catch (error) {
    report(error)
  }
}
