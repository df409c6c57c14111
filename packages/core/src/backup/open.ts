import type { AbsorbSource, Visitor } from '../absorb/source'
import { createVaultKey, type VaultKey } from '../crypto/vaultKey'
import { spareFromSweep } from '../files/scratch'
import { type JobOptions, pauseFor } from '../lib/job'
import { FORMAT } from '../log/commit'
import type { OutsideFile } from '../ports/disk'
import type { Platform } from '../ports/platform'
import { keyFits } from '../setup/header'
import { backupError } from './errors'
import { FIRST_FRAME, KIND, readFrame, type Position } from './frames'
import { frameKey, readHead, type BackupFile } from './head'
import {
  commitsSchema,
  decodeChunk,
  decodeJson,
  manifestSchema,
  totalsSchema,
  type Manifest,
  type Totals,
} from './payloads'

export type OpenedBackup = Manifest & {
  totals: Totals
  /** The vault key, for the keychain of a device that never had it. `close` wipes it. */
  keyBytes: Uint8Array
  source: AbsorbSource
  close(): void
}

type Parts = Pick<Platform, 'crypto' | 'clock' | 'scratch'>

/** Where the frames of one kind start, and how many there are. */
type Runs = Map<number, { start: Position; frames: number }>

/**
 * For a file that was just picked, before its passphrase is asked for. It is then kept until it is
 * released, since the vault may lock while the user looks the passphrase up.
 */
export async function acceptBackup(platform: Parts, file: OutsideFile): Promise<OutsideFile> {
  const stopSparing = spareFromSweep(platform.scratch, [file])
  function release(): Promise<void> {
    stopSparing()
    return file.release()
  }
  try {
    await readHead(platform.crypto, file)
  } catch (error) {
    await release()
    throw error
  }
  return { ...file, release }
}

/** Checks every frame before it returns, so a bad backup is refused before anything is changed. */
export async function openBackup(
  platform: Parts,
  file: BackupFile,
  keyBytes: Uint8Array,
  job: JobOptions,
): Promise<OpenedBackup> {
  const { crypto } = platform
  const cleanUps = [(): void => void keyBytes.fill(0)]
  const close = (): void => cleanUps.forEach((cleanUp) => cleanUp())
  try {
    const head = await readHead(crypto, file)
    const frames = frameKey(crypto, head, keyBytes)
    cleanUps.push(frames.release)
    const { manifest, totals, runs } = await verify(platform, frames, file, job)
    const key = createVaultKey(crypto, manifest.header.keyId, keyBytes)
    cleanUps.push(key.release)
    if (!keyFits(key, manifest.header)) throw backupError('backupDamaged')

    async function each(kind: number, visit: Visitor<Uint8Array>): Promise<void> {
      const run = runs.get(kind)
      if (!run) return
      for (let done = 1, at = run.start; done <= run.frames; done++) {
        const frame = await readFrame(frames, file, at)
        await visit(frame.payload, done / run.frames)
        at = frame.next
      }
    }
    const source: AbsorbSource = {
      key,
      eachCommitPage: (visit) =>
        each(KIND.commits, (bytes, done) => visit(decodeJson(crypto, commitsSchema, bytes), done)),
      eachChunk: (visit) =>
        each(KIND.chunk, (bytes, done) => visit(decodeChunk(crypto, bytes), done)),
      drafts: () => [],
    }
    return { ...manifest, totals, keyBytes, source, close }
  } catch (error) {
    close()
    throw error
  }
}

async function verify(
  { crypto, clock }: Parts,
  key: VaultKey,
  file: BackupFile,
  job: JobOptions,
): Promise<{ manifest: Manifest; totals: Totals; runs: Runs }> {
  let frame = await readFrame(key, file, FIRST_FRAME)
  const manifest = decodeJson(crypto, manifestSchema, frame.payload)
  if (manifest.header.format > FORMAT) throw backupError('newerFormat')
  const pause = pauseFor(clock, job)
  const runs: Runs = new Map()
  while (frame.kind !== KIND.end) {
    const { kind: before, next: start } = frame
    await pause(start.offset / file.size)
    frame = await readFrame(key, file, start)
    if (frame.kind < before) throw backupError('backupDamaged')
    const run = runs.get(frame.kind) ?? { start, frames: 0 }
    runs.set(frame.kind, { ...run, frames: run.frames + 1 })
  }
  if (frame.next.offset !== file.size) throw backupError('backupDamaged')
  return { manifest, totals: decodeJson(crypto, totalsSchema, frame.payload), runs }
}
