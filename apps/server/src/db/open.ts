import { describeError } from '../log'
import { connect, type Database } from './database'
import { migrate } from './migrate'

export async function openDatabase(url: string): Promise<Database> {
  const db = connect(url)
  try {
    await migrate(db)
    return db
  } catch (cause) {
    await db.destroy()
    throw new Error(`Can’t use the database at DATABASE_URL: ${describeError(cause)}`, { cause })
  }
}
