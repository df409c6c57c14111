import type { RefusalCode } from '@mortise/core/wire/protocol'
import type { Context } from 'hono'
import type { ContentfulStatusCode } from 'hono/utils/http-status'
import type { Refusal } from '../refusal'

const statuses: Record<RefusalCode, ContentfulStatusCode> = {
  invalid: 400,
  revoked: 401,
  signedOut: 401,
  badPairingCode: 403,
  badSetupToken: 403,
  badSignInToken: 403,
  unknownRoute: 404,
  noVault: 409,
  tooManyDevices: 409,
  tokenExpired: 410,
  tooLarge: 413,
  rateLimited: 429,
  unavailable: 503,
  quota: 507,
}

export function refuse(c: Context, { code, message, extra }: Refusal): Response {
  if (extra.retryAfterSeconds) c.header('retry-after', String(extra.retryAfterSeconds))
  if (statuses[code] === 401) c.header('www-authenticate', 'Bearer')
  return c.json({ error: code, message, detail: extra.detail }, statuses[code])
}
