import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { latin1toString } from '@exodus/bytes/single-byte.js'
import type { FormatCrypto } from '../crypto'
import { corrupt } from '../errors'
import { LIMITS } from '../limits'
import { readWhole, type ByteSource } from '../source'
import { children, isType, parseDer } from './der'
import { keyKind, parsePrivateKey, type KeyKind } from './keys'
import { readBlocks, type PemBlock } from './pem'

export type PrivateKey = {
  /** Null for an encrypted key, which hides its algorithm too. */
  key: KeyKind | null
  /** Null when the name doesn't hold one: the key itself never does. */
  keyId: string | null
  /** The secret, to mask and to copy. */
  pem: string
}

/** `name` is the one that the file was imported with. */
export async function readPrivateKey(
  source: ByteSource,
  name: string,
  crypto: FormatCrypto,
): Promise<PrivateKey> {
  const file = await readWhole(source, LIMITS.signingBytes, 'key files')
  const block = readBlocks(file, crypto).find(({ label }) => /^$|PRIVATE KEY/.test(label))
  if (!block) throw corrupt('It holds no private key.')
  const label = block.label || labelOf(block.bytes)
  return {
    key: kindOf({ ...block, label }),
    keyId: /(?:Auth|Subscription|Api)Key_([A-Z0-9]{10})(?![A-Z0-9])/i.exec(name)?.[1] ?? null,
    pem: block.label ? legacyHookDecode(file) : toPem(label, crypto.toBase64(block.bytes)),
  }
}

function kindOf({ label, bytes, encrypted }: PemBlock): KeyKind | null {
  if (encrypted || label.startsWith('ENCRYPTED')) return null
  if (label.startsWith('PGP')) return keyKind('OpenPGP')
  if (!label.startsWith('OPENSSH')) return parsePrivateKey(parseDer(bytes)).kind
  const head = latin1toString(bytes.subarray(0, 200))
  const size = /ecdsa-sha2-nistp(\d{3})/.exec(head)?.[1]
  if (size) return keyKind('EC', `P-${size}`)
  if (head.includes('ssh-ed25519')) return keyKind('Ed25519')
  return keyKind(head.includes('ssh-rsa') ? 'RSA' : 'OpenSSH')
}

function labelOf(der: Uint8Array): string {
  const [first, second] = children(parseDer(der))
  if (isType(first, 'SEQUENCE')) return 'ENCRYPTED PRIVATE KEY'
  if (isType(second, 'SEQUENCE')) return 'PRIVATE KEY'
  return isType(second, 'INTEGER') ? 'RSA PRIVATE KEY' : 'EC PRIVATE KEY'
}

function toPem(label: string, base64: string): string {
  return `-----BEGIN ${label}-----\n${base64.replace(/.{1,64}/g, '$&\n')}-----END ${label}-----\n`
}
