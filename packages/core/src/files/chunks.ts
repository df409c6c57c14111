import type { VaultKey } from '../crypto/vaultKey'
import { dropStaged, setChunkState, stagedItems } from '../db/chunks'
import { hasCode } from '../lib/errors'
import type { Database } from '../ports/database'
import type { Disk } from '../ports/disk'
import type { RecordKey, SealedRecord } from '../ports/syncStore'
import { chunkNews } from './chunkNews'

export const CHUNK_SIZE = 1024 * 1024

/** Where one vault keeps its sealed chunks. */
export type ChunkHome = { platform: { disk: Disk }; vaultId: string; db: Database }

/** Attachments are sealed under the same name, so a chunk can be opened without its commit. */
export function chunkPlace({ entityId, index }: RecordKey): string {
  return `file|${entityId}|chunk:${index}`
}

export function chunkKeys(entityId: string, size: number): RecordKey[] {
  return Array.from({ length: Math.ceil(size / CHUNK_SIZE) }, (_, index) => ({ entityId, index }))
}

// Ids come from stores and backups too, so none may name a path of its own choosing.
const segment = (id: string): string => id.replace(/[^\w-]/g, '_') || '_'
const vaultFolder = (vaultId: string): string => `chunks/${segment(vaultId)}`
const itemFolder = (home: ChunkHome, id: string): string =>
  `${vaultFolder(home.vaultId)}/${segment(id)}`
const chunkPath = (home: ChunkHome, key: RecordKey): string =>
  `${itemFolder(home, key.entityId)}/${key.index}`

export function readSealedChunk(home: ChunkHome, key: RecordKey): Promise<Uint8Array | null> {
  return home.platform.disk.read(chunkPath(home, key))
}

export type OpenChunk = { sealed: Uint8Array; plain: Uint8Array }

/** Null when this device has no copy that passes its tag. */
export async function openLocalChunk(
  home: ChunkHome & { key: VaultKey },
  chunk: RecordKey,
): Promise<OpenChunk | null> {
  const sealed = await readSealedChunk(home, chunk)
  const plain = sealed && home.key.openBytes(chunkPlace(chunk), sealed)
  return plain && { sealed, plain }
}

export function writeChunk(home: ChunkHome, record: SealedRecord): Promise<void> {
  return home.platform.disk.write(chunkPath(home, record), record.bytes)
}

/** Saves a chunk that came from elsewhere, unless its contents were removed in the meantime. */
export async function keepChunk(
  home: ChunkHome,
  record: SealedRecord,
  state: 'mended' | 'unchecked' | 'synced',
): Promise<void> {
  await writeChunk(home, record)
  if (!setChunkState(home.db, record, state)) await deleteItemChunks(home, record.entityId)
  chunkNews(home.db).emit(record.entityId)
}

export function deleteItemChunks(home: ChunkHome, itemId: string): Promise<void> {
  return home.platform.disk.remove(itemFolder(home, itemId))
}

export function deleteVaultChunks(disk: Disk, vaultId: string): Promise<void> {
  return disk.remove(vaultFolder(vaultId))
}

/** Deletes the chunks of those items that never got their commit. */
export async function discardStaged(home: ChunkHome, itemIds: readonly string[]): Promise<void> {
  const staged = new Set(stagedItems(home.db))
  for (const id of itemIds.filter((each) => staged.has(each))) {
    await deleteItemChunks(home, id)
    try {
      dropStaged(home.db, id)
    } catch (error) {
      // The rows are harmless, and the next launch drops them.
      if (!hasCode(error, 'diskFull')) throw error
    }
  }
}

/** For launch, before any import can be running. Needs no key. */
export async function sweepKilledImports(home: ChunkHome): Promise<void> {
  await discardStaged(home, stagedItems(home.db))
}
