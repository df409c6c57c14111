import { cancelled } from '../lib/errors'
import type { Clock } from '../ports/clock'
import { StoreError, type StoreFailure, type SyncStore } from '../ports/syncStore'

export type LimitedStore = SyncStore & {
  /** Calls in flight, and all later ones, reject with `cancelled`. */
  abandon(): void
}

const SMALL_CALL_MS = 15_000
const TRANSFER_MS = 60_000
/** 16 kB a second: a poor mobile link. */
const SLOWEST_BYTES_PER_MS = 16
const MOST_PATIENCE = 16

/** A store that can't hang, and that isn't called before the retry-after it asked for. */
export function withLimits(store: SyncStore, clock: Clock): LimitedStore {
  const inFlight = new Set<(error: unknown) => void>()
  let abandoned = false
  let rest: { failure: StoreFailure; until: number } | null = null
  // A download's size isn't known beforehand, so each time-out doubles the next limit.
  const patience = new Map<string, number>()

  async function call<Result>(
    name: keyof SyncStore,
    limitMs: number,
    work: () => Promise<Result>,
  ): Promise<Result> {
    if (abandoned) throw cancelled()
    if (rest && rest.until > clock.uptime())
      throw new StoreError(rest.failure, rest.until - clock.uptime())
    const factor = patience.get(name) ?? 1
    let giveUp!: (error: unknown) => void
    const givenUp = new Promise<never>((_, reject) => inFlight.add((giveUp = reject)))
    const cancelTimer = clock.after(limitMs * factor, () => {
      if (limitMs > SMALL_CALL_MS) patience.set(name, Math.min(factor * 2, MOST_PATIENCE))
      giveUp(new StoreError('offline'))
    })
    try {
      const result = await Promise.race([givenUp, work()])
      patience.delete(name)
      return result
    } catch (error) {
      if (error instanceof StoreError && error.retryAfterMs)
        rest = { failure: error.failure, until: clock.uptime() + error.retryAfterMs }
      throw error
    } finally {
      cancelTimer()
      inFlight.delete(giveUp)
    }
  }

  return {
    status: () => call('status', SMALL_CALL_MS, () => store.status()),
    claim: (header) => call('claim', TRANSFER_MS, () => store.claim(header)),
    push(commits, records) {
      const bytes =
        commits.reduce((sum, commit) => sum + commit.data.length, 0) +
        records.reduce((sum, record) => sum + record.bytes.length, 0)
      const limitMs = TRANSFER_MS + Math.floor(bytes / SLOWEST_BYTES_PER_MS)
      return call('push', limitMs, () => store.push(commits, records))
    },
    pull: (token) => call('pull', TRANSFER_MS, () => store.pull(token)),
    fetchCommit: (id) => call('fetchCommit', TRANSFER_MS, () => store.fetchCommit(id)),
    fetchRecord: (key) => call('fetchRecord', TRANSFER_MS, () => store.fetchRecord(key)),
    missingRecords: (keys) => call('missingRecords', TRANSFER_MS, () => store.missingRecords(keys)),
    deleteRecords: (keys) => call('deleteRecords', TRANSFER_MS, () => store.deleteRecords(keys)),
    erase: () => call('erase', TRANSFER_MS, () => store.erase()),
    watch: (onChange) => store.watch(onChange),
    abandon() {
      abandoned = true
      for (const giveUp of inFlight) giveUp(cancelled())
    },
  }
}
