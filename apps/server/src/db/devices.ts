import type { Device, Enrolment } from '@mortise/core/wire/access'
import { Refusal } from '../refusal'
import { hashOf, randomDeviceToken, randomId } from '../secrets'
import { minutesFromNow, NOW, type Database } from './database'
import { insertVault, updateVault, writeAs, type Caller } from './vaults'

const MAX_DEVICES = 100

export function createVault(db: Database): Promise<Enrolment> {
  return db.transaction().execute(async (tx) => addDevice(tx, await insertVault(tx)))
}

/** For a transaction that holds the vault's lock. */
export async function addDevice(tx: Database, vaultId: string): Promise<Enrolment> {
  if ((await listDevices(tx, vaultId)).length >= MAX_DEVICES) throw new Refusal('tooManyDevices')
  const id = randomId()
  const token = randomDeviceToken()
  await tx
    .insertInto('devices')
    .values({ id, vault_id: vaultId, token_hash: hashOf(token) })
    .execute()
  return { deviceId: id, token }
}

/** Also notes that the device was seen, at most once a minute. */
export async function recognise(
  db: Database,
  token: string,
): Promise<(Caller & { revoked: boolean }) | null> {
  const row = await db
    .selectFrom('devices')
    .innerJoin('vaults', 'vaults.id', 'devices.vault_id')
    .select(['vaults.id', 'header', 'shelf', 'head', 'mark', 'used_bytes'])
    .select(['devices.id as deviceId', 'revoked_at as revokedAt'])
    .select((eb) => eb('seen_at', '<', minutesFromNow(-1)).as('stale'))
    .where('token_hash', '=', hashOf(token))
    .executeTakeFirst()
  if (!row) return null
  const { deviceId, revokedAt, stale, ...vault } = row
  if (stale && !revokedAt)
    await db.updateTable('devices').set({ seen_at: NOW }).where('id', '=', deviceId).execute()
  return { deviceId, vault, revoked: revokedAt !== null }
}

export async function listDevices(db: Database, vaultId: string): Promise<Device[]> {
  const rows = await db
    .selectFrom('devices')
    .select(['id', 'sealed_name', 'created_at', 'seen_at'])
    .where('vault_id', '=', vaultId)
    .where('revoked_at', 'is', null)
    .orderBy('created_at')
    .execute()
  return rows.map((row) => ({
    id: row.id,
    sealedName: row.sealed_name,
    addedAt: row.created_at.getTime(),
    lastSeenAt: row.seen_at.getTime(),
  }))
}

export function nameDevice(db: Database, caller: Caller, sealedName: string): Promise<void> {
  return writeAs(db, caller, async (tx) => {
    await tx
      .updateTable('devices')
      .set({ sealed_name: sealedName })
      .where('id', '=', caller.deviceId)
      .execute()
  })
}

/** The row stays, so that the device is told why it is refused. A code that it showed stops working. */
export function revokeDevice(db: Database, caller: Caller, deviceId: string): Promise<void> {
  return writeAs(db, caller, async (tx, vault) => {
    await tx
      .updateTable('devices')
      .set({ revoked_at: NOW })
      .where('vault_id', '=', vault.id)
      .where('id', '=', deviceId)
      .execute()
    await withdrawPairings(tx, vault.id, deviceId)
    await updateVault(tx, vault.id)
  })
}

export async function withdrawPairings(
  tx: Database,
  vaultId: string,
  deviceId: string,
): Promise<void> {
  await tx
    .deleteFrom('invitations')
    .where('vault_id', '=', vaultId)
    .where('device_id', '=', deviceId)
    .execute()
}
