import type { Database } from '../ports/database'
import type { Platform } from '../ports/platform'
import type { SyncStore, VaultHeader } from '../ports/syncStore'
import { SyncStopped } from './causes'
import { createExchange } from './exchange'
import { fetchNotice } from './moveNotice'
import type { StoreLink } from './places'
import { doubtStore, readProgress } from './progress'
import { openStore, requireVault } from './stores'
import type { Lane } from './types'
import { checkLastRecords, notingLastRecords } from './witness'
import { createWorker, type Worker } from './worker'

/** One vault's traffic with one store. */
export type Connection = {
  link: StoreLink
  /** The commit loop first, since its trouble says the most. */
  workers: readonly Worker[]
  verifiedStore(): SyncStore | null
  /** Sealed. What the last check found, if the vault has left this store. */
  moveNotice(): string | null
  request(): void
  hurry(): Promise<void>
  close(): void
}

type Parts = {
  platform: Platform
  db: Database
  header: VaultHeader
  link: StoreLink
  lanes: ReadonlySet<Lane>
  /** A page has been saved. */
  onPage(): void
  /** What an unlocked vault does with a finished pull. */
  digest(store: SyncStore): Promise<void>
  onChange(): void
}

/** Hints get merged or dropped on their way, so the store is asked now and then without one. */
const POLL_MS = 2 * 60_000

export function connect(parts: Parts): Connection {
  const { platform, db, link, lanes, onPage, onChange } = parts
  const { clock, presence, network } = platform
  const store = openStore(platform, link.choice)
  const signal = { aborted: false }
  const exchange = createExchange({ db, store, clock, signal, onPage })
  const commits = createWorker(platform, syncCommits, onChange)
  const transfers = createWorker(platform, stepLanes, onChange)
  let verified = false
  let notice: string | null = null
  let away = presence.current() === 'background'
  let cancelPoll = clock.after(POLL_MS, poll)

  async function requireNotMoved(): Promise<void> {
    notice = await fetchNotice(platform.crypto, store, parts.header)
    if (notice !== null) throw new SyncStopped('moved')
  }

  const requireHeld = (): Promise<void> => requireVault(store, link, parts.header)

  async function verify(checks = [requireHeld, requireNotMoved]): Promise<void> {
    try {
      for (const check of checks) await check()
      verified = true
    } catch (error) {
      verified = false
      if (error instanceof SyncStopped && readProgress(db).token !== null) doubtStore(db)
      throw error
    }
  }

  async function syncCommits(): Promise<void> {
    const recovering = commits.cause() !== null
    // While all is well, an edit doesn't wait for the question whether the vault has moved.
    const steady = verified && !recovering
    await (steady ? verify([requireHeld]) : verify())
    try {
      const { moreQueued, returnedSeq } = await exchange()
      if (steady) await verify([requireNotMoved])
      if (moreQueued) void commits.wake()
      await checkLastRecords(store, db, returnedSeq)
      await parts.digest(store)
    } finally {
      if (lanes.size > 0) void (recovering ? transfers.hurry() : transfers.wake())
    }
  }

  async function stepLanes(): Promise<void> {
    if (transfers.cause()) {
      await verify()
      await checkLastRecords(store, db, 0)
    }
    for (const lane of lanes) {
      if (verified && (await lane.step(notingLastRecords(store, db)))) void transfers.wake()
      await clock.breathe()
    }
  }

  function poll(): void {
    cancelPoll = clock.after(POLL_MS, poll)
    if (!away) void commits.wake()
  }

  async function hurry(): Promise<void> {
    await commits.hurry()
    if (verified && transfers.cause()) void transfers.hurry()
  }

  const subscriptions = [
    store.watch(hurry),
    network.subscribe((online) => void (online ? hurry() : commits.wake())),
    presence.subscribe((now) => {
      if (now === 'background') away = true
      if (now !== 'active' || !away) return
      // The account may have been changed meanwhile.
      away = verified = false
      void hurry()
    }),
  ]

  return {
    link,
    workers: [commits, transfers],
    verifiedStore: () => (verified ? store : null),
    moveNotice: () => notice,
    request: () => void commits.wake(),
    hurry,
    close() {
      if (signal.aborted) return
      signal.aborted = true
      verified = false
      for (const stop of [...subscriptions, cancelPoll, commits.stop, transfers.stop]) stop()
      store.abandon()
    },
  }
}
