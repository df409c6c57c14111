import type { ServerAccess } from '@mortise/core/server/access'
import type { ServerCode } from '@mortise/core/server/errors'

type Way = { choice: string; purpose: string; field: string; hint: string; action: string }

export const WAYS: Record<ServerAccess['by'], Way> = {
  pairingCode: {
    choice: 'Pair',
    purpose: 'Join a vault that another of your devices already syncs through a server.',
    field: 'Pairing code',
    hint: 'On that device, open Settings, then Devices, then Pair another device.',
    action: 'Pair this device',
  },
  setupToken: {
    choice: 'First device',
    purpose: 'Keep your vault on a Mortise server that you run. It only ever sees encrypted data.',
    field: 'Set-up token',
    hint: 'The SETUP_TOKEN that the server was started with.',
    action: 'Set up',
  },
  signInToken: {
    choice: 'Sign in',
    purpose:
      'Get access back when no paired device is left. This device must have the vault’s key.',
    field: 'Sign-in token',
    hint: 'The server’s operator gets one by resetting the vault’s access.',
    action: 'Sign in',
  },
}

type Field = 'address' | 'secret'

/** The field that a failure is shown beside. */
export const FIELD_AT_FAULT: Partial<Record<string, Field>> = {
  badAddress: 'address',
  insecureAddress: 'address',
  notMortise: 'address',
  redirected: 'address',
  unreachable: 'address',
  badPairingCode: 'secret',
  badSetupToken: 'secret',
  badSignInToken: 'secret',
  keyMissing: 'secret',
  mistypedCode: 'secret',
  wrongCodeLength: 'secret',
} satisfies Partial<Record<ServerCode, Field>>
