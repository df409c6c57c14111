import { DEFAULT_MIGRATION_TABLE } from 'kysely'
import { describeError } from '../log'
import { connect, type Database } from './database'
import { migrate } from './migrate'

export async function openDatabase(url: string): Promise<Database> {
  let db: Database | undefined
  try {
    db = connect(url)
    await requireOwnDatabase(db)
    await migrate(db)
    return db
  } catch (cause) {
    await db?.destroy()
    throw new Error(`Can’t use the database at DATABASE_URL: ${describeError(cause)}`, { cause })
  }
}

/** Migrating would take another application's table of the same name for one of ours. */
async function requireOwnDatabase(db: Database): Promise<void> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true })
  if (tables.length > 0 && !tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE))
    throw new Error('it already has other tables. Give Mortise a database of its own.')
}
