import { latin1toString } from '@exodus/bytes/single-byte.js'
import { bits, children, integer, isType, octets, oid, parseDer, tagged, type Der } from './der'
import { CURVES, KEY_ALGORITHMS } from './oids'

export type KeyKind = {
  /** "RSA", "EC", "Ed25519" and so on. */
  algorithm: string
  curve: string | null
  /** "RSA, 2048 bits" or "EC, P-256". */
  description: string
}

/** `match` is equal for the two halves of a pair. It is null where a private key omits its public half. */
export type Key = { kind: KeyKind; match: string | null }

export function keyKind(algorithm: string, curve: string | null = null): KeyKind {
  return { algorithm, curve, description: curve ? `${algorithm}, ${curve}` : algorithm }
}

export function parsePublicKey(info: Der): Key {
  const [identifier, key] = children(info)
  const kind = kindOf(identifier)
  if (kind.algorithm === 'RSA') return rsaKey(children(parseDer(bits(key)))[0])
  return { kind, match: kind.algorithm === 'EC' ? xCoordinate(bits(key)) : null }
}

/** PKCS #8, or the older forms for one algorithm: PKCS #1 for RSA and SEC 1 for EC. */
export function parsePrivateKey(key: Der): Key {
  const fields = children(key)
  const [version, second, wrapped] = fields
  integer(version)
  if (isType(second, 'OCTETSTRING')) return ecKey(fields)
  if (isType(second, 'INTEGER')) {
    return fields.length === 6 ? { kind: keyKind('DSA'), match: null } : rsaKey(second)
  }
  const kind = kindOf(second)
  const inner = octets(wrapped)
  if (kind.algorithm === 'RSA') return rsaKey(children(parseDer(inner))[1])
  return { kind, match: kind.algorithm === 'EC' ? ecKey(children(parseDer(inner))).match : null }
}

function kindOf(identifier: Der): KeyKind {
  const [id, parameters] = children(identifier)
  const algorithm = KEY_ALGORITHMS[oid(id)] ?? 'Unknown algorithm'
  return keyKind(algorithm, algorithm === 'EC' ? curveOf(parameters) : null)
}

function curveOf(parameters: Der): string | null {
  return isType(parameters, 'OID') ? (CURVES[oid(parameters)] ?? null) : null
}

function rsaKey(modulus: Der): Key {
  const padded = octets(modulus)
  const bytes = padded.subarray(padded.findIndex((byte) => byte !== 0))
  const size = bytes.length * 8 - (Math.clz32(bytes[0] ?? 0xff) - 24)
  return {
    kind: { ...keyKind('RSA'), description: `RSA, ${size} bits` },
    match: latin1toString(bytes),
  }
}

function ecKey(fields: Der[]): Key {
  const parameters = tagged(fields, 0)
  const point = tagged(fields, 1)
  return {
    kind: keyKind('EC', parameters ? curveOf(children(parameters)[0]) : null),
    match: point ? xCoordinate(bits(children(point)[0])) : null,
  }
}

/** The part that the compressed and the full form of a point share. */
function xCoordinate(point: Uint8Array): string {
  return latin1toString(point.subarray(1, point[0] === 4 ? (point.length + 1) / 2 : undefined))
}
