import { vaultLocked } from '../lib/errors'
import type { Cipher, Crypto } from '../ports/crypto'

/**
 * A handle on a key. The bytes live in a closure, so no log, error or JSON can show them.
 * `place` is the associated data, `entity|id|field`: what was sealed for one place opens nowhere else.
 */
export type VaultKey = {
  readonly id: string
  sealBytes(place: string, plain: Uint8Array): Uint8Array
  openBytes(place: string, sealed: Uint8Array): Uint8Array | null
  /** Gives base64. */
  sealText(place: string, plain: string): string
  openText(place: string, sealed: string): string | null
  /** A keyed hash, for the few names that are stored in the clear. */
  blind(text: string): string
  /** Throws `locked` after `release`, for work that would go on with what it had decrypted. */
  requireHeld(): void
  /** A second handle, for work that must finish even if the vault locks. */
  retain(): VaultKey
  /** For dropping what was decrypted with this handle. */
  onRelease(forget: () => void): void
  /** Wipes this handle. Using it afterwards throws `locked`. */
  release(): void
}

export const KEY_LENGTH = 32
const NONCE_LENGTH = 12

type Material = { bytes: Uint8Array; cipher: Cipher; blinding?: Uint8Array }

export function createVaultKey(crypto: Crypto, id: string, key: Uint8Array): VaultKey {
  const bytes = new Uint8Array(key)
  let material: Material | null = { bytes, cipher: crypto.cipher(bytes) }
  const forgetters: (() => void)[] = []

  function held(): Material {
    if (!material) throw vaultLocked()
    return material
  }

  const sealBytes: VaultKey['sealBytes'] = (place, plain) =>
    held().cipher.seal(crypto.randomBytes(NONCE_LENGTH), crypto.encodeUtf8(place), plain)
  const openBytes: VaultKey['openBytes'] = (place, sealed) =>
    held().cipher.open(crypto.encodeUtf8(place), sealed)

  return {
    id,
    sealBytes,
    openBytes,
    sealText: (place, plain) => crypto.toBase64(sealBytes(place, crypto.encodeUtf8(plain))),
    openText(place, sealed) {
      const plain = openBytes(place, crypto.fromBase64(sealed))
      return plain && crypto.decodeUtf8(plain)
    },
    blind(text) {
      const keys = held()
      keys.blinding ??= crypto.hkdf(keys.bytes, 'mortise|blind', KEY_LENGTH)
      return crypto.toHex(
        crypto.hmac('sha256', keys.blinding, crypto.encodeUtf8(text)).subarray(0, 12),
      )
    },
    requireHeld: () => void held(),
    retain: () => createVaultKey(crypto, id, held().bytes),
    onRelease: (forget) => void forgetters.push(forget),
    release() {
      material?.bytes.fill(0)
      material?.blinding?.fill(0)
      material = null
      for (const forget of forgetters.splice(0)) forget()
    },
  }
}
