import { fromBase64url } from '@exodus/bytes/base64.js'
import { isLosslessNumber, parse, stringify } from 'lossless-json'
import { decodeText } from './text'

/** `at` is set for a claim that is a time, in milliseconds. */
type JwtClaim = { name: string; label: string; text: string; at: number | null }

/** What a token says of itself. Its signature is not checked. */
export type Jwt = { algorithm: string; claims: JwtClaim[]; expiresAt: number | null }

const TOKEN = /^(?:Bearer )?([\w-]+)\.([\w-]+)\.[\w-]*$/i
const MAX_LENGTH = 64 * 1024
const LAST_TIME = Date.UTC(9999, 11, 31)
const TIMES = ['exp', 'nbf', 'iat']
const LABELS = new Map([
  ['iss', 'Issuer'],
  ['sub', 'Subject'],
  ['aud', 'Audience'],
  ['exp', 'Expires'],
  ['nbf', 'Not before'],
  ['iat', 'Issued'],
  ['jti', 'Token ID'],
])

/** Null when the text isn't a JSON Web Token. */
export function readJwt(text: string): Jwt | null {
  const parts = text.length > MAX_LENGTH ? null : TOKEN.exec(text.trim())
  if (!parts) return null
  const algorithm = readObject(parts[1]!)?.alg
  const payload = readObject(parts[2]!)
  if (typeof algorithm !== 'string' || !payload) return null
  const claims = Object.entries(payload).map(([name, value]) => ({
    name,
    label: LABELS.get(name) ?? name,
    text: typeof value === 'string' ? value : stringify(value)!,
    at: TIMES.includes(name) ? toTime(value) : null,
  }))
  return { algorithm, claims, expiresAt: claims.find(({ name }) => name === 'exp')?.at ?? null }
}

function readObject(part: string): Record<string, unknown> | null {
  try {
    const json = decodeText(fromBase64url(part))
    return json.trimStart().startsWith('{') ? (parse(json) as Record<string, unknown>) : null
  } catch {
    return null
  }
}

function toTime(seconds: unknown): number | null {
  const time = isLosslessNumber(seconds) ? Number(seconds.toString()) * 1000 : NaN
  return time >= 0 && time <= LAST_TIME ? time : null
}
