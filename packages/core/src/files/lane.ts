import { chunksIn, moveChunks, type ChunkState } from '../db/chunks'
import { StoreError, type RecordKey, type SealedRecord, type SyncStore } from '../ports/syncStore'
import type { Lane } from '../sync/types'
import type { VaultContext } from '../vault/context'
import { chunkNews } from './chunkNews'
import { obtainChunk } from './download'
import { createDownloader } from './downloader'
import { reviewContents } from './review'

const KEYS_PER_CALL = 200
const CHUNKS_PER_PUSH = 4

/** Keeps the store's chunks and this device's in step. Its progress is in the database, so it resumes. */
export function createChunkLane(context: VaultContext): Lane {
  const { db } = context
  const download = createDownloader(context)
  let refusal: StoreError | null = null

  function announce(keys: readonly RecordKey[]): void {
    for (const id of new Set(keys.map((key) => key.entityId))) chunkNews(db).emit(id)
  }

  const deleting = (from: ChunkState, to: ChunkState) => async (store: SyncStore) => {
    const keys = chunksIn(db, from, KEYS_PER_CALL)
    if (keys.length === 0) return false
    await store.deleteRecords(keys)
    moveChunks(db, keys, from, to)
    return true
  }

  async function check(store: SyncStore): Promise<boolean> {
    const keys = chunksIn(db, 'unchecked', KEYS_PER_CALL)
    if (keys.length === 0) return false
    moveChunks(db, await store.missingRecords(keys), 'unchecked', 'unsent')
    moveChunks(db, keys, 'unchecked', 'synced')
    announce(keys)
    return true
  }

  async function upload(store: SyncStore): Promise<boolean> {
    const keys = refusal ? [] : chunksIn(db, 'unsent', CHUNKS_PER_PUSH)
    if (keys.length === 0) return false
    const records: SealedRecord[] = []
    for (const key of keys) {
      // Opened first, since a store would keep a damaged copy for good.
      const chunk = await obtainChunk(context, store, key)
      if (typeof chunk !== 'string') records.push({ ...key, bytes: chunk.sealed })
    }
    try {
      await store.push([], records)
    } catch (error) {
      if (!(error instanceof StoreError) || error.failure !== 'quota') throw error
      // A full store still serves downloads, so this is reported once they are done.
      refusal = error
      return false
    }
    moveChunks(db, records, 'unsent', 'synced')
    announce(keys)
    return true
  }

  const byUrgency = [
    deleting('doomed', 'gone'),
    deleting('mended', 'unsent'),
    check,
    upload,
    download,
  ]

  return {
    async step(store) {
      await reviewContents(context)
      for (const work of byUrgency) if (await work(store)) return true
      const refused = refusal
      refusal = null
      if (refused) throw refused
      return false
    },
  }
}
