import { latin1toString } from '@exodus/bytes/single-byte.js'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { utf16fromStringLoose } from '@exodus/bytes/utf16.js'
import { digest, type FormatCrypto, type HashName } from '../crypto'
import { corrupt, overLimit } from '../errors'
import { LIMITS } from '../limits'
import type { Pause } from '../source'
import { grouped } from '../words'

type Derivation = { hash: HashName; salt: Uint8Array; rounds: number; length: number }

/** One spelling of a password, with the two ways in which a .p12 turns it into keys. */
export type Deriver = {
  pbkdf2(derivation: Derivation): Promise<Uint8Array>
  pkcs12(purpose: keyof typeof PURPOSES, derivation: Derivation): Promise<Uint8Array>
}

const PURPOSES = { key: 1, iv: 2, mac: 3 }
const ROUNDS_PER_SLICE = 4096

/** The standard spelling of `password` first, then those that some tools write instead. */
export function deriversFor(password: string, crypto: FormatCrypto, pause?: Pause): Deriver[] {
  const forms = new Set([password, password.normalize('NFC'), password.normalize('NFD')])
  const spellings = [...forms].map((form) => ({ narrow: form, wide: `${form}\0` }))
  // OpenSSL before 1.1 widened each UTF-8 byte, and "no password" may lack even the terminator.
  const widened = latin1toString(utf8fromStringLoose(password))
  if (widened !== password) spellings.push({ narrow: password, wide: `${widened}\0` })
  if (password === '') spellings.push({ narrow: '', wide: '' })

  return spellings.map(({ narrow, wide }) => {
    const spend = roundBudget()
    return {
      pbkdf2({ hash, salt, rounds, length }) {
        spend(rounds)
        return crypto.pbkdf2(hash, utf8fromStringLoose(narrow), salt, rounds, length)
      },
      pkcs12(purpose, derivation) {
        spend(derivation.rounds)
        const secret = utf16fromStringLoose(wide, 'uint8-be')
        return derivePkcs12(secret, PURPOSES[purpose], derivation, crypto, pause)
      },
    }
  })
}

function roundBudget(): (rounds: number) => void {
  let spent = 0
  return (rounds) => {
    if (rounds < 1) throw corrupt()
    spent += rounds
    if (rounds > LIMITS.derivationRounds || spent > LIMITS.derivationRoundsPerFile) {
      throw overLimit(
        `Its password takes too long to check. Mortise runs up to ${grouped(LIMITS.derivationRounds)} rounds for a key and ${grouped(LIMITS.derivationRoundsPerFile)} for a file.`,
      )
    }
  }
}

/** RFC 7292, appendix B.2. node-forge's version hashes in JavaScript and can't yield. */
async function derivePkcs12(
  secret: Uint8Array,
  purpose: number,
  { hash, salt, rounds, length }: Derivation,
  crypto: FormatCrypto,
  pause?: Pause,
): Promise<Uint8Array> {
  const block = hash === 'sha1' || hash === 'sha256' ? 64 : 128
  const fill = (bytes: Uint8Array): number[] =>
    Array.from(
      { length: Math.ceil(bytes.length / block) * block },
      (_, at) => bytes[at % bytes.length]!,
    )
  const input = Uint8Array.from([Uint8Array.of(purpose), salt, secret].flatMap(fill))
  const output: number[] = []

  while (output.length < length) {
    let hashed: Uint8Array = input
    for (let round = 1; round <= rounds; round++) {
      hashed = digest(crypto, hash, hashed)
      if (round % ROUNDS_PER_SLICE === 0) await pause?.(round / rounds)
    }
    output.push(...hashed)
    for (let start = block; start < input.length; start += block) {
      for (let at = block - 1, carry = 1; at >= 0; at--, carry >>= 8) {
        carry += input[start + at]! + hashed[at % hashed.length]!
        input[start + at] = carry
      }
    }
  }
  return Uint8Array.from(output.slice(0, length))
}
