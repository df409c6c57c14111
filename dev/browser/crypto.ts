import type { Cipher, Crypto } from '@mortise/core/ports/crypto'
import { gcm } from '@noble/ciphers/aes.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha1 } from '@noble/hashes/legacy.js'
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js'
import { scryptAsync } from '@noble/hashes/scrypt.js'
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js'
import { concatBytes, randomBytes } from '@noble/hashes/utils.js'
import { base64, hex } from '@scure/base'

const HASHES = { sha1, sha256, sha384, sha512 }
const NONCE = 12

const encoder = new TextEncoder()
// A value may begin with a byte order mark, which the decoder would otherwise drop.
const decoder = new TextDecoder('utf-8', { ignoreBOM: true })

const cipher = (key: Uint8Array): Cipher => ({
  seal: (nonce, associatedData, plain) =>
    concatBytes(nonce, gcm(key, nonce, associatedData).encrypt(plain)),
  open(associatedData, sealed) {
    try {
      return gcm(key, sealed.subarray(0, NONCE), associatedData).decrypt(sealed.subarray(NONCE))
    } catch {
      return null
    }
  },
})

/** WebCrypto can't serve here, because the port's cipher is synchronous. */
export const browserCrypto: Crypto = {
  cipher,
  randomBytes,
  hasher: (hash) => HASHES[hash].create(),
  hmac: (hash, key, message) => hmac(HASHES[hash], key, message),
  hkdf: (secret, info, length) => hkdf(sha256, secret, undefined, encoder.encode(info), length),
  pbkdf2: (hash, password, salt, c, dkLen) =>
    pbkdf2Async(HASHES[hash], password, salt, { c, dkLen }),
  scrypt: (password, salt, cost, dkLen) => scryptAsync(password, salt, { ...cost, dkLen }),
  toBase64: base64.encode,
  fromBase64(text) {
    try {
      return base64.decode(text)
    } catch {
      return new Uint8Array()
    }
  },
  toHex: hex.encode,
  encodeUtf8: (text) => encoder.encode(text),
  decodeUtf8: (bytes) => decoder.decode(bytes),
}
