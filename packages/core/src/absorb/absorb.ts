import type { VaultKey } from '../crypto/vaultKey'
import { chunkState, isChunkHere } from '../db/chunks'
import { readDraft, writeDraft } from '../db/drafts'
import { enqueueCommit } from '../db/outbox'
import { chunkPlace, keepChunk, openLocalChunk } from '../files/chunks'
import { indexAll } from '../files/retained'
import { storedItems } from '../files/stored'
import { type JobOptions, pauseFor } from '../lib/job'
import type { Log } from '../log/log'
import type { Database } from '../ports/database'
import type { Platform } from '../ports/platform'
import type { SealedCommit, SealedRecord } from '../ports/syncStore'
import { draftPlace } from '../vault/drafts'
import { absorbCommits, type Keys } from './commits'
import { emptyReport, type AbsorbReport } from './report'
import type { AbsorbSource } from './source'

export type AbsorbTarget = {
  platform: Pick<Platform, 'disk' | 'clock'>
  vaultId: string
  db: Database
  key: VaultKey
  /** The log that screens watch while the vault is unlocked, or else one on this handle. */
  logFor(key: VaultKey): Log
}

/**
 * Adds another vault's commits, chunks and drafts to this one, re-sealed under its key with ids and
 * clocks kept. Nothing readable is overwritten, so running it again resumes it.
 */
export async function absorbVault(
  source: AbsorbSource,
  target: AbsorbTarget,
  job: JobOptions = {},
): Promise<AbsorbReport> {
  const { db, platform } = target
  const keys = { from: source.key.retain(), to: target.key.retain() }
  const report = emptyReport()
  const pause = pauseFor(platform.clock, job)

  try {
    const cures: SealedCommit[] = []
    try {
      await source.eachCommitPage(async (page, done) => {
        cures.push(...absorbCommits(db, keys, page, report))
        await pause(done * 0.4)
      })
    } finally {
      // Before any chunk, since the index says which contents were removed permanently.
      await indexAll(target, keys.to)
    }
    for (const cure of cures) {
      heal(target, keys.to, cure)
      await pause(0.4)
    }
    report.healed = cures.length
    await source.eachChunk(async (record, done) => {
      await absorbChunk(target, keys, record, report)
      await pause(0.4 + done * 0.6)
    })
    absorbDrafts(source, db, keys, report)
    job.onProgress?.(1)
    return report
  } finally {
    keys.from.release()
    keys.to.release()
  }
}

function heal(target: AbsorbTarget, key: VaultKey, cure: SealedCommit): void {
  target.db.transaction(() => {
    enqueueCommit(target.db, cure.id)
    target.logFor(key).index.heal(cure)
  })
}

async function absorbChunk(
  target: AbsorbTarget,
  { from, to }: Keys,
  record: SealedRecord,
  report: AbsorbReport,
): Promise<void> {
  if (storedItems(target.logFor(to), [record.entityId])[0]?.values.removed) return
  if (isChunkHere(target.db, record) && (await openLocalChunk({ ...target, key: to }, record)))
    return
  const place = chunkPlace(record)
  const plain = from.openBytes(place, record.bytes)
  if (!plain) {
    report.unopened.chunks++
    return
  }
  const bytes = from.id === to.id ? record.bytes : to.sealBytes(place, plain)
  const state = chunkState(target.db, record) === 'damaged' ? 'mended' : 'unchecked'
  await keepChunk(target, { ...record, bytes }, state)
  report.chunks++
}

function absorbDrafts(source: AbsorbSource, db: Database, keys: Keys, report: AbsorbReport): void {
  for (const { name, sealed } of source.drafts()) {
    if (readDraft(db, name) !== null) continue
    const json = keys.from.openText(draftPlace(name), sealed)
    if (json === null) report.unopened.drafts++
    else writeDraft(db, name, keys.to.sealText(draftPlace(name), json))
  }
}
