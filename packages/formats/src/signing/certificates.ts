import type { FormatCrypto } from '../crypto'
import { corrupt } from '../errors'
import { LIMITS } from '../limits'
import { readWhole, type ByteSource, type Pause } from '../source'
import {
  pairWithKeys,
  parseCertificate,
  type Certificate,
  type FoundCertificate,
} from './certificate'
import { parseDer } from './der'
import { parsePrivateKey, type Key } from './keys'
import { readBlocks } from './pem'
import { bundledCertificates, isSignedData } from './signedData'

const BLOCKS_PER_SLICE = 20

/** Every certificate of a PEM, DER or .p7b file, in the file's order. There is at least one. */
export async function readCertificates(
  source: ByteSource,
  crypto: FormatCrypto,
  pause?: Pause,
): Promise<Certificate[]> {
  const file = await readWhole(source, LIMITS.signingBytes, 'certificate files')
  const blocks = readBlocks(file, crypto)
  const found: FoundCertificate[] = []
  const keys: Key[] = []
  for (const [index, { label, bytes, encrypted }] of blocks.entries()) {
    if (/^((RSA |EC )?PRIVATE KEY)$/.test(label) && !encrypted) {
      keys.push(parsePrivateKey(parseDer(bytes)))
    } else if (/^$|CERTIFICATE$|^PKCS7$/.test(label)) {
      const node = parseDer(bytes)
      for (const certificate of isSignedData(node) ? bundledCertificates(node) : [node]) {
        found.push(parseCertificate(certificate, crypto))
      }
    }
    if ((index + 1) % BLOCKS_PER_SLICE === 0) await pause?.(index / blocks.length)
  }
  if (found.length === 0) throw corrupt('It holds no certificate.')
  return pairWithKeys(found, keys)
}
