import { databaseDamaged, hasCode, MortiseError } from '../lib/errors'
import type { Database } from '../ports/database'

const damageListeners = new WeakMap<Database, (error: MortiseError) => void>()

/** For JSON that is stored in the clear. SQLite has no checksums, so damage may first show here. */
export function parseStored<Value>(db: Database, json: string): Value {
  try {
    return JSON.parse(json) as Value
  } catch {
    const error = databaseDamaged()
    damageListeners.get(db)?.(error)
    throw error
  }
}

/** Reports damage whichever statement meets it, and turns away work that outlives `close`. */
export function guardDatabase(db: Database, onDamage: (error: MortiseError) => void): Database {
  let closed = false

  function guard<Result>(work: () => Result): Result {
    if (closed) throw new MortiseError('locked', 'The vault was closed before this could finish.')
    try {
      return work()
    } catch (error) {
      if (hasCode(error, 'databaseDamaged')) onDamage(error)
      throw error
    }
  }

  const guarded: Database = {
    exec: (sql) => guard(() => db.exec(sql)),
    run: (sql, params) => guard(() => db.run(sql, params)),
    runEach: (sql, rows) => guard(() => db.runEach(sql, rows)),
    all: (sql, params) => guard(() => db.all(sql, params)),
    transaction: (work) => guard(() => db.transaction(work)),
    close() {
      if (!closed) db.close()
      closed = true
    },
  }
  damageListeners.set(guarded, onDamage)
  return guarded
}
