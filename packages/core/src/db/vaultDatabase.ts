import type { Database, Databases } from '../ports/database'
import { CHUNK_TABLES } from './chunks'
import { LOG_TABLES } from './logTables'
import { migrate } from './migrate'
import { MISMATCH_TABLES } from './mismatches'
import { OUTBOX_TABLES } from './outbox'

/** Released steps never change: a new table or column is a new step at the end. */
const MIGRATIONS = [[LOG_TABLES, OUTBOX_TABLES, CHUNK_TABLES, MISMATCH_TABLES].join(';')]

export function openVaultDatabase(databases: Databases, name: string): Database {
  const db = databases.open(name)
  try {
    migrate(db, MIGRATIONS)
  } catch (error) {
    db.close()
    throw error
  }
  return db
}
