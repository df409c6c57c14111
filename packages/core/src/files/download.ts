import { isChunkHere, setChunkState, moveChunks } from '../db/chunks'
import { StoreError, type RecordKey, type SyncStore } from '../ports/syncStore'
import { chunkNews } from './chunkNews'
import { chunkPlace, keepChunk, openLocalChunk, type OpenChunk } from './chunks'
import type { RetainedVault } from './retained'

/** A copy that fails its tag is fetched once more, in case it was damaged on the way. */
export async function downloadChunk(
  vault: RetainedVault,
  store: SyncStore,
  chunk: RecordKey,
): Promise<OpenChunk | 'absent' | 'damaged'> {
  for (let attempt = 0; attempt < 2; attempt++) {
    const sealed = await store.fetchRecord(chunk)
    if (!sealed) return 'absent'
    const plain = vault.key.openBytes(chunkPlace(chunk), sealed)
    if (!plain) continue
    await keepChunk(vault, { ...chunk, bytes: sealed }, 'synced')
    return { sealed, plain }
  }
  moveChunks(vault.db, [chunk], 'wanted', 'damaged')
  chunkNews(vault.db).emit(chunk.entityId)
  return 'damaged'
}

/** This device's copy, or else the store's. A copy here that has gone bad is replaced if it can be. */
export async function obtainChunk(
  vault: RetainedVault,
  store: SyncStore | null,
  chunk: RecordKey,
): Promise<OpenChunk | 'absent' | 'damaged' | 'unreachable'> {
  const wasHere = isChunkHere(vault.db, chunk)
  const local = await openLocalChunk(vault, chunk)
  if (local) return local
  const fetched = store ? await downloadChunk(vault, store, chunk).catch(unreachable) : 'absent'
  if (typeof fetched !== 'string' || !wasHere) return fetched
  // What the store is known to hold can still be downloaded later. Anything else was the only copy.
  moveChunks(vault.db, [chunk], 'synced', fetched === 'damaged' ? 'damaged' : 'wanted')
  if (isChunkHere(vault.db, chunk)) setChunkState(vault.db, chunk, 'damaged')
  chunkNews(vault.db).emit(chunk.entityId)
  return fetched
}

function unreachable(error: unknown): 'unreachable' {
  if (error instanceof StoreError) return 'unreachable'
  throw error
}
