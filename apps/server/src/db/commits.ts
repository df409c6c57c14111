import { inBatches } from '@mortise/core/wire/batches'
import type { Commit, Page } from '@mortise/core/wire/store'
import type { NotNull } from 'kysely'
import type { Database } from './database'
import { append, spanAfter, type Span } from './journal'
import { shelfOf, writeAs, type Caller, type Vault } from './vaults'

/** Commits are stored in parts, so that no statement comes near MySQL's `max_allowed_packet`. */
const PART_LENGTH = 1024 * 1024

export function pushCommits(
  db: Database,
  caller: Caller,
  commits: Commit[],
  quotaBytes: number,
): Promise<void> {
  return writeAs(db, caller, async (tx, vault) => {
    const shelf = shelfOf(vault)
    const fresh = await withoutStored(tx, shelf, commits)
    if (fresh.length === 0) return

    const writes = fresh.map(({ id, data }) => ({ commit_id: id, length: data.length }))
    await append(tx, vault, writes, quotaBytes)
    const parts = fresh.flatMap(({ data }, at) =>
      Array.from({ length: Math.ceil(data.length / PART_LENGTH) }, (_, part) => ({
        shelf,
        position: vault.head + 1 + at,
        part,
        data: data.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH),
      })),
    )
    for (const batch of inBatches(parts, (part) => part.data.length))
      await tx.insertInto('commit_parts').values(batch).execute()
  })
}

async function withoutStored(tx: Database, shelf: string, commits: Commit[]): Promise<Commit[]> {
  if (commits.length === 0) return []
  const ids = commits.map((commit) => commit.id)
  const stored = await tx
    .selectFrom('journal')
    .select('commit_id')
    .where('shelf', '=', shelf)
    .where('commit_id', 'in', ids)
    .execute()
  const seen = new Set(stored.map((entry) => entry.commit_id))
  return commits.filter(({ id }) => !seen.has(id) && seen.add(id))
}

export async function pullCommits(db: Database, vault: Vault, since?: string): Promise<Page> {
  const shelf = shelfOf(vault)
  const { span, token, more } = await spanAfter(db, shelf, since)
  return { commits: span ? await readCommits(db, shelf, span) : [], token, more }
}

export async function findCommit(db: Database, vault: Vault, id: string): Promise<Commit | null> {
  const shelf = shelfOf(vault)
  const entry = await db
    .selectFrom('journal')
    .select('position')
    .where('shelf', '=', shelf)
    .where('commit_id', '=', id)
    .executeTakeFirst()
  if (!entry) return null
  const [commit] = await readCommits(db, shelf, { first: entry.position, last: entry.position })
  return commit ?? null
}

async function readCommits(db: Database, shelf: string, span: Span): Promise<Commit[]> {
  const parts = await db
    .selectFrom('journal')
    .innerJoin('commit_parts as parts', (join) =>
      join
        .onRef('parts.shelf', '=', 'journal.shelf')
        .onRef('parts.position', '=', 'journal.position'),
    )
    .select(['commit_id', 'journal.position', 'part', 'data'])
    .where('journal.shelf', '=', shelf)
    .where('journal.position', '>=', span.first)
    .where('journal.position', '<=', span.last)
    .$narrowType<{ commit_id: NotNull }>()
    .execute()

  // Sorted here, because MySQL would copy the blobs to a temporary table to do it.
  parts.sort((one, other) => one.position - other.position || one.part - other.part)
  const texts = new Map<string, string>()
  for (const { commit_id: id, data } of parts)
    texts.set(id, (texts.get(id) ?? '') + data.toString('latin1'))
  return Array.from(texts, ([id, data]) => ({ id, data }))
}
