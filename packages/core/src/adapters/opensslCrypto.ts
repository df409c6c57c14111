import type { Cipher, Crypto } from '../ports/crypto'

type Bytes = Uint8Array & { toString(encoding: 'base64' | 'hex' | 'utf8'): string }
type Digest = { update(bytes: Uint8Array): unknown; digest(): Uint8Array }
type Stream = {
  setAAD(bytes: Uint8Array): unknown
  update(bytes: Uint8Array): Uint8Array
  final(): unknown
}
type Derived = (error: Error | null, key?: Uint8Array) => void

/** The part of `node:crypto` that react-native-quick-crypto has too. */
export type OpensslModule = {
  randomBytes(length: number): Uint8Array
  createCipheriv(
    name: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): Stream & { getAuthTag(): Uint8Array }
  createDecipheriv(
    name: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): Stream & { setAuthTag(tag: Uint8Array): unknown }
  createHash(name: string): Digest
  createHmac(name: string, key: Uint8Array): Digest
  hkdfSync(
    name: string,
    key: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    length: number,
  ): ArrayBuffer | Uint8Array
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    rounds: number,
    length: number,
    name: string,
    done: Derived,
  ): void
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    length: number,
    options: { N: number; r: number; p: number; maxmem: number },
    done: Derived,
  ): void
}

export type BufferClass = {
  from(text: string, encoding: 'base64' | 'utf8'): Bytes
  from(buffer: ArrayBufferLike, offset: number, length: number): Bytes
  isBuffer(value: unknown): boolean
}

const NONCE = 12
const TAG = 16

/** One adapter for the phone and for Node, so that tests run the code that ships. */
export function createOpensslCrypto(openssl: OpensslModule, buffers: BufferClass): Crypto {
  const view = (bytes: Uint8Array): Bytes =>
    buffers.isBuffer(bytes)
      ? (bytes as Bytes)
      : buffers.from(bytes.buffer, bytes.byteOffset, bytes.byteLength)

  const cipher = (key: Uint8Array): Cipher => ({
    seal(nonce, associatedData, plain) {
      const stream = openssl.createCipheriv('aes-256-gcm', key, nonce)
      stream.setAAD(associatedData)
      const sealed = new Uint8Array(NONCE + plain.length + TAG)
      sealed.set(nonce)
      sealed.set(stream.update(plain), NONCE)
      stream.final()
      sealed.set(stream.getAuthTag(), NONCE + plain.length)
      return sealed
    },
    open(associatedData, sealed) {
      if (sealed.length < NONCE + TAG) return null
      const stream = openssl.createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE))
      stream.setAAD(associatedData)
      stream.setAuthTag(sealed.subarray(-TAG))
      const plain = stream.update(sealed.subarray(NONCE, -TAG))
      try {
        stream.final()
      } catch {
        return null
      }
      return plain
    },
  })

  return {
    cipher,
    randomBytes: pooledRandom(openssl),
    hasher: (hash) => openssl.createHash(hash),
    hmac(hash, key, message) {
      const mac = openssl.createHmac(hash, key)
      mac.update(message)
      return mac.digest()
    },
    hkdf: (secret, info, length) =>
      new Uint8Array(
        openssl.hkdfSync('sha256', secret, new Uint8Array(), buffers.from(info, 'utf8'), length),
      ),
    pbkdf2: (hash, password, salt, rounds, length) =>
      derive((done) => openssl.pbkdf2(password, salt, rounds, length, hash, done)),
    scrypt: (password, salt, cost, length) =>
      // The default `maxmem` of 32 MiB is below any cost worth using.
      derive((done) =>
        openssl.scrypt(
          password,
          salt,
          length,
          { ...cost, maxmem: 256 * cost.r * (cost.N + cost.p) },
          done,
        ),
      ),
    toBase64: (bytes) => view(bytes).toString('base64'),
    fromBase64: (text) => buffers.from(text, 'base64'),
    toHex: (bytes) => view(bytes).toString('hex'),
    encodeUtf8: (text) => buffers.from(text, 'utf8'),
    decodeUtf8: (bytes) => view(bytes).toString('utf8'),
  }
}

/** A call for each nonce and id costs as much as sealing a value. Keys are never drawn ahead. */
function pooledRandom(openssl: OpensslModule): Crypto['randomBytes'] {
  const pool = new Uint8Array(2048)
  let used = pool.length
  return (length) => {
    if (length > 16) return openssl.randomBytes(length)
    if (used + length > pool.length) {
      const fresh = openssl.randomBytes(pool.length)
      pool.set(fresh)
      fresh.fill(0)
      used = 0
    }
    const bytes = pool.slice(used, used + length)
    pool.fill(0, used, (used += length))
    return bytes
  }
}

function derive(start: (done: Derived) => void): Promise<Uint8Array> {
  return new Promise((resolve, reject) =>
    start((error, key) => (key ? resolve(key) : reject(error))),
  )
}
