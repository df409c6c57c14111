import { identifier } from '@mortise/core/wire/protocol'
import type { Database } from './db/database'
import { openDatabase } from './db/open'
import { listVaults, resetAccess, SIGN_IN_HOURS, type VaultSummary } from './db/operator'
import { describeError } from './log'
import { readDatabaseUrl } from './settings'

const USAGE = `Usage: npm run -s server:admin -- COMMAND

  list        Show the vaults in the database at DATABASE_URL.
  reset ID    Revoke every device of a vault, and print a token to sign in again.`

async function list(db: Database): Promise<string> {
  const vaults = await listVaults(db)
  if (vaults.length === 0) return 'No vaults yet.'
  const heading = ['ID', 'CREATED (UTC)', 'LAST SEEN (UTC)', 'DEVICES', 'STORED']
  return [heading, ...vaults.map(cellsOf)]
    .map((cells) => cells.map((cell) => cell.padEnd(18)).join(''))
    .map((line) => line.trimEnd())
    .join('\n')
}

function cellsOf(vault: VaultSummary): string[] {
  const when = (date: Date | null): string =>
    date?.toISOString().slice(0, 16).replace('T', ' ') ?? '-'
  const stored = vault.header ? `${(vault.used_bytes / 1024 / 1024).toFixed(1)} MB` : 'nothing'
  return [vault.id, when(vault.created_at), when(vault.seen_at), String(vault.devices), stored]
}

async function reset(db: Database, vaultId: string): Promise<string> {
  const token = await resetAccess(db, vaultId)
  return `Every device of this vault is revoked. Each keeps what it already has.
Sign in on one device with this token, then pair the others from it.
It works once, within ${SIGN_IN_HOURS} hours.

  ${token.replace(/.{4}(?!$)/g, '$&-')}`
}

function commandFor([name, ...rest]: string[]): (db: Database) => Promise<string> {
  if (name === 'list' && rest.length === 0) return list
  const vaultId = identifier.safeParse(rest.join(' ')).data
  if (name === 'reset' && vaultId) return (db) => reset(db, vaultId)
  throw new Error(USAGE)
}

async function main(words: string[]): Promise<string> {
  if (words.includes('--help')) return USAGE
  const command = commandFor(words)
  const db = await openDatabase(readDatabaseUrl(process.env))
  return command(db).finally(() => db.destroy())
}

main(process.argv.slice(2)).then(console.log, (error) => {
  console.error(describeError(error))
  process.exitCode = 1
})
