import { moveChunks, wantedChunks } from '../db/chunks'
import type { RecordKey, SyncStore } from '../ports/syncStore'
import type { VaultContext } from '../vault/context'
import { openLocalChunk, readSealedChunk } from './chunks'
import { downloadChunk } from './download'

const AT_ONCE = 4
const KEYS_PER_QUESTION = 200
const FIRST_WAIT_MS = 2_000
const LONGEST_WAIT_MS = 300_000

/**
 * Returns the step that downloads a few wanted chunks, which gives false once each file has had its
 * turn. A store doesn't announce chunks, so files that it lacked get another turn after a growing wait.
 */
export function createDownloader(context: VaultContext): (store: SyncStore) => Promise<boolean> {
  const lacking = new Set<string>()
  let wait = FIRST_WAIT_MS
  let cancelTimer: (() => void) | null = null
  let locked = false
  context.onLock(() => {
    locked = true
    cancelTimer?.()
  })

  function endPass(): void {
    cancelTimer?.()
    if (lacking.size === 0) wait = FIRST_WAIT_MS
    else if (!locked) {
      cancelTimer = context.platform.clock.after(wait, () => {
        wait = Math.min(wait * 2, LONGEST_WAIT_MS)
        context.sync.request()
      })
    }
    lacking.clear()
  }

  /** False when the store lacks it. */
  async function bring(store: SyncStore, key: RecordKey): Promise<boolean> {
    // It can be on the disk already, after a kill or after the database was rebuilt.
    if (!(await openLocalChunk(context, key)))
      return (await downloadChunk(context, store, key)) !== 'absent'
    moveChunks(context.db, [key], 'wanted', 'unchecked')
    return true
  }

  /** Files are added in batches, so where one isn't uploaded yet, one question saves many fetches. */
  async function skipMissing(store: SyncStore): Promise<void> {
    const next = wantedChunks(context.db, Array.from(lacking), KEYS_PER_QUESTION)
    const firsts = next.filter((key, position) => key.entityId !== next[position - 1]?.entityId)
    if (firsts.length === 0) return
    for (const key of await store.missingRecords(firsts))
      if (!(await readSealedChunk(context, key))) lacking.add(key.entityId)
  }

  return async (store) => {
    const keys = wantedChunks(context.db, Array.from(lacking), AT_ONCE)
    if (keys.length === 0) endPass()
    const results = await Promise.allSettled(keys.map((key) => bring(store, key)))
    const lacked = lacking.size
    for (const [position, result] of results.entries()) {
      if (result.status === 'rejected') throw result.reason
      if (!result.value) lacking.add(keys[position]!.entityId)
      else wait = FIRST_WAIT_MS
    }
    if (lacking.size > lacked) await skipMissing(store)
    return keys.length > 0
  }
}
