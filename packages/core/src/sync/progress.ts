import { doubtStoredChunks } from '../db/chunks'
import { readMeta, writeMeta } from '../db/meta'
import { forgetMismatches } from '../db/mismatches'
import { enqueueEverything } from '../db/outbox'
import type { Database } from '../ports/database'

/** How far this database has got with its store. */
export type Progress = {
  token: string | null
  pullFinished: boolean
  /** The outbox holds every commit, and a pull from the start is striking off those the store has. */
  recounting: boolean
  /** The whole vault has been pulled and indexed at least once. */
  hadAll: boolean
  lastSyncAt: number | null
}

const START = { token: null, pullFinished: false }

export function readProgress(db: Database): Progress {
  return readMeta(db, 'sync') ?? { ...START, recounting: false, hadAll: false, lastSyncAt: null }
}

export function updateProgress(db: Database, changes: Partial<Progress>): void {
  writeMeta(db, 'sync', { ...readProgress(db), ...changes })
}

/** From now on nothing counts as stored until the store has shown it. */
export function doubtStore(db: Database): void {
  db.transaction(() => {
    enqueueEverything(db)
    forgetMismatches(db)
    doubtStoredChunks(db)
    updateProgress(db, { ...START, recounting: true })
  })
}
