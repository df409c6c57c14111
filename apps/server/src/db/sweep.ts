import { minutesFromNow, type Database } from './database'

// The journal goes first: a commit that a late reader still finds in it then has all its parts.
const ROWS_AT_ONCE = [
  ['journal', 5000],
  ['commit_parts', 1000],
  ['records', 50],
] as const

/** Deletes what nothing can read any more, in short steps that any instance can take up. */
export async function sweep(db: Database, signal: AbortSignal): Promise<void> {
  await db.deleteFrom('invitations').where('expires_at', '<', minutesFromNow(-1)).execute()

  for (const { shelf } of await db.selectFrom('erased_shelves').select('shelf').execute()) {
    for (const [table, limit] of ROWS_AT_ONCE) {
      const step = db.deleteFrom(table).where('shelf', '=', shelf).limit(limit)
      while ((await step.executeTakeFirstOrThrow()).numDeletedRows > 0) if (signal.aborted) return
    }
    await db.deleteFrom('erased_shelves').where('shelf', '=', shelf).execute()
  }
}
