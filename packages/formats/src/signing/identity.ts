import type { FormatCrypto, HashName } from '../crypto'
import { corrupt, FormatError, unsupported } from '../errors'
import { LIMITS } from '../limits'
import { readWhole, type ByteSource, type Pause } from '../source'
import { DATA, openBags, type Bags } from './bags'
import { pairWithKeys, type Certificate } from './certificate'
import { children, integer, octets, oid, parseDer, type Der } from './der'
import { deriversFor, type Deriver } from './derive'
import type { KeyKind } from './keys'

/** An opened .p12. The private keys themselves never leave the reader. */
export type Identity = {
  friendlyName: string | null
  /** Those with a private key come first. A file of keys alone has none. */
  certificates: Certificate[]
  keys: KeyKind[]
}

const MAC_HASHES: Record<string, { hash: HashName; length: number }> = {
  '1.3.14.3.2.26': { hash: 'sha1', length: 20 },
  '2.16.840.1.101.3.4.2.1': { hash: 'sha256', length: 32 },
  '2.16.840.1.101.3.4.2.2': { hash: 'sha384', length: 48 },
  '2.16.840.1.101.3.4.2.3': { hash: 'sha512', length: 64 },
}

/** Try the empty password first: a file without one opens, and a damaged one says so at once. */
export async function readIdentity(
  source: ByteSource,
  password: string,
  crypto: FormatCrypto,
  pause?: Pause,
): Promise<Identity> {
  const file = await readWhole(source, LIMITS.signingBytes, '.p12 files')
  const [version, safe, mac] = children(parseDer(file))
  const [type, content] = children(safe)
  if (integer(version) !== 3 || oid(type) !== DATA) throw corrupt()
  const signed = octets(content)
  const parts = children(parseDer(signed))

  for (const deriver of deriversFor(password, crypto, pause)) {
    const intact = await checkMac(mac, signed, deriver, crypto)
    // Damage fails the MAC just as a wrong password does. A part that opens tells them apart.
    const bags = await openBags(parts, deriver, crypto)
    if (intact !== false && bags.unopened === 0) return toIdentity(bags)
    if (intact) throw unsupported('Part of it is locked with a second password.')
    if (bags.opened > 0) throw corrupt('The password is right, but the file is damaged.')
  }
  throw new FormatError('wrongPassword', 'Wrong password')
}

/** Null when there is no MAC, or none of a known kind. Decryption alone then tests the password. */
async function checkMac(
  mac: Der,
  signed: Uint8Array,
  deriver: Deriver,
  crypto: FormatCrypto,
): Promise<boolean | null> {
  if (!mac) return null
  const [digestInfo, salt, rounds] = children(mac)
  const [algorithm, expected] = children(digestInfo)
  const kind = MAC_HASHES[oid(children(algorithm)[0])]
  if (!kind) return null
  const key = await deriver.pkcs12('mac', {
    ...kind,
    salt: octets(salt),
    rounds: rounds ? integer(rounds) : 1,
  })
  return crypto.toHex(crypto.hmac(kind.hash, key, signed)) === crypto.toHex(octets(expected))
}

function toIdentity({ friendlyName, certificates, keys }: Bags): Identity {
  const paired = pairWithKeys(certificates, keys)
  return {
    friendlyName,
    certificates: paired.sort((a, b) => Number(b.hasPrivateKey) - Number(a.hasPrivateKey)),
    keys: keys.map((key) => key.kind),
  }
}
