import { hashOf, randomSignInToken } from '../secrets'
import { minutesFromNow, NOW, type Database } from './database'
import { lockVault, updateVault } from './vaults'

export const SIGN_IN_HOURS = 24

export type VaultSummary = {
  id: string
  header: string | null
  used_bytes: number
  created_at: Date
  devices: number
  seen_at: Date | null
}

export function listVaults(db: Database): Promise<VaultSummary[]> {
  return db
    .selectFrom('vaults')
    .leftJoin('devices', (join) =>
      join.onRef('devices.vault_id', '=', 'vaults.id').on('revoked_at', 'is', null),
    )
    .select(['vaults.id', 'header', 'used_bytes', 'vaults.created_at'])
    .select(({ fn }) => [
      fn.count<number>('devices.id').as('devices'),
      fn.max('seen_at').as('seen_at'),
    ])
    .groupBy('vaults.id')
    .orderBy('vaults.created_at')
    .execute()
}

/** Ends every token and pairing code of a vault, and gives a token with which one device can sign in. */
export function resetAccess(db: Database, vaultId: string): Promise<string> {
  return db.transaction().execute(async (tx) => {
    await lockVault(tx, vaultId)
    await tx
      .updateTable('devices')
      .set({ revoked_at: NOW })
      .where('vault_id', '=', vaultId)
      .execute()
    await tx.deleteFrom('invitations').where('vault_id', '=', vaultId).execute()
    const token = randomSignInToken()
    await tx
      .insertInto('invitations')
      .values({
        secret_hash: hashOf(token),
        vault_id: vaultId,
        expires_at: minutesFromNow(SIGN_IN_HOURS * 60),
      })
      .execute()
    await updateVault(tx, vaultId)
    return token
  })
}
