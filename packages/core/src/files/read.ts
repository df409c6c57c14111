import type { ByteSource } from '@mortise/formats/source'
import { chunkCounts } from '../db/chunks'
import { checkpoint, type JobOptions } from '../lib/job'
import type { RecordKey } from '../ports/syncStore'
import type { VaultContext } from '../vault/context'
import { CHUNK_SIZE, chunkKeys } from './chunks'
import { obtainChunk } from './download'
import { fileError } from './errors'
import { createRecent } from './recent'
import { requireContent } from './stored'

async function readChunk(context: VaultContext, key: RecordKey, size: number): Promise<Uint8Array> {
  const chunk = await obtainChunk(context, context.sync.store(), key)
  if (typeof chunk === 'string') {
    const damaged = chunk === 'damaged' || chunkCounts(context.db, key.entityId).damaged
    throw fileError(damaged ? 'unreadable' : 'notArrived')
  }
  if (chunk.plain.length !== Math.min(CHUNK_SIZE, size - key.index * CHUNK_SIZE))
    throw fileError('unreadable')
  return chunk.plain
}

/** Hands over the contents in order, then throws unless they match their SHA-256. */
export async function streamContents(
  context: VaultContext,
  id: string,
  take: (bytes: Uint8Array, offset: number) => Promise<void> | void,
  job: JobOptions = {},
): Promise<void> {
  const { crypto, clock } = context.platform
  const { size, sha256 } = requireContent(context.log, id)
  const hasher = crypto.hasher('sha256')
  for (const key of chunkKeys(id, size)) {
    const offset = key.index * CHUNK_SIZE
    if (offset > 0) await clock.breathe()
    checkpoint(job, offset / size)
    const bytes = await readChunk(context, key, size)
    hasher.update(bytes)
    await take(bytes, offset)
  }
  if (crypto.toHex(hasher.digest()) !== sha256) throw fileError('unreadable')
}

/** Returns the function that opens a file for random access. A read decrypts only the chunks it touches. */
export function createSources(context: VaultContext): (id: string) => ByteSource {
  // Readers take many small bites out of the same few chunks.
  const recent = createRecent<Uint8Array>(context, 4 * CHUNK_SIZE)

  return (id) => {
    const { size } = requireContent(context.log, id)
    return {
      size,
      async read(offset, length) {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)))
        for (let filled = 0; filled < bytes.length;) {
          if (filled >= CHUNK_SIZE) await context.platform.clock.breathe()
          const index = Math.floor((offset + filled) / CHUNK_SIZE)
          const chunk = await recent(`${id} ${index}`, () =>
            readChunk(context, { entityId: id, index }, size),
          )
          const start = (offset + filled) % CHUNK_SIZE
          const piece = chunk.subarray(start, start + bytes.length - filled)
          bytes.set(piece, filled)
          filled += piece.length
        }
        return bytes
      },
    }
  }
}
