import { detectType } from '@mortise/formats/detect'
import type { ByteSource } from '@mortise/formats/source'
import { randomUuid } from '../crypto/ids'
import { addChunks } from '../db/chunks'
import type { Content } from '../entities/file'
import { type JobOptions, pauseFor } from '../lib/job'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { CHUNK_SIZE, chunkKeys, chunkPlace, discardStaged, writeChunk } from './chunks'
import { fileError } from './errors'
import { outlastLock, type RetainedVault } from './retained'
import { spareFromSweep } from './scratch'

export const MAX_FILE_SIZE = 100 * CHUNK_SIZE

const WRITES_AT_ONCE = 8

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
    const keys = files.flatMap(({ size }, at) =>
      size > MAX_FILE_SIZE ? [] : chunkKeys(ids[at]!, size),
    )
    addChunks(context.db, keys, 'staged')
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
  const { name, size } = file
  if (size > MAX_FILE_SIZE) throw fileError('tooLarge')
  const source = strictSource(file)
  const sha256 = await sealChunks(vault, id, source, job)
  const { type, mime } = await detectType(source, name)
  return { name, size, sha256, type, mime }
}

/** Reads one chunk ahead and writes several behind, so the cipher never waits for the disk. */
export async function sealChunks(
  vault: RetainedVault,
  id: string,
  { size, read }: ByteSource,
  job: JobOptions,
): Promise<string> {
  const { crypto, clock } = vault.platform
  const pause = pauseFor(clock, job)
  const hasher = crypto.hasher('sha256')
  const readAt = (offset: number): Promise<Uint8Array> =>
    awaitedLater(read(offset, Math.min(CHUNK_SIZE, size - offset)))
  const writes: Promise<void>[] = []
  let reading = readAt(0)
  try {
    for (const key of chunkKeys(id, size)) {
      const offset = key.index * CHUNK_SIZE
      await pause(offset / size)
      const plain = await reading
      if (offset + CHUNK_SIZE < size) reading = readAt(offset + CHUNK_SIZE)
      hasher.update(plain)
      const bytes = vault.key.sealBytes(chunkPlace(key), plain)
      if (writes.length === WRITES_AT_ONCE) await writes.shift()
      writes.push(awaitedLater(writeChunk(vault, { ...key, bytes })))
    }
    await Promise.all([reading, ...writes])
  } finally {
    // A write that landed after the clean-up would stay on the disk for good.
    await Promise.allSettled([reading, ...writes])
  }
  return crypto.toHex(hasher.digest())
}

/** Keeps an early failure from being reported as unhandled. */
function awaitedLater<Result>(promise: Promise<Result>): Promise<Result> {
  promise.catch(() => {})
  return promise
}
