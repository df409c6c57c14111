import 'node-forge/lib/aes'
import 'node-forge/lib/des'
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js'
import forgeCipher from 'node-forge/lib/cipher'
import rc2 from 'node-forge/lib/rc2'
import util from 'node-forge/lib/util'
import type { HashName } from '../crypto'
import { parsing, unsupported } from '../errors'
import { children, integer, isType, octets, oid, type Der } from './der'
import type { Deriver } from './derive'

type Cipher = { name: 'AES-CBC' | '3DES-CBC' | 'DES-CBC' | 'RC2'; keyBytes: number }

const PBES2 = '1.2.840.113549.1.5.13'
const PBKDF2 = '1.2.840.113549.1.5.12'

const LEGACY_CIPHERS: Record<string, Cipher> = {
  '1.2.840.113549.1.12.1.3': { name: '3DES-CBC', keyBytes: 24 },
  '1.2.840.113549.1.12.1.4': { name: '3DES-CBC', keyBytes: 16 },
  '1.2.840.113549.1.12.1.5': { name: 'RC2', keyBytes: 16 },
  '1.2.840.113549.1.12.1.6': { name: 'RC2', keyBytes: 5 },
}

const PBES2_CIPHERS: Record<string, Cipher> = {
  '2.16.840.1.101.3.4.1.2': { name: 'AES-CBC', keyBytes: 16 },
  '2.16.840.1.101.3.4.1.22': { name: 'AES-CBC', keyBytes: 24 },
  '2.16.840.1.101.3.4.1.42': { name: 'AES-CBC', keyBytes: 32 },
  '1.2.840.113549.3.7': { name: '3DES-CBC', keyBytes: 24 },
  '1.3.14.3.2.7': { name: 'DES-CBC', keyBytes: 8 },
}

const HMACS: Record<string, HashName> = {
  '1.2.840.113549.2.7': 'sha1',
  '1.2.840.113549.2.9': 'sha256',
  '1.2.840.113549.2.10': 'sha384',
  '1.2.840.113549.2.11': 'sha512',
}

const UNKNOWN = 'It is encrypted in a way that Mortise can’t open. Export it again with AES.'

function known<Value>(table: Record<string, Value>, id: Der): Value {
  const value = table[oid(id)]
  if (!value) throw unsupported(UNKNOWN)
  return value
}

/** The plain bytes with their padding. A wrong password gives noise, not an error. */
export async function decrypt(
  algorithm: Der,
  sealed: Uint8Array,
  deriver: Deriver,
): Promise<Uint8Array> {
  const [id, parameters] = children(algorithm)
  if (oid(id) === PBES2) return decryptPbes2(parameters, sealed, deriver)
  const cipher = known(LEGACY_CIPHERS, id)
  const [salt, rounds] = children(parameters)
  const derivation = { hash: 'sha1', salt: octets(salt), rounds: integer(rounds) } as const
  const key = await deriver.pkcs12('key', { ...derivation, length: cipher.keyBytes })
  const iv = await deriver.pkcs12('iv', { ...derivation, length: 8 })
  return run(cipher, key, iv, sealed)
}

async function decryptPbes2(
  parameters: Der,
  sealed: Uint8Array,
  deriver: Deriver,
): Promise<Uint8Array> {
  const [derivation, encryption] = children(parameters)
  const [derivationId, settings] = children(derivation)
  if (oid(derivationId) !== PBKDF2) throw unsupported(UNKNOWN)
  const [cipherId, iv] = children(encryption)
  const cipher = known(PBES2_CIPHERS, cipherId)
  const [salt, rounds, ...optional] = children(settings)
  const hmac = optional.find((node) => isType(node, 'SEQUENCE'))
  const key = await deriver.pbkdf2({
    hash: hmac ? known(HMACS, children(hmac)[0]) : 'sha1',
    salt: octets(salt),
    rounds: integer(rounds),
    length: cipher.keyBytes,
  })
  return run(cipher, key, octets(iv), sealed)
}

function run({ name }: Cipher, key: Uint8Array, iv: Uint8Array, sealed: Uint8Array): Uint8Array {
  return parsing(() => {
    const decipher = start(name, latin1toString(key), latin1toString(iv))
    decipher.update(util.createBuffer(latin1toString(sealed)))
    return latin1fromString(decipher.output.getBytes())
  })
}

function start(
  name: Cipher['name'],
  key: string,
  iv: string,
): Pick<ReturnType<typeof forgeCipher.createDecipher>, 'update' | 'output'> {
  if (name === 'RC2') {
    const decipher = rc2.createDecryptionCipher(key, key.length * 8)
    decipher.start(iv)
    return decipher
  }
  // Two-key Triple DES uses its first key again as the third.
  const fullKey = name === '3DES-CBC' ? (key + key).slice(0, 24) : key
  const decipher = forgeCipher.createDecipher(name, fullKey)
  decipher.start({ iv })
  return decipher
}
