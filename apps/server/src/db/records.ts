import type { Key } from '@mortise/core/wire/store'
import { sql, type RawBuilder } from 'kysely'
import type { Database } from './database'
import { append } from './journal'
import { shelfOf, updateVault, writeAs, type Caller, type Vault } from './vaults'

/** The rest is kept for commits, so that a vault full of files can still be edited and cleared. */
const FILES_SHARE_OF_QUOTA = 0.95

export function putRecord(
  db: Database,
  caller: Caller,
  record: Key & { bytes: Buffer },
  quotaBytes: number,
): Promise<void> {
  return writeAs(db, caller, async (tx, vault) => {
    const shelf = shelfOf(vault)
    if ((await storedAmong(tx, shelf, [record])).length > 0) return
    const { entityId, index, bytes } = record
    const { length } = bytes
    // With an entry in the journal, a restore that loses only chunks expires tokens too.
    await append(tx, vault, [{ commit_id: null, length }], quotaBytes * FILES_SHARE_OF_QUOTA)
    await tx
      .insertInto('records')
      .values({ shelf, entity_id: entityId, chunk: index, length, bytes })
      .execute()
  })
}

export async function findRecord(db: Database, vault: Vault, key: Key): Promise<Buffer | null> {
  const record = await db
    .selectFrom('records')
    .select('bytes')
    .where(isAmong(shelfOf(vault), [key]))
    .executeTakeFirst()
  return record?.bytes ?? null
}

export async function missingRecords(db: Database, vault: Vault, keys: Key[]): Promise<Key[]> {
  const nameOf = (key: Key): string => `${key.entityId}/${key.index}`
  const stored = new Set((await storedAmong(db, shelfOf(vault), keys)).map(nameOf))
  return keys.filter((key) => !stored.has(nameOf(key)))
}

export function deleteRecords(db: Database, caller: Caller, keys: Key[]): Promise<void> {
  return writeAs(db, caller, async (tx, vault) => {
    const shelf = shelfOf(vault)
    const stored = await storedAmong(tx, shelf, keys)
    if (stored.length === 0) return
    await tx.deleteFrom('records').where(isAmong(shelf, stored)).execute()
    const freed = stored.reduce((sum, record) => sum + record.length, 0)
    await updateVault(tx, vault.id, { used_bytes: vault.used_bytes - freed })
  })
}

async function storedAmong(
  db: Database,
  shelf: string,
  keys: Key[],
): Promise<(Key & { length: number })[]> {
  if (keys.length === 0) return []
  return db
    .selectFrom('records')
    .select(['entity_id as entityId', 'chunk as index', 'length'])
    .where(isAmong(shelf, keys))
    .execute()
}

function isAmong(shelf: string, keys: Key[]): RawBuilder<boolean> {
  const rows = keys.map((key) => sql`(${shelf}, ${key.entityId}, ${key.index})`)
  return sql<boolean>`(shelf, entity_id, chunk) in (${sql.join(rows)})`
}
