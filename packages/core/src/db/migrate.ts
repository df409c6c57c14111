import { MortiseError } from '../lib/errors'
import type { Database } from '../ports/database'

/** Runs the steps that the database hasn't had yet, each in a transaction with its version number. */
export function migrate(db: Database, steps: readonly string[]): void {
  const version = db.all<{ user_version: number }>('PRAGMA user_version')[0]!.user_version
  if (version > steps.length) {
    throw new MortiseError(
      'newerFormat',
      'This vault was last opened by a newer Mortise. Update the app to open it.',
    )
  }
  for (let step = version; step < steps.length; step++) {
    db.transaction(() => db.exec(`${steps[step]}; PRAGMA user_version = ${step + 1}`))
  }
}
