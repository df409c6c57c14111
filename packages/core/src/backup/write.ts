import { eachCommitPage } from '../absorb/source'
import { chunksOfVault } from '../db/chunks'
import { lastSeq } from '../db/commits'
import { CHUNK_SIZE } from '../files/chunks'
import { obtainChunk } from '../files/download'
import { pauseFor } from '../files/progress'
import { indexAll, type RetainedVault } from '../files/retained'
import { reviewContents } from '../files/review'
import type { JobOptions } from '../lib/job'
import type { ScratchFile } from '../ports/disk'
import type { SealedCommit } from '../ports/syncStore'
import { withKeyBytes } from '../setup/keys'
import { createFrameWriter, KIND, type FrameWriter } from './frames'
import { frameKey, makeHead } from './head'
import { encodeChunk, encodeJson, type Manifest, type Totals } from './payloads'

/** Streams the whole log and every chunk that can be had into `file`. */
export async function writeBackup(
  vault: RetainedVault,
  manifest: Manifest,
  passphrase: string,
  file: ScratchFile,
  job: JobOptions,
): Promise<void> {
  const { crypto } = vault.platform
  const { head, frames } = await withKeyBytes(vault.platform, manifest.header, async (keyBytes) => {
    const made = await makeHead(crypto, keyBytes, passphrase)
    return { head: made, frames: frameKey(crypto, made, keyBytes) }
  })
  try {
    const write = createFrameWriter(frames, file)
    await file.append(head)
    await write(KIND.manifest, encodeJson(crypto, manifest))
    await write(KIND.end, encodeJson(crypto, await writeContents(vault, write, job)))
  } finally {
    frames.release()
  }
}

async function writeContents(
  vault: RetainedVault,
  write: FrameWriter,
  job: JobOptions,
): Promise<Totals> {
  const { db, platform } = vault
  const pause = pauseFor(platform.clock, job)
  // A thousand commits take about as long as one chunk.
  const commitShare = lastSeq(db) / (lastSeq(db) + 1000 * chunksOfVault(db).length)
  let commits = 0
  await eachCommitPage(db, async (page, done) => {
    for (const group of bySize(page)) await write(KIND.commits, encodeJson(platform.crypto, group))
    commits += page.length
    await pause(done * commitShare)
  })

  // After the commits, so that every file they add is either written or named as lacking.
  await indexAll(vault, vault.key)
  await reviewContents(vault)
  const keys = chunksOfVault(db)
  const lacking = new Set<string>()
  let store = vault.sync.store()
  let chunks = 0
  for (const [position, key] of keys.entries()) {
    const chunk = await obtainChunk(vault, lacking.has(key.entityId) ? null : store, key)
    if (chunk === 'unreachable') store = null
    if (typeof chunk === 'string') lacking.add(key.entityId)
    else {
      await write(KIND.chunk, encodeChunk(platform.crypto, { ...key, bytes: chunk.sealed }))
      chunks++
    }
    await pause(commitShare + ((position + 1) / keys.length) * (1 - commitShare))
  }
  return { commits, chunks, lacking: Array.from(lacking) }
}

function bySize(commits: readonly SealedCommit[]): SealedCommit[][] {
  const groups: SealedCommit[][] = []
  let length = Infinity
  for (const { id, data } of commits) {
    if (length + data.length > CHUNK_SIZE) {
      groups.push([])
      length = 0
    }
    groups.at(-1)!.push({ id, data })
    length += data.length
  }
  return groups
}
