export type HashName = 'sha1' | 'sha256' | 'sha384' | 'sha512'

/** The native routines that readers borrow. The vault's crypto port has all of them. */
export type FormatCrypto = {
  hasher(hash: HashName): { update(bytes: Uint8Array): void; digest(): Uint8Array }
  hmac(hash: HashName, key: Uint8Array, message: Uint8Array): Uint8Array
  pbkdf2(
    hash: HashName,
    password: Uint8Array,
    salt: Uint8Array,
    rounds: number,
    length: number,
  ): Promise<Uint8Array>
  toBase64(bytes: Uint8Array): string
  fromBase64(text: string): Uint8Array
  toHex(bytes: Uint8Array): string
}

export function digest(crypto: FormatCrypto, hash: HashName, bytes: Uint8Array): Uint8Array {
  const hasher = crypto.hasher(hash)
  hasher.update(bytes)
  return hasher.digest()
}
