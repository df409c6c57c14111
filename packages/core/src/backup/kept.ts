import { type JobOptions, pauseFor } from '../lib/job'
import type { Platform } from '../ports/platform'
import { backupError } from './errors'
import type { BackupFile } from './head'

// A picked file is out of reach after a kill, so a restore works from a copy of the app's own.
const FOLDER = 'restoring'
const KEY_ITEM = 'restoringKey'
const PIECE = 1024 * 1024

type Parts = Pick<Platform, 'clock' | 'crypto' | 'disk' | 'keyStore'>

export async function keepBackup(
  { clock, crypto, disk, keyStore }: Parts,
  file: BackupFile,
  keyBytes: Uint8Array,
  job: JobOptions,
): Promise<void> {
  const pause = pauseFor(clock, job)
  for (let offset = 0; offset < file.size; offset += PIECE) {
    const piece = await file.read(offset, Math.min(PIECE, file.size - offset))
    await disk.write(`${FOLDER}/${offset / PIECE}`, piece)
    await pause(offset / file.size)
  }
  await keyStore.setDeviceItem(KEY_ITEM, crypto.toBase64(keyBytes))
}

export async function keptBackup(
  { crypto, disk, keyStore }: Parts,
  size: number,
): Promise<{ file: BackupFile; keyBytes: Uint8Array }> {
  const key = await keyStore.getDeviceItem(KEY_ITEM)
  if (key === null) throw backupError('restoreLost')
  let last: { number: number; bytes: Uint8Array | null } | undefined

  async function read(offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length)
    for (let filled = 0; filled < length;) {
      const number = Math.floor((offset + filled) / PIECE)
      if (last?.number !== number) last = { number, bytes: await disk.read(`${FOLDER}/${number}`) }
      const start = (offset + filled) % PIECE
      const part = last.bytes?.subarray(start, start + length - filled)
      if (!part?.length) throw backupError('restoreLost')
      bytes.set(part, filled)
      filled += part.length
    }
    return bytes
  }

  return { file: { size, read }, keyBytes: crypto.fromBase64(key) }
}

/** The key is written last and deleted first, so there is none without the folder. */
export async function discardKeptBackup({ disk, keyStore }: Parts): Promise<void> {
  if ((await disk.list(FOLDER)).length === 0) return
  await keyStore.setDeviceItem(KEY_ITEM, null)
  await disk.remove(FOLDER)
}
