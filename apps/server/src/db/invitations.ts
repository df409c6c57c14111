import { PAIRING_MINUTES, type Enrolment, type PairingState } from '@mortise/core/wire/access'
import type { Header } from '@mortise/core/wire/store'
import { Refusal } from '../refusal'
import { hashOf } from '../secrets'
import { minutesFromNow, NOW, type Database } from './database'
import { addDevice, withdrawPairings } from './devices'
import { headerOf, lockVault, writeAs, type Caller } from './vaults'

type Redeemed = Enrolment & { header: Header | null; wrappedKey: string | null }

export function offerPairing(
  db: Database,
  caller: Caller,
  id: string,
  wrappedKey: string,
): Promise<void> {
  return writeAs(db, caller, async (tx, vault) => {
    if (vault.header === null) throw new Refusal('noVault')
    await withdrawPairings(tx, vault.id, caller.deviceId)
    const { numInsertedOrUpdatedRows } = await tx
      .insertInto('invitations')
      .ignore()
      .values({
        secret_hash: id,
        vault_id: vault.id,
        device_id: caller.deviceId,
        wrapped_key: wrappedKey,
        expires_at: minutesFromNow(PAIRING_MINUTES),
      })
      .executeTakeFirstOrThrow()
    if (!numInsertedOrUpdatedRows) throw new Refusal('invalid', { detail: 'That id is taken.' })
  })
}

export async function pairingState(
  db: Database,
  caller: Caller,
  id: string,
): Promise<PairingState> {
  const pairing = await db
    .selectFrom('invitations')
    .select((eb) => ['used_at', eb('expires_at', '>', NOW).as('open')])
    .where('secret_hash', '=', id)
    .where('device_id', '=', caller.deviceId)
    .executeTakeFirst()
  if (pairing?.used_at) return 'used'
  return pairing?.open ? 'waiting' : 'expired'
}

export async function cancelPairing(db: Database, caller: Caller, id: string): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where('secret_hash', '=', id)
    .where('device_id', '=', caller.deviceId)
    .execute()
}

export function redeemPairing(db: Database, lookupKey: string): Promise<Redeemed> {
  return db.transaction().execute(async (tx) => {
    const redeemed = await redeem(tx, lookupKey)
    if (!redeemed || redeemed.wrappedKey === null) throw new Refusal('badPairingCode')
    return redeemed
  })
}

/** Lets a device see whether it has the key, before it spends the token. */
export async function signInHeader(db: Database, token: string): Promise<Header | null> {
  const vault = await db
    .selectFrom('invitations')
    .innerJoin('vaults', 'vaults.id', 'vault_id')
    .selectAll('vaults')
    .where('secret_hash', '=', hashOf(token))
    .where('wrapped_key', 'is', null)
    .where('used_at', 'is', null)
    .where('expires_at', '>', NOW)
    .executeTakeFirst()
  if (!vault) throw new Refusal('badSignInToken')
  return headerOf(vault)
}

export function redeemSignIn(db: Database, token: string): Promise<Enrolment> {
  return db.transaction().execute(async (tx) => {
    const redeemed = await redeem(tx, token)
    if (!redeemed || redeemed.wrappedKey !== null) throw new Refusal('badSignInToken')
    return { deviceId: redeemed.deviceId, token: redeemed.token }
  })
}

async function redeem(tx: Database, secret: string): Promise<Redeemed | null> {
  const hash = hashOf(secret)
  const invitation = await tx
    .selectFrom('invitations')
    .select(['vault_id', 'wrapped_key'])
    .where('secret_hash', '=', hash)
    .executeTakeFirst()
  if (!invitation) return null

  const vault = await lockVault(tx, invitation.vault_id)
  const { numUpdatedRows } = await tx
    .updateTable('invitations')
    .set({ used_at: NOW, wrapped_key: null })
    .where('secret_hash', '=', hash)
    .where('used_at', 'is', null)
    .where('expires_at', '>', NOW)
    .executeTakeFirstOrThrow()
  if (!numUpdatedRows) return null

  const device = await addDevice(tx, vault.id)
  return { ...device, header: headerOf(vault), wrappedKey: invitation.wrapped_key }
}
