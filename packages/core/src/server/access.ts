import type { VaultHeader } from '../ports/syncStore'
import { createServerVault, signIn } from './enrol'
import { redeemPairing } from './pairing'
import type { ServerLink, ServerPorts } from './request'

/** What the user typed or scanned. */
export type ServerAccess = {
  by: 'pairingCode' | 'setupToken' | 'signInToken'
  address: string
  secret: string
}

/** Only pairing brings a vault's key. */
export type Admission = { link: ServerLink; vault?: { header: VaultHeader; key: Uint8Array } }

/** `vaultId` is the vault that this device holds, if any. */
export async function gainAccess(
  ports: ServerPorts,
  { by, address, secret }: ServerAccess,
  vaultId: string | null,
): Promise<Admission> {
  switch (by) {
    case 'setupToken':
      return { link: await createServerVault(ports, { address, setupToken: secret }) }
    case 'signInToken':
      return { link: await signIn(ports, { address, signInToken: secret, vaultId }) }
    case 'pairingCode': {
      const { link, ...vault } = await redeemPairing(ports, { address, code: secret })
      return { link, vault }
    }
  }
}
