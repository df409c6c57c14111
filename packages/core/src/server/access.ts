import type { Platform } from '../ports/platform'
import type { VaultHeader } from '../ports/syncStore'
import { hasKey } from '../setup/keys'
import { createServerVault, signIn, vaultForSignIn } from './enrol'
import { ServerError } from './errors'
import { redeemPairing } from './pairing'
import type { ServerLink } from './request'

/** What the user typed or scanned. */
export type ServerAccess = {
  by: 'pairingCode' | 'setupToken' | 'signInToken'
  address: string
  secret: string
}

/** `header` is the vault there, which a key vouches for. Only pairing brings that `key` along. */
export type Admission = { link: ServerLink; header: VaultHeader | null; key?: Uint8Array }

export async function gainAccess(
  platform: Platform,
  { by, address, secret }: ServerAccess,
): Promise<Admission> {
  switch (by) {
    case 'setupToken':
      return {
        link: await createServerVault(platform, { address, setupToken: secret }),
        header: null,
      }
    case 'signInToken': {
      const input = { address, signInToken: secret }
      const header = await vaultForSignIn(platform, input)
      if (header && !(await hasKey(platform, header))) throw new ServerError('keyMissing')
      return { link: await signIn(platform, input), header }
    }
    case 'pairingCode':
      return redeemPairing(platform, { address, code: secret })
  }
}
