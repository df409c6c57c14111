import { isEnvKey } from '@mortise/formats/env/read'
import { readJwt, type Jwt } from '@mortise/formats/jwt'
import type { FieldValues } from '../entities/entities'
import { localDay } from '../lib/words'

/** `suggestion` is the name in env style, where there is one. */
export type NameHint = { message: string; suggestion: string | null }

export type ValueFacts = {
  /** Sentences on what the eye would miss. The value is stored as it is. */
  notices: string[]
  jwt: Jwt | null
  /** The day on which the token expires, to offer for the secret. */
  suggestedExpiry: string | null
}

const ENV_STYLE = /^[A-Z_][A-Z0-9_]*$/

const EDGES: Record<string, string> = {
  ' ': 'a space',
  '\t': 'a tab',
  '\n': 'a line break',
  '\r': 'a line break',
}

/** Controls other than tab and line feed, spaces other than the plain one, and what has no width. */
const INVISIBLE =
  /[^\t\n -~\u00A1-\uFFFF]|[\u00AD\u061C\u115F\u1160\u180E\u2000-\u200F\u2028-\u202F\u205F-\u206F\u3000\u3164\uFEFF\uFFA0]/g

const INVISIBLE_NAMES: Record<string, string> = {
  '\r': 'carriage return',
  '\u00A0': 'non-breaking space',
  '\u00AD': 'soft hyphen',
  '\u200B': 'zero-width space',
  '\uFEFF': 'byte order mark',
}

const NAMED_AT_MOST = 3

export function nameHint(typed: string): NameHint | null {
  const name = typed.trim()
  if (name === '' || ENV_STYLE.test(name)) return null
  const suggestion = envStyle(name)
  return {
    message: isEnvKey(name)
      ? 'Variable names usually have capitals, digits and underscores, and start with a letter.'
      : 'This name can’t be a key in a .env file.',
    suggestion: ENV_STYLE.test(suggestion) ? suggestion : null,
  }
}

export function valueFacts(value: string): ValueFacts {
  const jwt = readJwt(value)
  const expiresAt = jwt?.expiresAt ?? null
  return {
    notices: noticesFor(value),
    jwt,
    suggestedExpiry: expiresAt === null ? null : localDay(expiresAt),
  }
}

export function rotationError(current: string | undefined, next: string): string | undefined {
  if (next === '') return 'Enter the new value.'
  return next === current ? 'This is the current value. Enter a new one.' : undefined
}

export function guessKind(name: string, value: string): FieldValues<'secret'>['kind'] {
  const words = `_${envStyle(name)}_`
  if (/_(?:URL|URI|HOST|PATH|FILE|ID|NAME|TTL|EXPIRY|LENGTH|ENABLED)_$/.test(words)) return 'other'
  if (/(?:PASSWORD|PASSWD|PASSPHRASE|_PASS|_PWD)_/.test(words)) return 'password'
  if (/(?:TOKEN|_PAT)_/.test(words) || (value.startsWith('eyJ') && readJwt(value))) return 'token'
  return /_(?:KEY|APIKEY|SECRET)_/.test(words) ? 'apiKey' : 'other'
}

function envStyle(name: string): string {
  return name
    .replace(/([a-z0-9])([A-Z])/g, '$1_$2')
    .toUpperCase()
    .split(/[\s!-/:-@[-`{-~]+/)
    .filter(Boolean)
    .join('_')
}

export function noticesFor(value: string): string[] {
  const notices: string[] = []
  const first = EDGES[value.slice(0, 1)]
  const last = value.length > 1 && EDGES[value.slice(-1)]
  if (first) notices.push(`Starts with ${first}.`)
  if (last) notices.push(`Ends with ${last}.`)
  const invisible = Array.from(new Set(value.match(INVISIBLE)))
  if (invisible.length > 0) {
    const names = invisible.slice(0, NAMED_AT_MOST).map(characterName).join(', ')
    const more = invisible.length > NAMED_AT_MOST ? ' and more' : ''
    notices.push(`Has invisible characters: ${names}${more}.`)
  }
  return notices
}

function characterName(character: string): string {
  const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')
  return INVISIBLE_NAMES[character] ?? `U+${code}`
}
