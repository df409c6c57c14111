import { randomUuid } from '../crypto/ids'
import { addChunks } from '../db/chunks'
import type { OutsideFile } from '../ports/disk'
import { chunkKeys, discardStaged, openLocalChunk } from './chunks'
import { fileError } from './errors'
import type { RetainedVault } from './retained'
import { MAX_FILE_SIZE, sealChunks, strictSource } from './stage'

/** A file as sealed chunks that have no commit, so they never sync and the next launch deletes them. */
export type PutAway = { id: string; name: string; size: number }

export async function putAway(vault: RetainedVault, file: OutsideFile): Promise<PutAway> {
  const { name, size } = file
  if (size > MAX_FILE_SIZE) throw fileError('tooLarge')
  const id = randomUuid(vault.platform.crypto)
  addChunks(vault.db, chunkKeys(id, size), 'staged')
  try {
    await sealChunks(vault, id, strictSource(file), {})
  } catch (error) {
    await discardStaged(vault, [id])
    throw error
  }
  return { id, name, size }
}

/** The chunks stay until `discardStaged`. */
export async function bringOut(
  vault: RetainedVault,
  { id, name, size }: PutAway,
): Promise<OutsideFile> {
  const file = await vault.platform.scratch.create(name)
  try {
    for (const key of chunkKeys(id, size)) {
      const chunk = await openLocalChunk(vault, key)
      if (!chunk) throw fileError('unreadable')
      await file.append(chunk.plain)
    }
  } catch (error) {
    await file.release()
    throw error
  }
  // A scratch file's own name has been made safe for the disk.
  return { ...file, name }
}
