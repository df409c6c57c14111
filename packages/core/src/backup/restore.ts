import { absorbVault } from '../absorb/absorb'
import type { AbsorbReport } from '../absorb/report'
import { outlastLock } from '../files/retained'
import { reviewContents } from '../files/review'
import { type JobOptions, partOf } from '../lib/job'
import type { Platform } from '../ports/platform'
import type { VaultContext } from '../vault/context'
import { unwrapVaultKey, type BackupFile } from './head'
import { keepBackup, keptBackup } from './kept'
import { openBackup, type OpenedBackup } from './open'

/** It outlasts a lock, and the opening of the vault that it fills. */
export type RestoreState =
  | { step: 'idle' }
  /** Waiting for its passphrase. */
  | { step: 'chosen'; name: string; size: number }
  /** Nothing has changed yet. */
  | { step: 'checking'; name: string; size: number; fraction: number }
  /** From here on it finishes by itself, after a kill too. */
  | { step: 'adding'; fraction: number }
  | { step: 'stalled'; message: string; canResume: boolean }
  | ({ step: 'done' } & Restored)

export type Restored = {
  report: AbsorbReport
  madeAt: number
  deviceName: string
  /** Files that the backup was made without. */
  lacking: number
  /** `report` then leaves out what was added before the interruption. */
  resumed: boolean
}

async function openKept(platform: Platform, size: number, job: JobOptions): Promise<OpenedBackup> {
  const { file, keyBytes } = await keptBackup(platform, size)
  return openBackup(platform, file, keyBytes, job)
}

/** Copies the backup into the app's storage, and checks all of that copy. */
export async function takeInBackup(
  platform: Platform,
  file: BackupFile,
  passphrase: string,
  job: JobOptions,
): Promise<OpenedBackup> {
  const keyBytes = await unwrapVaultKey(platform.crypto, file, passphrase)
  try {
    await keepBackup(platform, file, keyBytes, partOf(job, 0, 0.5))
  } finally {
    keyBytes.fill(0)
  }
  return openKept(platform, file.size, partOf(job, 0.5, 1))
}

/** Adds the backup that was taken in, and overwrites nothing. Without `opened` it is read afresh. */
export function addBackup(
  context: VaultContext,
  { size, opened }: { size: number; opened: OpenedBackup | null },
  job: JobOptions,
): Promise<Restored> {
  return outlastLock(context, async (vault) => {
    const backup = opened ?? (await openKept(vault.platform, size, partOf(job, 0, 0)))
    try {
      const report = await absorbVault(backup.source, vault, job)
      await reviewContents(vault)
      const { madeAt, deviceName, totals } = backup
      return { report, madeAt, deviceName, lacking: totals.lacking.length, resumed: !opened }
    } finally {
      backup.close()
      vault.sync.request()
    }
  })
}
