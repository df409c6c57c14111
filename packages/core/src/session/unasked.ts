import { backlogSize } from '../db/commits'
import type { Log } from '../log/log'
import type { Database } from '../ports/database'

/**
 * For a vault that opened without a prompt because it was empty. Whatever wasn't written here comes
 * in through the backlog, so none of it is indexed unless `ask` resolves.
 */
export function askingBeforeArrivals(log: Log, db: Database, ask: () => Promise<void>): Log {
  let asked: Promise<void> | undefined
  const catchUp: Log['index']['catchUp'] = async (options) => {
    if (asked || backlogSize(db) > 0) await (asked ??= ask())
    await log.index.catchUp(options)
  }
  return { ...log, index: { ...log.index, catchUp } }
}
