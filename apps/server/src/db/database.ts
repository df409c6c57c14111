import {
  CompiledQuery,
  Kysely,
  MysqlDialect,
  sql,
  type ColumnType,
  type Generated,
  type RawBuilder,
} from 'kysely'
import { createPool } from 'mysql2'
import { connectionOptions } from './address'

type Tables = {
  vaults: {
    id: string
    /** JSON. Null until it is claimed, and again after an erase. */
    header: string | null
    /** What the contents are filed under. An erase moves to a new one, and so takes effect at once. */
    shelf: string
    /** The last position in the journal. */
    head: Generated<number>
    mark: string
    used_bytes: Generated<number>
    created_at: Generated<Date>
  }
  /** One entry for each write, in the order in which they became visible. A chunk's has no commit. */
  journal: {
    shelf: string
    position: number
    mark: string
    commit_id: string | null
    length: number
  }
  commit_parts: {
    shelf: string
    position: number
    part: number
    data: ColumnType<Buffer, string, never>
  }
  records: { shelf: string; entity_id: string; chunk: number; length: number; bytes: Buffer }
  erased_shelves: { shelf: string }
  devices: {
    id: string
    vault_id: string
    token_hash: string
    sealed_name: string | null
    created_at: Generated<Date>
    seen_at: Generated<Date>
    revoked_at: Date | null
  }
  /** A pairing, or else the operator's sign-in token, which has no device and no key. */
  invitations: {
    secret_hash: string
    vault_id: string
    device_id: string | null
    wrapped_key: string | null
    expires_at: Date
    used_at: Date | null
  }
}

export type Database = Kysely<Tables>

export function connect(url: string): Database {
  const pool = createPool({
    ...connectionOptions(url),
    timezone: 'Z',
    connectionLimit: 16,
    queueLimit: 2000,
  })
  return new Kysely<Tables>({
    dialect: new MysqlDialect({
      pool,
      async onCreateConnection(connection) {
        // A writer that has waited for a vault's lock must see what the last holder committed.
        await connection.executeQuery(
          CompiledQuery.raw(
            "set session transaction_isolation = 'READ-COMMITTED', session time_zone = '+00:00'",
          ),
        )
      },
    }),
  })
}

/** Rejects unless the database answers and has our tables. */
export async function checkHealth(db: Database): Promise<void> {
  await db.selectFrom('vaults').select('id').limit(1).execute()
}

/** By the database's clock, which all instances share. */
export function minutesFromNow(minutes: number): RawBuilder<Date> {
  return sql<Date>`now(3) + interval ${minutes} minute`
}

export const NOW = sql<Date>`now(3)`
