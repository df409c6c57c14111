import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js'
import { utf8toStringLoose } from '@exodus/bytes/utf8.js'
import type { asn1 as Forge } from 'node-forge'
import asn1 from 'node-forge/lib/asn1'
import util from 'node-forge/lib/util'
import { corrupt, parsing } from '../errors'

/** Every accessor takes a node that may be missing, and throws `corrupt` for the wrong shape. */
export type Der = (Forge.Asn1 & { source?: Uint8Array }) | undefined

// The published types lack the options form of `fromDer`.
const fromDer = asn1.fromDer as unknown as (buffer: object, options: object) => Forge.Asn1

/** Reads DER or BER. Bytes after the first value are ignored, as OpenSSL ignores them. */
export function parseDer(bytes: Uint8Array): Der {
  const rest = util.createBuffer(latin1toString(bytes))
  const node = parsing(() => fromDer(rest, { parseAllBytes: false, decodeBitStrings: false }))
  return { ...node, source: bytes.subarray(0, bytes.length - rest.length()) }
}

export function children(node: Der): Der[] {
  if (!Array.isArray(node?.value)) throw corrupt()
  return node.value
}

export function isType(node: Der, type: keyof typeof Forge.Type): boolean {
  return node?.tagClass === asn1.Class.UNIVERSAL && node.type === asn1.Type[type]
}

/** The `n` of a node tagged `[n]`. */
export function tagOf(node: Der): number | null {
  return node?.tagClass === asn1.Class.CONTEXT_SPECIFIC ? node.type : null
}

export function tagged(nodes: Der[], tag: number): Der {
  return nodes.find((node) => tagOf(node) === tag)
}

/** BER may split a string into pieces. */
function content(node: Der): string {
  if (!node) throw corrupt()
  return typeof node.value === 'string' ? node.value : node.value.map(content).join('')
}

export function octets(node: Der): Uint8Array {
  return parsing(() => latin1fromString(content(node)))
}

/** A bit string's bytes, without the leading count of unused bits. */
export function bits(node: Der): Uint8Array {
  return octets(node).subarray(1)
}

/** The file's own bytes where they are known: encoding again tidies, and changes a fingerprint. */
export function encoded(node: Der): Uint8Array {
  if (!node) throw corrupt()
  return node.source ?? parsing(() => latin1fromString(asn1.toDer(node).getBytes()))
}

export function oid(node: Der): string {
  if (!isType(node, 'OID')) throw corrupt()
  return parsing(() => asn1.derToOid(content(node) as never))
}

export function integer(node: Der): number {
  if (!isType(node, 'INTEGER')) throw corrupt()
  return octets(node).reduce((value, byte) => value * 256 + byte, 0)
}

/** The other string types are ASCII, Latin-1, or UTF-16 that node-forge has decoded. */
export function text(node: Der): string {
  return isType(node, 'UTF8') ? utf8toStringLoose(octets(node)) : content(node)
}

export function time(node: Der): number {
  const written = content(node)
  const century = isType(node, 'UTCTIME') ? (written < '50' ? '20' : '19') : ''
  const parts = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)?(?:\.\d+)?(?:Z|([+-]\d\d)(\d\d))$/.exec(
    century + written,
  )
  if (!parts) throw corrupt()
  const [, year, month, day, hour, minute, second = '00', hours = '+00', minutes = '00'] = parts
  const at = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}${hours}:${minutes}`)
  if (Number.isNaN(at)) throw corrupt()
  return at
}
