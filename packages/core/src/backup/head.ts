import { digest } from '@mortise/formats/crypto'
import { createVaultKey, KEY_LENGTH, type VaultKey } from '../crypto/vaultKey'
import type { Crypto } from '../ports/crypto'
import type { OutsideFile } from '../ports/disk'
import { backupError } from './errors'
import { normalizePassphrase } from './passphrase'

export type BackupFile = Pick<OutsideFile, 'size' | 'read'>

const MAGIC = 'mortise-backup'
const BACKUP_FORMAT = 1

/** Where each field starts. */
const AT = { format: 14, cost: 15, salt: 18, wrappedKey: 50, checksum: 110 }
export const HEAD_LENGTH = 142

/** log2 N, r and p for scrypt: 128 MiB. */
const COST = [17, 8, 1]
const KEY_PLACE = 'backup|head|key'

export async function makeHead(
  crypto: Crypto,
  vaultKey: Uint8Array,
  passphrase: string,
): Promise<Uint8Array> {
  const head = new Uint8Array(HEAD_LENGTH)
  head.set(crypto.encodeUtf8(MAGIC))
  head[AT.format] = BACKUP_FORMAT
  head.set(COST, AT.cost)
  head.set(crypto.randomBytes(AT.wrappedKey - AT.salt), AT.salt)
  const wrapping = await wrappingKey(crypto, head, passphrase)
  head.set(wrapping.sealBytes(KEY_PLACE, vaultKey), AT.wrappedKey)
  wrapping.release()
  head.set(checksum(crypto, head), AT.checksum)
  return head
}

/** Needs no passphrase, so the wrong file is turned away before the user is asked for one. */
export async function readHead(crypto: Crypto, file: BackupFile): Promise<Uint8Array> {
  const head = await file.read(0, Math.min(file.size, HEAD_LENGTH))
  if (crypto.decodeUtf8(head.subarray(0, AT.format)) !== MAGIC) throw backupError('notABackup')
  if ((head[AT.format] ?? 0) > BACKUP_FORMAT) throw backupError('newerFormat')
  if (head.length < HEAD_LENGTH) throw backupError('backupCutOff')
  // Without the checksum, a damaged head would look like a wrong passphrase.
  if (crypto.toHex(checksum(crypto, head)) !== crypto.toHex(head.subarray(AT.checksum)))
    throw backupError('backupDamaged')
  return head
}

export async function unwrapVaultKey(
  crypto: Crypto,
  file: BackupFile,
  passphrase: string,
): Promise<Uint8Array> {
  const head = await readHead(crypto, file)
  const wrapping = await wrappingKey(crypto, head, passphrase)
  const vaultKey = wrapping.openBytes(KEY_PLACE, head.subarray(AT.wrappedKey, AT.checksum))
  wrapping.release()
  if (!vaultKey) throw backupError('wrongPassphrase')
  return vaultKey
}

/** Differs for every backup, so frames can't be moved from one to another. */
export function frameKey(crypto: Crypto, head: Uint8Array, vaultKey: Uint8Array): VaultKey {
  const info = `mortise|backup|${crypto.toHex(head.subarray(AT.checksum))}`
  return intoHandle(crypto, crypto.hkdf(vaultKey, info, KEY_LENGTH))
}

async function wrappingKey(crypto: Crypto, head: Uint8Array, typed: string): Promise<VaultKey> {
  const [logN = 0, r = 0, p = 0] = head.subarray(AT.cost, AT.salt)
  if (logN > 18 || r > 8 || p > 4) throw backupError('backupTooCostly')
  if (logN < 1 || r < 8 || p < 1) throw backupError('backupDamaged')
  const passphrase = crypto.encodeUtf8(normalizePassphrase(typed))
  const salt = head.subarray(AT.salt, AT.wrappedKey)
  return intoHandle(
    crypto,
    await crypto.scrypt(passphrase, salt, { N: 2 ** logN, r, p }, KEY_LENGTH),
  )
}

function intoHandle(crypto: Crypto, bytes: Uint8Array): VaultKey {
  const key = createVaultKey(crypto, 'backup', bytes)
  bytes.fill(0)
  return key
}

function checksum(crypto: Crypto, head: Uint8Array): Uint8Array {
  return digest(crypto, 'sha256', head.subarray(0, AT.checksum))
}
