/** AES-256-GCM under one key. Sealed bytes are the 12-byte nonce, the ciphertext, then the 16-byte tag. */
export interface Cipher {
  seal(nonce: Uint8Array, associatedData: Uint8Array, plain: Uint8Array): Uint8Array
  /** Null when the tag doesn't match or the bytes are too short to hold one. */
  open(associatedData: Uint8Array, sealed: Uint8Array): Uint8Array | null
}

export type HashName = 'sha1' | 'sha256' | 'sha384' | 'sha512'

export interface Hasher {
  update(bytes: Uint8Array): void
  digest(): Uint8Array
}

export type ScryptCost = { N: number; r: number; p: number }

/** Encodings are here too, because a per-byte JavaScript loop is too slow without a JIT. */
export interface Crypto {
  randomBytes(length: number): Uint8Array
  cipher(key: Uint8Array): Cipher
  hasher(hash: HashName): Hasher
  hmac(hash: HashName, key: Uint8Array, message: Uint8Array): Uint8Array
  /** HKDF-SHA-256 with an empty salt. */
  hkdf(secret: Uint8Array, info: string, length: number): Uint8Array
  pbkdf2(
    hash: HashName,
    password: Uint8Array,
    salt: Uint8Array,
    rounds: number,
    length: number,
  ): Promise<Uint8Array>
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    cost: ScryptCost,
    length: number,
  ): Promise<Uint8Array>
  toBase64(bytes: Uint8Array): string
  /** Text that isn't base64 gives bytes that will fail their tag; it never throws. */
  fromBase64(text: string): Uint8Array
  toHex(bytes: Uint8Array): string
  encodeUtf8(text: string): Uint8Array
  decodeUtf8(bytes: Uint8Array): string
}
