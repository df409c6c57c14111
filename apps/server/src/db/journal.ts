import { inBatches } from '@mortise/core/wire/batches'
import { BATCH } from '@mortise/core/wire/store'
import { Refusal } from '../refusal'
import { randomId } from '../secrets'
import type { Database } from './database'
import { shelfOf, updateVault, type Vault } from './vaults'

/** What an entry's rows and keys count for, so that tiny writes can't get around the quota. */
const ENTRY_BYTES = 200

const START = '0.start'

/**
 * Gives the writes the positions after the head of a locked vault. An auto-increment id wouldn't
 * do: a later one can become visible first, and a pull would then step over the earlier one.
 */
export async function append(
  tx: Database,
  vault: Vault,
  writes: { commit_id: string | null; length: number }[],
  quotaBytes: number,
): Promise<void> {
  const used = writes.reduce((sum, write) => sum + write.length + ENTRY_BYTES, vault.used_bytes)
  if (used > quotaBytes) throw new Refusal('quota')
  const shared = { shelf: shelfOf(vault), mark: randomId() }
  await tx
    .insertInto('journal')
    .values(writes.map((write, at) => ({ ...shared, ...write, position: vault.head + 1 + at })))
    .execute()
  await updateVault(tx, vault.id, { head: vault.head + writes.length, used_bytes: used })
}

export type Span = { first: number; last: number }

/**
 * The positions of the page after a token. A token is an entry's position and its random mark:
 * after a restore the same position, even with the same commit, may follow different entries.
 */
export async function spanAfter(
  db: Database,
  shelf: string,
  since: string = START,
): Promise<{ span: Span | null; token: string; more: boolean }> {
  const position = Number(/^\d{1,15}(?=\.)/.exec(since)?.[0] ?? 0)
  // Positions have no gaps, so a closed range reads one page however long the journal is.
  const entries = await db
    .selectFrom('journal')
    .select(['position', 'mark', 'commit_id', 'length'])
    .where('shelf', '=', shelf)
    .where('position', '>=', position)
    .where('position', '<=', position + BATCH.count + 1)
    .orderBy('position')
    .execute()

  if (since !== START) {
    const named = entries.shift()
    if (!named || tokenOf(named) !== since) throw new Refusal('tokenExpired')
  }
  const last = inBatches(entries, (entry) => (entry.commit_id ? entry.length : 0))[0]?.at(-1)
  if (!last) return { span: null, token: since, more: false }
  return {
    span: { first: position + 1, last: last.position },
    token: tokenOf(last),
    more: last !== entries.at(-1),
  }
}

function tokenOf(entry: { position: number; mark: string }): string {
  return `${entry.position}.${entry.mark}`
}
