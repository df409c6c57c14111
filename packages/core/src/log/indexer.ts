import type { VaultKey } from '../crypto/vaultKey'
import { backlogSize, clearIndex, replaceCommit, takeBacklog } from '../db/commits'
import {
  finishRefetch,
  heldCounts,
  takeHeld,
  wakeReadableFormats,
  wantedRefetches,
} from '../db/held'
import type { Clock } from '../ports/clock'
import type { Database } from '../ports/database'
import type { SealedCommit } from '../ports/syncStore'
import { FORMAT, openCommit } from './commit'
import { readFrontier, writeFrontier } from './frontier'
import { indexBatch } from './indexBatch'
import type { Target, Values } from './values'

/** Counts of commits that this device knows of but doesn't show. */
export type LogHealth = { unindexed: number; missing: number; newer: number; unreadable: number }

export type Indexer = {
  /** Indexes what was received, in slices. After a finished pull, nothing waits for its parents any longer. */
  catchUp(options: { pullFinished: boolean }): Promise<void>
  /** Gives each commit that failed its tag one more chance. */
  refetch(fetch: (commitId: string) => Promise<SealedCommit | null>): Promise<void>
  /** Builds the index again from the commits, all or nothing. */
  rebuild(): void
  health(): LogHealth
}

type Parts = {
  db: Database
  key: VaultKey
  values: Values
  clock: Clock
  announce(items: Target[]): void
}

const SLICE = 500

export function createIndexer(parts: Parts): Indexer {
  const { db, key } = parts

  /** Null when nothing is left. */
  function indexSlice(pullFinished: boolean): Target[] | null {
    let batch = takeHeld(db, 'ready', SLICE)
    if (batch.length === 0) batch = takeBacklog(db, SLICE)
    if (batch.length > 0) return indexBatch(parts, batch, false)
    const overdue = pullFinished ? takeHeld(db, 'waiting', SLICE) : []
    return overdue.length > 0 ? indexBatch(parts, overdue, true) : null
  }

  function reindex(): Target[] {
    clearIndex(db)
    writeFrontier(db, { ...readFrontier(db), tips: [], gaps: [] })
    const touched = new Map<string, Target>()
    for (let items = indexSlice(true); items; items = indexSlice(true)) {
      for (const item of items) touched.set(item.id, item)
    }
    return Array.from(touched.values())
  }

  return {
    async catchUp({ pullFinished }) {
      wakeReadableFormats(db, FORMAT)
      for (;;) {
        const items = db.transaction(() => indexSlice(pullFinished))
        if (!items) return
        parts.announce(items)
        await parts.clock.breathe()
      }
    },

    async refetch(fetch) {
      const ids = wantedRefetches(db)
      if (ids.length === 0) return
      const whole: SealedCommit[] = []
      for (const id of ids) {
        const data = (await fetch(id))?.data
        if (data && openCommit(key, { id, data }).state === 'open') whole.push({ id, data })
      }
      const items = db.transaction(() => {
        for (const id of ids) finishRefetch(db, id)
        for (const commit of whole) replaceCommit(db, commit)
        return whole.length > 0 ? reindex() : []
      })
      parts.announce(items)
    },

    rebuild: () => parts.announce(db.transaction(reindex)),

    health() {
      const { waiting = 0, ready = 0, newer = 0, damaged = 0, otherKey = 0 } = heldCounts(db)
      return {
        unindexed: backlogSize(db) + waiting + ready,
        missing: readFrontier(db).gaps.length,
        newer,
        unreadable: damaged + otherKey,
      }
    },
  }
}
