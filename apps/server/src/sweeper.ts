import type { Database } from './db/database'
import { sweep } from './db/sweep'
import { describeError, type Log } from './log'

const INTERVAL_MS = 60_000

export type Sweeper = { wake(): void; stop(): Promise<void> }

export function startSweeper(db: Database, log: Log): Sweeper {
  const stopping = new AbortController()
  let work = Promise.resolve()

  function wake(): void {
    work = work
      .then(() => (stopping.signal.aborted ? undefined : sweep(db, stopping.signal)))
      .catch((error) => log('sweepFailed', { error: describeError(error) }))
  }

  const timer = setInterval(wake, INTERVAL_MS)
  wake()
  return {
    wake,
    stop() {
      clearInterval(timer)
      stopping.abort()
      return work
    },
  }
}
