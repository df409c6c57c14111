import type { FormatCrypto } from '../crypto'
import { FormatError, unsupported } from '../errors'
import { parseCertificate, type FoundCertificate, type FoundKey } from './certificate'
import { decrypt } from './decrypt'
import { children, encoded, isType, octets, oid, parseDer, text, type Der } from './der'
import type { Deriver } from './derive'
import { parsePrivateKey } from './keys'

export type Bags = {
  certificates: FoundCertificate[]
  keys: FoundKey[]
  friendlyName: string | null
  /** How many encrypted parts the password did and didn't open. */
  opened: number
  unopened: number
}

export const DATA = '1.2.840.113549.1.7.1'
const ENCRYPTED_DATA = '1.2.840.113549.1.7.6'
const KEY_BAG = '1.2.840.113549.1.12.10.1.1'
const ENCRYPTED_KEY_BAG = '1.2.840.113549.1.12.10.1.2'
const CERTIFICATE_BAG = '1.2.840.113549.1.12.10.1.3'
const FRIENDLY_NAME = '1.2.840.113549.1.9.20'
const LOCAL_KEY_ID = '1.2.840.113549.1.9.21'

/** Opens what it can of the parts of a .p12. */
export async function openBags(
  parts: Der[],
  deriver: Deriver,
  crypto: FormatCrypto,
): Promise<Bags> {
  const bags: Bags = { certificates: [], keys: [], friendlyName: null, opened: 0, unopened: 0 }

  async function open(algorithm: Der, sealed: Der): Promise<Der> {
    const node = parsePadded(await decrypt(algorithm, octets(sealed), deriver))
    bags[node ? 'opened' : 'unopened']++
    return node
  }

  async function openPart(part: Der): Promise<Der> {
    const [type, content] = children(part)
    if (oid(type) === DATA) return parseDer(octets(content))
    if (oid(type) !== ENCRYPTED_DATA) throw unsupported('It is locked with a key, not a password.')
    const [, algorithm, sealed] = children(children(children(content)[0])[1])
    return open(algorithm, sealed)
  }

  async function addBag(bag: Der): Promise<void> {
    const [id, wrapper, attributes] = children(bag)
    const [value] = children(wrapper)
    const label = attribute(attributes, LOCAL_KEY_ID)
    const localId = label && crypto.toHex(octets(label))
    const type = oid(id)
    if (type === CERTIFICATE_BAG) {
      const node = parseDer(octets(children(value)[1]))
      bags.certificates.push({ ...parseCertificate(node, crypto), localId })
    } else if (type === KEY_BAG || type === ENCRYPTED_KEY_BAG) {
      const [algorithm, sealed] = children(value)
      const key = type === KEY_BAG ? value : await open(algorithm, sealed)
      if (key) bags.keys.push({ ...parsePrivateKey(key), localId })
      const name = attribute(attributes, FRIENDLY_NAME)
      if (name) bags.friendlyName ??= text(name)
    }
  }

  for (const part of parts) {
    const contents = await openPart(part)
    for (const bag of contents ? children(contents) : []) await addBag(bag)
  }
  return bags
}

function attribute(attributes: Der, wanted: string): Der {
  const all = attributes ? children(attributes).map(children) : []
  const found = all.find(([id]) => oid(id) === wanted)
  return found && children(found[1])[0]
}

/** Noise has valid padding once in 256 tries, so a sequence must also end where the padding starts. */
function parsePadded(plain: Uint8Array): Der {
  try {
    const node = parseDer(plain)
    const padding = plain.subarray(encoded(node).length)
    const padded = padding.length > 0 && padding.every((byte) => byte === padding.length)
    return padded && isType(node, 'SEQUENCE') ? node : undefined
  } catch (error) {
    if (error instanceof FormatError) return undefined
    throw error
  }
}
