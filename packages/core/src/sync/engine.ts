import type { VaultKey } from '../crypto/vaultKey'
import { countAwaitedFiles, countUnsentFiles } from '../db/chunks'
import { lastSeq } from '../db/commits'
import { countSpoiled } from '../db/mismatches'
import { outboxSize } from '../db/outbox'
import { hasCode } from '../lib/errors'
import type { Cell } from '../lib/observable'
import type { Log } from '../log/log'
import type { Database } from '../ports/database'
import type { Platform } from '../ports/platform'
import type { SyncStore, VaultHeader } from '../ports/syncStore'
import { connect, type Connection } from './connection'
import { describeSync, NOTHING_TO_SYNC, type SyncFacts } from './describe'
import { settleMismatches } from './mismatches'
import { openNotice } from './moveNotice'
import { placeOf, type StoreLink } from './places'
import { readProgress, updateProgress } from './progress'
import type { SyncStatus } from './status'
import type { Lane, VaultSync } from './types'
import { createWorker, type Worker } from './worker'

/** Moves sealed commits whether or not the vault is locked, and indexes them while it isn't. */
export type SyncEngine = VaultSync & {
  /** Null turns sync off. */
  setLink(link: StoreLink | null): void
  /** Stops all traffic until the next `setLink`, and leaves the status as it is. */
  pause(): void
  now(): Promise<void>
  attach(log: Log, key: VaultKey): void
  /** Until `detach`, the work is retried with backoff and its trouble shows in the status. */
  addChore(work: () => Promise<void>): Worker
  detach(): void
  close(): void
}

type Parts = {
  platform: Platform
  db: Database
  header: VaultHeader
  /** The vault was made elsewhere, so there is a first sync to show. */
  joined: boolean
  status: Cell<SyncStatus>
}

export function createEngine({ platform, db, header, joined, status }: Parts): SyncEngine {
  const lanes = new Set<Lane>()
  let chores: Worker[] = []
  let connection: Connection | null = null
  let unlocked: { log: Log; key: VaultKey; indexing: Worker; unsubscribe(): void } | null = null
  let health = NOTHING_TO_SYNC.health
  let closed = false

  function facts(): SyncFacts {
    const workers = [...(connection?.workers ?? []), ...chores]
    const busy = workers.some((worker) => worker.busy())
    // A retry that has reached the store is no longer offline, however long it takes.
    const backOnline = (worker: Worker): boolean =>
      worker.cause() === 'offline' && worker.busy() && Boolean(connection?.verifiedStore())
    const cause = workers.find((worker) => worker.cause() && !backOnline(worker))?.cause() ?? null
    if (!connection) return { ...NOTHING_TO_SYNC, health, busy, cause }
    const { lastSyncAt, hadAll } = readProgress(db)
    const received = joined && !hadAll ? lastSeq(db) : null
    const notice = cause === 'moved' ? connection.moveNotice() : null
    return {
      store: placeOf(connection.link.choice),
      movedTo: notice !== null && unlocked ? openNotice(unlocked.key, header, notice) : null,
      pending: outboxSize(db),
      pendingFiles: countUnsentFiles(db),
      awaitedFiles: countAwaitedFiles(db),
      spoiled: countSpoiled(db),
      lastSyncAt,
      firstSync:
        received === null
          ? null
          : { received, indexed: unlocked ? received - health.unindexed : 0 },
      health,
      busy,
      cause,
    }
  }

  function publish(options?: { recount: boolean }): void {
    if (closed) return
    try {
      if (options?.recount && unlocked) health = unlocked.log.index.health()
      const next = describeSync(facts())
      if (JSON.stringify(next) !== JSON.stringify(status.get())) status.set(next)
    } catch (error) {
      // The database has reported its damage itself.
      if (!hasCode(error, 'databaseDamaged')) platform.reportError(error)
    }
  }

  async function index(log: Log): Promise<void> {
    const { pullFinished, hadAll } = readProgress(db)
    await log.index.catchUp({ pullFinished })
    if (pullFinished && !hadAll) updateProgress(db, { hadAll: true })
    publish({ recount: true })
  }

  function onPage(): void {
    publish({ recount: true })
    void unlocked?.indexing.wake()
  }

  async function digest(store: SyncStore): Promise<void> {
    await unlocked?.indexing.hurry()
    if (unlocked) await settleMismatches({ db, key: unlocked.key, clock: platform.clock }, store)
    await unlocked?.log.index.refetch(store.fetchCommit)
  }

  function addChore(work: () => Promise<void>): Worker {
    const worker = createWorker(platform, work, publish)
    chores.push(worker)
    return worker
  }

  function request(): void {
    connection?.request()
    publish()
  }

  function setLink(link: StoreLink | null): void {
    connection?.close()
    connection =
      link && connect({ platform, db, header, link, lanes, onPage, digest, onChange: publish })
    request()
  }

  function detach(): void {
    unlocked?.unsubscribe()
    unlocked = null
    lanes.clear()
    for (const chore of chores) chore.stop()
    chores = []
    publish()
  }

  return {
    store: () => connection?.verifiedStore() ?? null,
    addLane: (lane) => void lanes.add(lane),
    request,
    setLink,
    pause: () => connection?.close(),
    addChore,
    detach,
    async now() {
      const failed = chores.filter((chore) => chore.cause())
      await Promise.all([connection?.hurry(), ...failed.map((chore) => chore.hurry())])
    },
    attach(log, key) {
      const indexing = addChore(() => index(log))
      const unsubscribe = log.subscribe(({ local }) =>
        local ? request() : publish({ recount: true }),
      )
      unlocked = { log, key, indexing, unsubscribe }
      onPage()
      void connection?.hurry()
    },
    close() {
      closed = true
      detach()
      setLink(null)
      status.set(describeSync(NOTHING_TO_SYNC))
    },
  }
}
