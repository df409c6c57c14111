import { randomUuid } from '../crypto/ids'
import { MortiseError } from '../lib/errors'
import type { Crypto } from '../ports/crypto'
import type { VaultContext } from '../vault/context'

export const CHARSET_LABELS = {
  alphanumeric: 'Alphanumeric',
  symbol: 'Symbols',
  hex: 'Hex',
  base64url: 'Base64url',
  uuid: 'UUID',
}

export const LENGTHS = { min: 8, max: 256, initial: 32 }

/** A UUID has no length to choose, and ignores it. */
export type Recipe = { charset: keyof typeof CHARSET_LABELS; length: number }

export type SecretGenerator = {
  /** `entropy` is in words, rounded down to a tenth of a bit. */
  generate(recipe: Recipe): { value: string; entropy: string }
}

const ALPHANUMERIC = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789'
const ALPHABETS = {
  alphanumeric: ALPHANUMERIC,
  symbol: `${ALPHANUMERIC}!"#$%&'()*+,-./:;<=>?@[\\]^_\`{|}~`,
  hex: '0123456789abcdef',
  base64url: `${ALPHANUMERIC}-_`,
}
const UUID_BITS = 122

export function createGenerator({ platform: { crypto } }: VaultContext): SecretGenerator {
  return {
    generate({ charset, length }) {
      const alphabet = charset === 'uuid' ? null : ALPHABETS[charset]
      const value = alphabet ? randomText(crypto, alphabet, length) : randomUuid(crypto)
      const bits = alphabet ? length * Math.log2(alphabet.length) : UUID_BITS
      return { value, entropy: `${Math.floor(bits * 10) / 10} bits` }
    },
  }
}

export function lengthError(length: number): string | undefined {
  const { min, max } = LENGTHS
  if (Number.isInteger(length) && length >= min && length <= max) return undefined
  return `Choose a length from ${min} to ${max}.`
}

function randomText(crypto: Crypto, alphabet: string, length: number): string {
  const error = lengthError(length)
  if (error) throw new MortiseError('invalid', error)
  // Bytes past the last whole round of the alphabet would favour its first characters.
  const limit = 256 - (256 % alphabet.length)
  let text = ''
  while (text.length < length) {
    for (const byte of crypto.randomBytes(length - text.length))
      if (byte < limit) text += alphabet[byte % alphabet.length]
  }
  return text
}
