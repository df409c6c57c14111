import { corrupt } from '../errors'
import { children, isType, octets, oid, tagged, type Der } from './der'

const SIGNED_DATA = '1.2.840.113549.1.7.2'

export function isSignedData(node: Der): boolean {
  const [type] = children(node)
  return isType(type, 'OID') && oid(type) === SIGNED_DATA
}

function fieldsOf(node: Der): Der[] {
  if (!isSignedData(node)) throw corrupt()
  return children(children(children(node)[1])[0])
}

/** What was signed. The signature is not checked. */
export function signedContent(node: Der): Uint8Array {
  return octets(children(fieldsOf(node)[2])[1])
}

export function bundledCertificates(node: Der): Der[] {
  return children(tagged(fieldsOf(node), 0))
}
