import { receiveCommits } from '../db/commits'
import { noteMismatches } from '../db/mismatches'
import { dequeueCommits, isAnyQueuedThrough, outboxSize, queuedAfter } from '../db/outbox'
import { cancelled } from '../lib/errors'
import type { Clock } from '../ports/clock'
import type { Database } from '../ports/database'
import { StoreError, type PullPage, type SyncStore } from '../ports/syncStore'
import { failedWith } from './causes'
import { doubtStore, readProgress, updateProgress } from './progress'

type Parts = {
  db: Database
  store: SyncStore
  clock: Clock
  signal: { readonly aborted: boolean }
  onPage(): void
}

/** `returnedSeq` is the last commit that was pushed and came back, or 0. */
type Exchanged = { moreQueued: boolean; returnedSeq: number }

const BATCH = { count: 1000, length: 2 * 1024 * 1024 }

/**
 * Gives the function that pushes one batch and then pulls to the end, so a long queue never holds
 * up pulls. It needs no key.
 */
export function createExchange({
  db,
  store,
  clock,
  signal,
  onPage,
}: Parts): () => Promise<Exchanged> {
  /** Queued commits up to here were pushed, and wait for a finished pull to return them. */
  let pushedThrough = 0
  let pullsWithoutThem = 0

  async function push(): Promise<void> {
    if (readProgress(db).recounting) return
    const batch = queuedAfter(db, pushedThrough, BATCH)
    if (batch.length === 0) return
    await store.push(
      batch.map(({ id, data }) => ({ id, data })),
      [],
    )
    pushedThrough = batch.at(-1)!.seq
  }

  function save({ commits, token, more }: PullPage): void {
    // A page from a store that the vault has left says nothing about its next one.
    if (signal.aborted) throw cancelled()
    db.transaction(() => {
      // Only a commit that was here already can differ.
      if (receiveCommits(db, commits) < commits.length) noteMismatches(db, commits)
      dequeueCommits(
        db,
        commits.map((commit) => commit.id),
      )
      const finish = more ? {} : { recounting: false, lastSyncAt: clock.now() }
      updateProgress(db, { token, pullFinished: !more, ...finish })
    })
    onPage()
  }

  async function pull(): Promise<void> {
    let page = await store.pull(readProgress(db).token)
    while (page.more) {
      // The next page travels while this one is saved and indexed.
      const arrived = page
      const next = store.pull(page.token)
      const [saved] = await Promise.allSettled([clock.breathe().then(() => save(arrived)), next])
      if (saved.status === 'rejected') throw saved.reason
      page = await next
    }
    save(page)
  }

  async function pullAndHeal(): Promise<void> {
    try {
      await pull()
    } catch (error) {
      if (!failedWith(error, 'tokenExpired')) throw error
      doubtStore(db)
      pushedThrough = 0
      await pull()
    }
  }

  function checkReturned(): void {
    const missed = isAnyQueuedThrough(db, pushedThrough)
    pushedThrough = 0
    pullsWithoutThem = missed ? pullsWithoutThem + 1 : 0
    // Pushing again can't help when the store holds them somewhere before the token.
    if (pullsWithoutThem === 3) doubtStore(db)
    if (missed) throw new StoreError('busy')
  }

  return async () => {
    try {
      await push()
    } catch (error) {
      // A store that takes nothing may still have something to give.
      if (failedWith(error, 'quota', 'rejected')) await pullAndHeal()
      throw error
    }
    await pullAndHeal()
    const returnedSeq = pushedThrough
    if (returnedSeq > 0) checkReturned()
    return { moreQueued: outboxSize(db) > 0, returnedSeq }
  }
}
