import type { Header } from '@mortise/core/wire/store'
import { Refusal } from '../refusal'
import { randomId } from '../secrets'
import type { Database } from './database'

export type Vault = {
  id: string
  header: string | null
  shelf: string
  head: number
  mark: string
  used_bytes: number
}

/** A device whose token was accepted, with its vault as it was at that moment. */
export type Caller = { deviceId: string; vault: Vault }

export function headerOf(vault: Vault): Header | null {
  return vault.header === null ? null : (JSON.parse(vault.header) as Header)
}

/** The only way to a vault's contents. */
export function shelfOf(vault: Vault): string {
  if (vault.header === null) throw new Refusal('noVault')
  return vault.shelf
}

export async function insertVault(tx: Database): Promise<string> {
  const id = randomId()
  await tx.insertInto('vaults').values({ id, shelf: randomId(), mark: randomId() }).execute()
  return id
}

/** Writers of one vault take turns on its row, across instances, until their transaction ends. */
export function lockVault(tx: Database, id: string): Promise<Vault> {
  return tx
    .selectFrom('vaults')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new Error('There is no vault with that id.'))
}

/** A device's write. Its access is checked again, since a slow upload can outlast it. */
export function writeAs<T>(
  db: Database,
  caller: Caller,
  write: (tx: Database, vault: Vault) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    const vault = await lockVault(tx, caller.vault.id)
    await tx
      .selectFrom('devices')
      .select('id')
      .where('id', '=', caller.deviceId)
      .where('revoked_at', 'is', null)
      .executeTakeFirstOrThrow(() => new Refusal('revoked'))
    return write(tx, vault)
  })
}

/** Also gives the vault a new mark, which wakes the devices that are watching it. */
export async function updateVault(
  tx: Database,
  id: string,
  changes: Partial<Vault> = {},
): Promise<void> {
  await tx
    .updateTable('vaults')
    .set({ mark: randomId(), ...changes })
    .where('id', '=', id)
    .execute()
}

export function claimVault(db: Database, caller: Caller, header: Header): Promise<Header> {
  return writeAs(db, caller, async (tx, vault) => {
    if (vault.header === null) await updateVault(tx, vault.id, { header: JSON.stringify(header) })
    return headerOf(vault) ?? header
  })
}

/** Tokens stay, so that other devices are told that the vault is gone and can upload it again. */
export function eraseVault(db: Database, caller: Caller): Promise<void> {
  return writeAs(db, caller, async (tx, vault) => {
    if (vault.header === null) return
    await tx.insertInto('erased_shelves').values({ shelf: vault.shelf }).execute()
    await tx.deleteFrom('invitations').where('vault_id', '=', vault.id).execute()
    await updateVault(tx, vault.id, { header: null, shelf: randomId(), head: 0, used_bytes: 0 })
  })
}

export async function marksOf(db: Database, ids: string[]): Promise<Map<string, string>> {
  const rows = await db.selectFrom('vaults').select(['id', 'mark']).where('id', 'in', ids).execute()
  return new Map(rows.map((row) => [row.id, row.mark]))
}
