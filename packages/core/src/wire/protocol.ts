import { z } from 'zod'

/** On every answer, so that a page from a proxy or another site is never taken for one. */
export const PROTOCOL_HEADER = 'mortise-protocol'
export const PROTOCOL = '1'

export const identifier = z.string().regex(/^[\w-]{1,64}$/)

export const refusalCode = z.enum([
  'badPairingCode',
  'badSetupToken',
  'badSignInToken',
  'invalid',
  'noVault',
  'quota',
  'rateLimited',
  'revoked',
  'signedOut',
  'tokenExpired',
  'tooLarge',
  'tooManyDevices',
  'unavailable',
  'unknownRoute',
])
export type RefusalCode = z.infer<typeof refusalCode>

/** The app shows its own copy of these, so a server can't put words on its screen. */
export const refusalMessages: Record<RefusalCode, string> = {
  badPairingCode:
    'This pairing code has expired, was already used or is for another server. Show a new one on your other device.',
  badSetupToken: 'That isn’t this server’s set-up token.',
  badSignInToken:
    'That sign-in token is mistyped, expired or already used. The server’s operator can issue a new one.',
  invalid: 'The server couldn’t read the request.',
  noVault: 'The server no longer holds this vault.',
  quota: 'This vault has used up its storage on the server.',
  rateLimited: 'Too many requests. Wait a minute and try again.',
  revoked: 'This device’s access to the server was revoked.',
  signedOut: 'The server doesn’t know this device. Pair it or sign in again.',
  tokenExpired: 'The server no longer has the last change that this device saw.',
  tooLarge: 'The request is larger than the server or its proxy accepts.',
  tooManyDevices: 'This vault has too many devices. Revoke one first.',
  unavailable: 'The server can’t answer right now. Try again in a moment.',
  unknownRoute: 'The server doesn’t know this request. Check its address, or update it.',
}
