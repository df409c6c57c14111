import { detectType } from '@mortise/formats/detect'
import type { ByteSource } from '@mortise/formats/source'
import { randomUuid } from '../crypto/ids'
import { addChunks } from '../db/chunks'
import type { Content } from '../entities/file'
import { checkpoint, type JobOptions } from '../lib/job'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { CHUNK_SIZE, chunkKeys, chunkPlace, discardStaged, writeChunk } from './chunks'
import { fileError } from './errors'
import { outlastLock, type RetainedVault } from './retained'
import { spareFromSweep } from './scratch'

export const MAX_FILE_SIZE = 100 * CHUNK_SIZE

/**
 * Runs an import, giving it a new id for each file. However it ends, the files are released and
 * chunks that got no commit are deleted.
 */
export async function runImport<Result>(
  context: VaultContext,
  files: readonly OutsideFile[],
  work: (vault: RetainedVault, ids: string[]) => Promise<Result>,
): Promise<Result> {
  const { crypto, scratch, reportError } = context.platform
  const ids = files.map(() => randomUuid(crypto))
  const stopSparing = spareFromSweep(scratch, files)
  try {
    return await outlastLock(context, (vault) => work(vault, ids))
  } finally {
    stopSparing()
    // The next launch sweeps whatever can't be deleted now.
    for (const file of files) await file.release().catch(reportError)
    await discardStaged(context, ids).catch(reportError)
  }
}

/** Gives exactly the bytes asked for, or says that the file can't be read. */
export function strictSource(file: OutsideFile): ByteSource {
  return {
    size: file.size,
    async read(offset, length) {
      // One byte more at the end shows a file that is longer than its picker said.
      const extra = offset + length === file.size ? 1 : 0
      const bytes = await file.read(offset, length + extra).catch(() => {
        throw fileError('sourceUnreadable')
      })
      if (bytes.length !== length) throw fileError('sourceUnreadable')
      return bytes
    },
  }
}

/** Seals a file into chunks, which stay `staged` until a commit creates the item `id`. */
export async function stageFile(
  vault: RetainedVault,
  id: string,
  file: OutsideFile,
  job: JobOptions,
): Promise<Content> {
  const { crypto, clock } = vault.platform
  const { name, size } = file
  if (size > MAX_FILE_SIZE) throw fileError('tooLarge')
  const source = strictSource(file)
  if (size === 0) await source.read(0, 0)
  const keys = chunkKeys(id, size)
  addChunks(vault.db, keys, 'staged')
  const hasher = crypto.hasher('sha256')
  for (const key of keys) {
    const offset = key.index * CHUNK_SIZE
    await clock.breathe()
    checkpoint(job, offset / size)
    const plain = await source.read(offset, Math.min(CHUNK_SIZE, size - offset))
    hasher.update(plain)
    await writeChunk(vault, { ...key, bytes: vault.key.sealBytes(chunkPlace(key), plain) })
  }
  const { type, mime } = await detectType(source, name)
  return { name, size, sha256: crypto.toHex(hasher.digest()), type, mime }
}
