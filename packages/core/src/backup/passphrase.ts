import { base32crockford } from '@scure/base'
import { z } from 'zod'
import type { Crypto } from '../ports/crypto'

/** Keyboards differ in how they compose accents, and add a space after a completed word. */
export function normalizePassphrase(typed: string): string {
  return typed.normalize('NFC').trim()
}

/** For a new backup. Whoever gets the file can guess without limit. */
export const passphraseSchema = z
  .string()
  .refine(
    (typed) => Array.from(normalizePassphrase(typed)).length >= 12,
    'Use at least 12 characters, or take the generated passphrase.',
  )

export function passphraseErrors(
  typed: string,
  repeated: string,
): { passphrase?: string; repeated?: string } | null {
  const issue = passphraseSchema.safeParse(typed).error?.issues[0]
  if (issue) return { passphrase: issue.message }
  const same = normalizePassphrase(typed) === normalizePassphrase(repeated)
  return same ? null : { repeated: 'The two passphrases differ.' }
}

/** 120 random bits in six groups, without the letters that are misread on paper. */
export function generatePassphrase(crypto: Crypto): string {
  return base32crockford.encode(crypto.randomBytes(15)).toLowerCase().match(/.{4}/g)!.join('-')
}
