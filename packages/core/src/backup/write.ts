import { eachCommitPage } from '../absorb/source'
import { chunksOfVault } from '../db/chunks'
import { lastSeq } from '../db/commits'
import { refetchAgain } from '../db/mismatches'
import { CHUNK_SIZE } from '../files/chunks'
import { obtainChunk } from '../files/download'
import { indexAll, type RetainedVault } from '../files/retained'
import { reviewContents } from '../files/review'
import { type JobOptions, partOf, pauseFor } from '../lib/job'
import { openCommit } from '../log/commit'
import type { ScratchFile } from '../ports/disk'
import { StoreError, type SealedCommit } from '../ports/syncStore'
import { withKeyBytes } from '../setup/keys'
import { fetchWhole } from '../sync/mismatches'
import { createFrameWriter, KIND, type FrameWriter } from './frames'
import { frameKey, makeHead } from './head'
import { encodeChunk, encodeJson, type Manifest, type Totals } from './payloads'

/** Streams the whole log and every chunk that can be had into `file`. Counts the commits that won't open. */
export async function writeBackup(
  vault: RetainedVault,
  manifest: Manifest,
  passphrase: string,
  file: ScratchFile,
  job: JobOptions,
): Promise<number> {
  const { db } = vault
  const { crypto } = vault.platform
  const { head, frames } = await withKeyBytes(vault.platform, manifest.header, async (keyBytes) => {
    const made = await makeHead(crypto, keyBytes, passphrase)
    return { head: made, frames: frameKey(crypto, made, keyBytes) }
  })
  try {
    const write = createFrameWriter(frames, file)
    await file.append(head)
    await write(KIND.manifest, encodeJson(crypto, manifest))
    // A thousand commits take about as long as one chunk.
    const share = lastSeq(db) / (1 + lastSeq(db) + 1000 * chunksOfVault(db).length)
    const { commits, damaged } = await writeCommits(vault, write, partOf(job, 0, share))
    // After the commits, so that every file they add is either written or named as lacking.
    const totals: Totals = { commits, ...(await writeChunks(vault, write, partOf(job, share, 1))) }
    await write(KIND.end, encodeJson(crypto, totals))
    return damaged
  } finally {
    frames.release()
  }
}

/** A copy here can go bad unnoticed, since screens read the index. One that can't be replaced is kept. */
async function writeCommits(
  { db, key, platform, sync }: RetainedVault,
  write: FrameWriter,
  job: JobOptions,
): Promise<{ commits: number; damaged: number }> {
  const pause = pauseFor(platform.clock, job)
  const counts = { commits: 0, damaged: 0 }
  let store = sync.store()

  function giveUpOnStore(error: unknown): null {
    if (!(error instanceof StoreError)) throw error
    return (store = null)
  }

  async function replacementFor(commit: SealedCommit): Promise<SealedCommit> {
    const whole = store && (await fetchWhole(store, key, commit.id).catch(giveUpOnStore))
    if (whole) {
      refetchAgain(db, commit.id)
      sync.request()
    } else counts.damaged++
    return whole ?? commit
  }

  await eachCommitPage(db, async (page, done) => {
    const checked: SealedCommit[] = []
    for (const commit of page) {
      const { state } = openCommit(key, commit)
      checked.push(state === 'open' || state === 'newer' ? commit : await replacementFor(commit))
    }
    for (const group of bySize(checked))
      await write(KIND.commits, encodeJson(platform.crypto, group))
    counts.commits += page.length
    await pause(done)
  })
  return counts
}

async function writeChunks(
  vault: RetainedVault,
  write: FrameWriter,
  job: JobOptions,
): Promise<Omit<Totals, 'commits'>> {
  const { db, platform } = vault
  const pause = pauseFor(platform.clock, job)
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
    await pause((position + 1) / keys.length)
  }
  return { chunks, lacking: Array.from(lacking) }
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
