import type { VaultKey } from '../crypto/vaultKey'
import type { ScratchFile } from '../ports/disk'
import { MAX_COMMIT_LENGTH } from '../ports/syncStore'
import { backupError } from './errors'
import { HEAD_LENGTH, type BackupFile } from './head'

/** In the order they appear in a backup. */
export const KIND = { manifest: 1, commits: 2, chunk: 3, end: 4 }

export type Position = { offset: number; count: number }

export type Frame = { kind: number; payload: Uint8Array; next: Position }

export const FIRST_FRAME: Position = { offset: HEAD_LENGTH, count: 0 }

const PREFIX_LENGTH = 5
const MAX_FRAME_LENGTH = 2 * MAX_COMMIT_LENGTH

const framePlace = (count: number, kind: number): string => `backup|${count}|${kind}`

export type FrameWriter = (kind: number, payload: Uint8Array) => Promise<void>

export function createFrameWriter(key: VaultKey, file: ScratchFile): FrameWriter {
  let count = 0
  return (kind, payload) => {
    const sealed = key.sealBytes(framePlace(count++, kind), payload)
    const frame = new Uint8Array(PREFIX_LENGTH + sealed.length)
    frame[0] = kind
    new DataView(frame.buffer).setUint32(1, sealed.length)
    frame.set(sealed, PREFIX_LENGTH)
    return file.append(frame)
  }
}

export async function readFrame(key: VaultKey, file: BackupFile, at: Position): Promise<Frame> {
  const prefix = await readExactly(file, at.offset, PREFIX_LENGTH)
  const kind = prefix[0]!
  const length = new DataView(prefix.buffer, prefix.byteOffset).getUint32(1)
  if (length > MAX_FRAME_LENGTH) throw backupError('backupDamaged')
  const start = at.offset + PREFIX_LENGTH
  const payload = key.openBytes(framePlace(at.count, kind), await readExactly(file, start, length))
  if (!payload) throw backupError('backupDamaged')
  return { kind, payload, next: { offset: start + length, count: at.count + 1 } }
}

async function readExactly(file: BackupFile, offset: number, length: number): Promise<Uint8Array> {
  const bytes = offset + length <= file.size ? await file.read(offset, length) : null
  if (bytes?.length !== length) throw backupError('backupCutOff')
  return bytes
}
