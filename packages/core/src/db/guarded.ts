import { hasCode, MortiseError } from '../lib/errors'
import type { Database } from '../ports/database'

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

  return {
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
}
