import type { VaultKey } from '../crypto/vaultKey'
import {
  backlogAfter,
  backlogSize,
  clearIndex,
  commitsById,
  replaceCommit,
  takeBacklog,
} from '../db/commits'
import {
  finishRefetch,
  heldCounts,
  holdsAny,
  releaseDamaged,
  takeHeld,
  wakeReadableFormats,
  wantedRefetches,
} from '../db/held'
import type { Clock } from '../ports/clock'
import type { Database } from '../ports/database'
import type { SealedCommit } from '../ports/syncStore'
import { mendIndex } from './apply'
import { FORMAT, openCommit } from './commit'
import { readFrontier, writeFrontier } from './frontier'
import { indexBatch, noteDamageChanged, openArrival } from './indexBatch'
import { forgetLists } from './lists'
import { openBacklog } from './openBacklog'
import type { Target, Values } from './values'

/** Counts of commits that this device knows of but doesn't show. */
export type LogHealth = { unindexed: number; missing: number; newer: number; unreadable: number }

export type Indexer = {
  /** Indexes what was received, in slices. After a finished pull, nothing waits for its parents any longer. */
  catchUp(options: { pullFinished: boolean }): Promise<void>
  /** Gives each commit that failed its tag one more chance. */
  refetch(fetch: (commitId: string) => Promise<SealedCommit | null>): Promise<void>
  /** Puts a whole copy in the place of a commit that is damaged here. */
  heal(whole: SealedCommit): void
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
/** A backlog this short is indexed at once. */
const FEW = 25
/** Changes in one transaction. It starts small, so that a slow phone is measured before it is held up. */
const CHANGES = { fewest: 100, first: 200, most: 4000 }
const FAR_BEHIND = 1000

/**
 * How long a transaction may take. Long ones rewrite each item and page less often, which halves the
 * wait of a device that is far behind.
 */
const TRANSACTION_MS = { usual: 50, farBehind: 200 }

export function createIndexer(parts: Parts): Indexer {
  const { db, key, clock } = parts
  let changesAtOnce = CHANGES.first

  /** Null for no commits. */
  function index(commits: readonly SealedCommit[], force: boolean): Target[] | null {
    const batch = commits.map((commit) => openArrival(key, commit))
    return batch.length > 0 ? indexBatch(parts, batch, force) : null
  }

  /** Null when nothing is left. */
  function indexSlice(pullFinished: boolean): Target[] | null {
    const woken = index(takeHeld(db, 'ready', SLICE), false)
    if (woken) return woken
    const received = backlogAfter(db, 0, SLICE)
    if (received.length === 0)
      return pullFinished ? index(takeHeld(db, 'waiting', SLICE), true) : null
    takeBacklog(db, received[0]!.seq, received.at(-1)!.seq)
    return index(received, false)
  }

  /** For a long backlog, which is decrypted before its transaction. */
  async function indexMany(): Promise<void> {
    const { batch, changes, first, last } = await openBacklog(parts, changesAtOnce)
    key.requireHeld()
    const start = clock.uptime()
    const items = db.transaction(() =>
      takeBacklog(db, first, last) ? indexBatch(parts, batch, false) : null,
    )
    if (!items) return
    const allowedMs = TRANSACTION_MS[backlogSize(db) > FAR_BEHIND ? 'farBehind' : 'usual']
    const fitting = (changes * allowedMs) / Math.max(1, clock.uptime() - start)
    changesAtOnce = Math.min(Math.max(CHANGES.fewest, fitting), CHANGES.most)
    parts.announce(items)
  }

  function reindex(): Target[] {
    clearIndex(db)
    forgetLists(db)
    writeFrontier(db, { ...readFrontier(db), tips: [], gaps: [] })
    const touched = new Map<string, Target>()
    for (let items = indexSlice(true); items; items = indexSlice(true)) {
      for (const item of items) touched.set(item.id, item)
    }
    return Array.from(touched.values())
  }

  function heal(fetched: SealedCommit): Target[] {
    const opened = openCommit(key, fetched)
    const [own] = commitsById(db, [fetched.id])
    if (opened.state !== 'open' || !own) return []
    replaceCommit(db, fetched)
    const spoiled = releaseDamaged(db, fetched.id)
    if (spoiled)
      return indexBatch(parts, [{ id: own.id, opened }], true).concat(
        noteDamageChanged(db, spoiled),
      )
    // Two devices can each have sealed it under a new key, with different names for a field.
    const sealedTwice = own.data !== fetched.data && openCommit(key, own).state === 'open'
    return sealedTwice ? reindex() : mendIndex(parts, opened.commit)
  }

  return {
    async catchUp({ pullFinished }) {
      wakeReadableFormats(db, FORMAT)
      for (;;) {
        if (backlogSize(db) > FEW && !holdsAny(db, 'ready')) await indexMany()
        else {
          const items = db.transaction(() => indexSlice(pullFinished))
          if (!items) return
          parts.announce(items)
        }
        await clock.breathe()
      }
    },

    async refetch(fetch) {
      const ids = wantedRefetches(db)
      for (const id of ids) {
        const data = (await fetch(id))?.data
        const items = db.transaction(() => {
          finishRefetch(db, id)
          return data ? heal({ id, data }) : []
        })
        parts.announce(items)
      }
    },

    heal: (whole) => parts.announce(db.transaction(() => heal(whole))),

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
