import { chunksOfVault, wantedChunks } from '../db/chunks'
import { lastSeq, receiveCommits } from '../db/commits'
import { obtainChunk } from '../files/download'
import { indexAll } from '../files/retained'
import { reviewContents } from '../files/review'
import { type JobOptions, pauseFor } from '../lib/job'
import type { Platform } from '../ports/platform'
import { StoreError, type RecordKey } from '../ports/syncStore'
import { failedWith, inWords, SyncStopped } from '../sync/causes'
import { fetchNotice, noticeKey } from '../sync/moveNotice'
import type { StoreLink } from '../sync/places'
import { readProgress } from '../sync/progress'
import { openStore, stillHolds } from '../sync/stores'
import type { VaultContext } from '../vault/context'
import type { Holding } from './registry'
import type { Departure } from './types'

const ALL = -1

/** `notice` is the sealed one that another device has left there. */
export type Leaving = { link: StoreLink; as: Departure; notice: string | null }

/** Null when that store no longer holds the vault, so that there is nothing to leave. */
export async function planLeaving(
  platform: Platform,
  { link, header }: Holding,
): Promise<Leaving | null> {
  const store = openStore(platform, link.choice)
  try {
    if (!(await stillHolds(store, link, header))) return null
    const notice = await fetchNotice(platform.crypto, store, header)
    return { link, as: notice === null ? 'first' : 'following', notice }
  } catch (error) {
    if (!(error instanceof StoreError || error instanceof SyncStopped)) throw error
    return { link, as: 'cutOff', notice: null }
  }
}

/** Brings every commit and chunk of the store that the vault is leaving onto this device. */
export function drainStore(vault: VaultContext, link: StoreLink, job: JobOptions): Promise<void> {
  const { db, platform } = vault
  const store = openStore(platform, link.choice)
  const pause = pauseFor(platform.clock, job)
  let { token } = readProgress(db)
  let done = 0

  /** True when that brought anything new. */
  async function pullToEnd(): Promise<boolean> {
    const before = lastSeq(db)
    for (let more = true; more; await pause(done)) {
      const page = await store.pull(token).catch((error: unknown) => {
        if (!failedWith(error, 'tokenExpired')) throw error
        return store.pull(null)
      })
      db.transaction(() => receiveCommits(db, page.commits))
      token = page.token
      more = page.more
    }
    await indexAll(vault, vault.key)
    await reviewContents(vault)
    return lastSeq(db) > before
  }

  async function obtain(keys: readonly RecordKey[]): Promise<void> {
    for (const [position, key] of keys.entries()) {
      if ((await obtainChunk(vault, store, key)) === 'unreachable') throw new StoreError('offline')
      done = Math.max(done, (position + 1) / keys.length)
      await pause(done)
    }
  }

  return inWords(link.choice, async () => {
    await pullToEnd()
    // Those already here too: this is the last chance to replace one that has gone bad.
    await obtain(chunksOfVault(db))
    while (await pullToEnd()) await obtain(wantedChunks(db, [], ALL))
  })
}

export async function deliverFarewell(
  platform: Platform,
  { link, header }: Holding,
  notice: string,
): Promise<void> {
  const store = openStore(platform, link.choice)
  if (await stillHolds(store, link, header))
    await store.push([], [{ ...noticeKey(header), bytes: platform.crypto.fromBase64(notice) }])
}
