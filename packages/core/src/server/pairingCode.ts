import { base32crockford } from '@scure/base'
import type { Crypto } from '../ports/crypto'
import { readAddress } from './address'
import { ServerError } from './errors'

/** 144 random bits and a 16-bit check fill 32 characters exactly. */
const SECRET_BYTES = 18
const CHECK_BYTES = 2
const CODE_LENGTH = 32

/** Not a URL, so that a system camera has no browser or other app to hand the code to. */
const QR_LABEL = 'MORTISE-PAIRING-1'

export function randomPairingSecret(crypto: Crypto): Uint8Array {
  return crypto.randomBytes(SECRET_BYTES)
}

/** Eight groups of four characters. */
export function writePairingCode(crypto: Crypto, secret: Uint8Array): string {
  return spell(crypto, secret).replace(/.{4}(?!$)/g, '$&-')
}

/** Gives the secret back. The check catches a typo before it costs one of the server's attempts. */
export function readPairingCode(crypto: Crypto, typed: string): Uint8Array {
  const code = tidyTyped(typed)
  if (code.length !== CODE_LENGTH) throw new ServerError('wrongCodeLength')
  const secret = base32crockford.decode(code).slice(0, SECRET_BYTES)
  if (spell(crypto, secret) !== code) throw new ServerError('mistypedCode')
  return secret
}

/** Drops what separates the groups, and reads each letter that codes never use as its look-alike. */
export function tidyTyped(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V')
}

export function writePairingQr(pairing: { address: string; code: string }): string {
  return `${QR_LABEL} ${pairing.code} ${pairing.address}`
}

export function readPairingQr(scanned: string): { address: string; code: string } {
  const [label, code, address, ...rest] = scanned.trim().split(/\s+/)
  if (label !== QR_LABEL || !code || !address || rest.length > 0)
    throw new ServerError('notPairingQr')
  return { address: readAddress(address), code }
}

function spell(crypto: Crypto, secret: Uint8Array): string {
  const check = crypto.hkdf(secret, 'mortise|pairing|check', CHECK_BYTES)
  return base32crockford.encode(Uint8Array.of(...secret, ...check))
}
