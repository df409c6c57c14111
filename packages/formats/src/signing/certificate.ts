import { digest, type FormatCrypto } from '../crypto'
import {
  bits,
  children,
  encoded,
  isType,
  octets,
  oid,
  parseDer,
  tagged,
  tagOf,
  time,
  type Der,
} from './der'
import { parsePublicKey, type Key, type KeyKind } from './keys'
import { alternativeName, nameFields, type Field } from './names'
import { PURPOSES, SIGNATURES } from './oids'

/** Times are milliseconds since 1970. The serial number and fingerprints are lower-case hex. */
export type Certificate = {
  name: string
  subject: Field[]
  issuerName: string
  issuer: Field[]
  alternativeNames: Field[]
  notBefore: number
  notAfter: number
  serialNumber: string
  key: KeyKind
  signature: string
  usages: string[]
  isAuthority: boolean
  sha1: string
  sha256: string
  /** Whether the same file holds its private key. */
  hasPrivateKey: boolean
}

/** `localId` is the label by which a .p12 ties a key to its certificate. */
export type FoundCertificate = { certificate: Certificate; match: string | null; localId?: string }
export type FoundKey = Key & { localId?: string }

const KEY_USAGE = '2.5.29.15'
const ALTERNATIVE_NAMES = '2.5.29.17'
const BASIC_CONSTRAINTS = '2.5.29.19'
const EXTENDED_KEY_USAGE = '2.5.29.37'

const KEY_USAGES = [
  'Digital signature',
  'Non-repudiation',
  'Key encipherment',
  'Data encipherment',
  'Key agreement',
  'Certificate signing',
  'Revocation list signing',
]

export function parseCertificate(node: Der, crypto: FormatCrypto): FoundCertificate {
  const [body, signature] = children(node)
  const fields = children(body)
  const [serial, , issuedBy, validity, issuedTo, publicKey] = fields.slice(
    tagOf(fields[0]) === 0 ? 1 : 0,
  )
  const [notBefore, notAfter] = children(validity)
  const extension = extensionsOf(fields)
  const listed = (id: string): Der[] => {
    const value = extension(id)
    return value ? children(value) : []
  }
  const usage = extension(KEY_USAGE)
  const usageBits = usage ? (bits(usage)[0] ?? 0) : 0
  const [authority] = listed(BASIC_CONSTRAINTS)
  const subject = nameFields(issuedTo)
  const issuer = nameFields(issuedBy)
  const alternativeNames = listed(ALTERNATIVE_NAMES).flatMap(alternativeName)
  const { kind, match } = parsePublicKey(publicKey)
  const bytes = encoded(node)

  const certificate = {
    name: (subject[0] ?? alternativeNames[0])?.value ?? 'Unnamed certificate',
    subject,
    issuerName: issuer[0]?.value ?? 'Unnamed issuer',
    issuer,
    alternativeNames,
    notBefore: time(notBefore),
    notAfter: time(notAfter),
    serialNumber: crypto.toHex(octets(serial)).replace(/^00(?=.)/, ''),
    key: kind,
    signature: SIGNATURES[oid(children(signature)[0])] ?? 'Unknown algorithm',
    usages: [
      ...listed(EXTENDED_KEY_USAGE).flatMap((purpose) => PURPOSES[oid(purpose)] ?? []),
      ...KEY_USAGES.filter((_, bit) => usageBits & (0x80 >> bit)),
    ],
    isAuthority: isType(authority, 'BOOLEAN') && octets(authority)[0] !== 0,
    sha1: crypto.toHex(digest(crypto, 'sha1', bytes)),
    sha256: crypto.toHex(digest(crypto, 'sha256', bytes)),
    hasPrivateKey: false,
  }
  return { certificate, match }
}

/** Parses an extension only when asked: a private one need not hold ASN.1. */
function extensionsOf(fields: Der[]): (id: string) => Der {
  const wrapper = tagged(fields, 3)
  const extensions = wrapper ? children(children(wrapper)[0]).map(children) : []
  const values = new Map(extensions.map((parts) => [oid(parts[0]), parts.at(-1)]))
  return (id) => (values.has(id) ? parseDer(octets(values.get(id))) : undefined)
}

/**
 * Marks the certificates whose private keys are at hand. A key without its public half goes by its
 * label, and failing that belongs to the first certificate, as servers assume of a PEM file.
 */
export function pairWithKeys(found: FoundCertificate[], keys: FoundKey[]): Certificate[] {
  const matches = new Set(keys.map((key) => key.match))
  const halves = keys.filter((key) => key.match === null)
  const labels = new Set(halves.map((key) => key.localId))
  return found.map(({ certificate, match, localId }, index) => ({
    ...certificate,
    hasPrivateKey:
      (match !== null && matches.has(match)) ||
      (localId !== undefined && labels.has(localId)) ||
      (index === 0 &&
        halves.some((key) => !key.localId && key.kind.description === certificate.key.description)),
  }))
}
