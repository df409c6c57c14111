import { randomDeviceId, randomUuid } from '../crypto/ids'
import { createVaultKey, KEY_LENGTH, type VaultKey } from '../crypto/vaultKey'
import { hasCode, MortiseError } from '../lib/errors'
import type { Platform } from '../ports/platform'
import type { VaultHeader } from '../ports/syncStore'
import type { Lane } from '../sync/types'
import { headerFor, keyFits } from './header'

type Parts = Pick<Platform, 'crypto' | 'keyStore'>

/** Nothing announces a synced keychain item, so it is looked for this often. */
export const KEY_POLL_MS = 2000

const DEVICE_ID = 'deviceId'

/** The key is in the keychain before any header names it. */
export async function createKeyAndHeader({ crypto, keyStore }: Parts): Promise<VaultHeader> {
  const [vaultId, keyId] = [randomUuid(crypto), randomUuid(crypto)]
  const bytes = crypto.randomBytes(KEY_LENGTH)
  const key = createVaultKey(crypto, keyId, bytes)
  try {
    await keyStore.create(keyId, bytes)
    return headerFor(vaultId, key)
  } finally {
    key.release()
    bytes.fill(0)
  }
}

/** Null only when the key hasn't reached this device. */
export async function loadKey(
  { crypto, keyStore }: Parts,
  header: VaultHeader,
): Promise<VaultKey | null> {
  const bytes = await keyStore.get(header.keyId)
  if (!bytes) return null
  const key = bytes.length === KEY_LENGTH ? createVaultKey(crypto, header.keyId, bytes) : null
  bytes.fill(0)
  if (key && keyFits(key, header)) return key
  key?.release()
  throw new MortiseError(
    'keychain',
    'The key in your keychain doesn’t open this vault. Nothing has been changed.',
  )
}

export async function hasKey(parts: Parts, header: VaultHeader): Promise<boolean> {
  const key = await loadKey(parts, header)
  key?.release()
  return key !== null
}

/** For the few things that pass the key on. Its bytes are wiped afterwards. */
export async function withKeyBytes<Result>(
  { keyStore }: Parts,
  header: VaultHeader,
  work: (bytes: Uint8Array) => Promise<Result>,
): Promise<Result> {
  const bytes = await keyStore.get(header.keyId)
  if (!bytes) throw new MortiseError('keychain', 'This vault’s key is no longer in the keychain.')
  try {
    return await work(bytes)
  } finally {
    bytes.fill(0)
  }
}

/** Writes the synced item again, if an erase, a keychain reset or a change of account took it away. */
export async function shareKey(parts: Parts, header: VaultHeader): Promise<void> {
  if (await parts.keyStore.exists(header.keyId))
    await withKeyBytes(parts, header, (bytes) => parts.keyStore.create(header.keyId, bytes))
}

/** Once an unlock. Lanes run only while the store holds the vault, so an erased one's key stays gone. */
export function keySharing(parts: Parts, header: VaultHeader): Lane {
  let shared = false
  return {
    async step() {
      try {
        if (!shared) await shareKey(parts, header)
        shared = true
      } catch (error) {
        if (!hasCode(error, 'keychain')) throw error
      }
      return false
    },
  }
}

export async function loadDeviceId({ crypto, keyStore }: Parts): Promise<string> {
  const saved = await keyStore.getDeviceItem(DEVICE_ID)
  if (saved) return saved
  const id = randomDeviceId(crypto)
  await keyStore.setDeviceItem(DEVICE_ID, id)
  return id
}
