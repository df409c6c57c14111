import { createHash, hkdfSync, pbkdf2Sync } from 'node:crypto'
import type { Crypto } from '@mortise/core/ports/crypto'
import { fromHex, hex, noise, utf8, withOffset } from './bytes'
import { AES_GCM, DIGESTS, HKDF, HMACS, PBKDF2, SCRYPT } from './cryptoVectors'

export function cryptoContract(crypto: Crypto): void {
  describe.each([
    ['whole buffers', (bytes: Uint8Array) => bytes],
    ['views with an offset', withOffset],
  ])('on %s', (_, place) => {
    const bytes = (text: string): Uint8Array => place(fromHex(text))
    const text = (plain: string): Uint8Array => place(utf8(plain))

    it.each(AES_GCM)('seals and opens AES-256-GCM vector %#', (vector) => {
      const cipher = crypto.cipher(bytes(vector.key))
      const associated = bytes(vector.associated)
      const sealed = vector.nonce + vector.encrypted + vector.tag
      expect(hex(cipher.seal(bytes(vector.nonce), associated, bytes(vector.plain)))).toBe(sealed)
      expect(hex(cipher.open(associated, bytes(sealed)))).toBe(vector.plain)
    })

    it.each(DIGESTS)('hashes with %s, in parts', (hash, digest) => {
      const hasher = crypto.hasher(hash)
      for (const part of ['a', '', 'bc']) hasher.update(text(part))
      expect(hex(hasher.digest())).toBe(digest)
    })

    it.each(HMACS)('gives the HMAC with %s', (hash, mac) => {
      expect(hex(crypto.hmac(hash, text('Jefe'), text('what do ya want for nothing?')))).toBe(mac)
    })

    it('derives with HKDF, taking the info as UTF-8', () => {
      expect(hex(crypto.hkdf(bytes(HKDF.secret), '', 42))).toBe(HKDF.key)
      expect(hex(crypto.hkdf(bytes(HKDF.secret), 'clé', 32))).toBe(
        hex(new Uint8Array(hkdfSync('sha256', fromHex(HKDF.secret), '', 'clé', 32))),
      )
    })

    it.each(PBKDF2)('derives PBKDF2 vector %#', async ({ hash, password, salt, rounds, key }) => {
      const derived = await crypto.pbkdf2(hash, text(password), text(salt), rounds, key.length / 2)
      expect(hex(derived)).toBe(key)
    })

    it.each(SCRYPT)('derives scrypt vector %#', async ({ password, salt, cost, key }) => {
      expect(hex(await crypto.scrypt(text(password), text(salt), cost, 64))).toBe(key)
    })

    it('converts between bytes and text', () => {
      for (const [plain, base64] of Object.entries({
        '': '',
        fb: '+w==',
        fbff: '+/8=',
        fbff00: '+/8A',
      })) {
        expect(crypto.toBase64(bytes(plain))).toBe(base64)
        expect(hex(crypto.fromBase64(base64))).toBe(plain)
        expect(crypto.toHex(bytes(plain))).toBe(plain)
      }
      for (const plain of ['', 'key', 'clé 鍵 🔑', 'a\0b', '\ufeffmark']) {
        expect(hex(crypto.encodeUtf8(plain))).toBe(hex(utf8(plain)))
        expect(crypto.decodeUtf8(text(plain))).toBe(plain)
      }
    })
  })

  describe('refuses to open', () => {
    const cipher = crypto.cipher(noise(32))
    const place = utf8('secret|1|value')
    const sealed = cipher.seal(noise(12), place, utf8('hunter2'))

    it('bytes with any one bit flipped', () => {
      for (let bit = 0; bit < sealed.length * 8; bit++) {
        const flipped = new Uint8Array(sealed)
        flipped[bit >> 3]! ^= 1 << (bit & 7)
        expect(cipher.open(place, flipped)).toBeNull()
      }
    })

    it('bytes cut to any length', () => {
      for (let length = 0; length < sealed.length; length++)
        expect(cipher.open(place, sealed.subarray(0, length))).toBeNull()
    })

    it('under another key or in another place', () => {
      expect(crypto.cipher(new Uint8Array(32)).open(place, sealed)).toBeNull()
      expect(cipher.open(utf8('secret|2|value'), sealed)).toBeNull()
      expect(hex(cipher.open(place, sealed))).toBe(hex(utf8('hunter2')))
    })
  })

  it('carries a whole chunk through the cipher and base64, leaving its input alone', () => {
    const sha256 = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex')
    const chunk = noise(2 ** 20 + 1)
    const digest = sha256(chunk)
    const cipher = crypto.cipher(noise(32))
    const sent = crypto.toBase64(cipher.seal(noise(12), utf8('chunk'), chunk))
    expect(sha256(cipher.open(utf8('chunk'), crypto.fromBase64(sent))!)).toBe(digest)
    expect(sha256(chunk)).toBe(digest)
  })

  it('never throws on text that is not base64', () => {
    for (const text of ['A', 'AAAAA', '====', '%%', 'é🔑', 'AA=A'])
      expect(ArrayBuffer.isView(crypto.fromBase64(text))).toBe(true)
  })

  it('derives from an empty password, which a .p12 may have', async () => {
    expect(hex(await crypto.pbkdf2('sha256', utf8(''), utf8('salt'), 2, 32))).toBe(
      hex(pbkdf2Sync('', 'salt', 2, 32, 'sha256')),
    )
  })

  it('lets scrypt use more than 32 MiB', async () => {
    expect(await crypto.scrypt(utf8('a'), utf8('b'), { N: 2 ** 16, r: 8, p: 1 }, 32)).toHaveLength(
      32,
    )
  })

  it('gives new random bytes each time, and leaves earlier ones alone', () => {
    const nonces = Array.from({ length: 2000 }, () => crypto.randomBytes(12))
    expect(nonces.every((nonce) => nonce.length === 12)).toBe(true)
    expect(new Set(nonces.map(hex)).size).toBe(2000)
  })
}
