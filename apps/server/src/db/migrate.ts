import { Migrator, sql, type Migration } from 'kysely'
import type { Database } from './database'

// MySQL can't roll DDL back, so each statement must be safe to run again after a kill.
const migrations: Record<string, Migration> = {
  '001-first-tables': statements(
    `create table if not exists vaults (
      id char(16) primary key,
      header mediumtext character set utf8mb4,
      shelf char(16) not null,
      head bigint not null default 0,
      mark char(16) not null,
      used_bytes bigint not null default 0,
      created_at datetime(3) not null default now(3)
    ) engine InnoDB collate ascii_bin`,
    `create table if not exists journal (
      shelf char(16) not null,
      position bigint not null,
      mark char(16) not null,
      commit_id varchar(64),
      length int not null,
      primary key (shelf, position),
      unique key by_commit (commit_id, shelf)
    ) engine InnoDB collate ascii_bin`,
    `create table if not exists commit_parts (
      shelf char(16) not null,
      position bigint not null,
      part smallint not null,
      data mediumblob not null,
      primary key (shelf, position, part)
    ) engine InnoDB collate ascii_bin`,
    `create table if not exists records (
      shelf char(16) not null,
      entity_id varchar(64) not null,
      chunk int unsigned not null,
      length int not null,
      bytes mediumblob not null,
      primary key (shelf, entity_id, chunk)
    ) engine InnoDB collate ascii_bin`,
    `create table if not exists erased_shelves (
      shelf char(16) primary key
    ) engine InnoDB collate ascii_bin`,
    `create table if not exists devices (
      id char(16) primary key,
      vault_id char(16) not null,
      token_hash char(64) not null unique,
      sealed_name varchar(1024),
      created_at datetime(3) not null default now(3),
      seen_at datetime(3) not null default now(3),
      revoked_at datetime(3),
      key by_vault (vault_id)
    ) engine InnoDB collate ascii_bin`,
    `create table if not exists invitations (
      secret_hash char(64) primary key,
      vault_id char(16) not null,
      device_id char(16),
      wrapped_key varchar(1024),
      expires_at datetime(3) not null,
      used_at datetime(3),
      key by_vault (vault_id)
    ) engine InnoDB collate ascii_bin`,
  ),
}

function statements(...texts: string[]): Migration {
  return {
    async up(db) {
      for (const text of texts) await sql.raw(text).execute(db)
    },
  }
}

/** Kysely holds a named MySQL lock meanwhile, so instances that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => migrations }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) throw error
}
