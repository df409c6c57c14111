import type { VaultKey } from '../crypto/vaultKey'
import { FORMAT } from '../log/commit'
import type { VaultHeader } from '../ports/syncStore'

const CHECK_TEXT = 'mortise'

const checkPlace = (vaultId: string): string => `vault|${vaultId}|check`

export function headerFor(vaultId: string, key: VaultKey): VaultHeader {
  const check = key.sealText(checkPlace(vaultId), CHECK_TEXT)
  return { format: FORMAT, vaultId, keyId: key.id, check }
}

export function keyFits(key: VaultKey, header: VaultHeader): boolean {
  return key.openText(checkPlace(header.vaultId), header.check) === CHECK_TEXT
}
