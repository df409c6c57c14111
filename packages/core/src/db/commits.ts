import type { Database } from '../ports/database'
import type { SealedCommit } from '../ports/syncStore'
import { rowInserter } from './insertRows'

/** `seq` is the order of arrival on this device, and means nothing elsewhere. */
export type StoredCommit = SealedCommit & { seq: number }

const insert = rowInserter(
  2,
  (values) => `INSERT OR IGNORE INTO commits (id, data) VALUES ${values}`,
)

/** Commits are never deleted, so this is their number too. */
export function lastSeq(db: Database): number {
  return db.all<{ seq: number }>('SELECT coalesce(max(seq), 0) AS seq FROM commits')[0]!.seq
}

/** For a commit that is indexed in the same transaction. */
export function insertCommit(db: Database, commit: SealedCommit): void {
  insert(db, [[commit.id, commit.data]])
}

/** Saves commits still sealed, for the indexer to find. Needs no key. Returns how many were new. */
export function receiveCommits(db: Database, commits: readonly SealedCommit[]): number {
  return db.transaction(() => {
    const before = lastSeq(db)
    insert(
      db,
      commits.map((commit) => [commit.id, commit.data]),
    )
    const after = lastSeq(db)
    if (after > before) db.run('INSERT INTO backlog VALUES (?, ?)', [before + 1, after])
    return after - before
  })
}

export function commitsAfter(db: Database, seq: number, limit: number): StoredCommit[] {
  return db.all('SELECT seq, id, data FROM commits WHERE seq > ? ORDER BY seq LIMIT ?', [
    seq,
    limit,
  ])
}

/** In the order asked for, without those that this device lacks. */
export function commitsById(db: Database, ids: readonly string[]): SealedCommit[] {
  return db.all(
    'SELECT c.id, c.data FROM json_each(?) wanted CROSS JOIN commits c ON c.id = wanted.value',
    [JSON.stringify(ids)],
  )
}

export function replaceCommit(db: Database, commit: SealedCommit): void {
  db.run('UPDATE commits SET data = ? WHERE id = ?', [commit.data, commit.id])
}

/** Commits that were received and not yet indexed, from one range of them. */
export function backlogAfter(db: Database, seq: number, limit: number): StoredCommit[] {
  const [range] = db.all<{ first: number; last: number }>(
    'SELECT first, last FROM backlog WHERE last > ? ORDER BY first LIMIT 1',
    [seq],
  )
  if (!range) return []
  const after = Math.max(seq, range.first - 1)
  return commitsAfter(db, after, Math.min(limit, range.last - after))
}

/** Takes these off the front of the backlog. False, and does nothing, when they are no longer there. */
export function takeBacklog(db: Database, first: number, last: number): boolean {
  const [front] = db.all<{ first: number | null }>('SELECT min(first) AS first FROM backlog')
  if (front!.first !== first) return false
  db.run('DELETE FROM backlog WHERE first <= ? AND last <= ?', [last, last])
  db.run('UPDATE backlog SET first = ? WHERE first <= ?', [last + 1, last])
  return true
}

export function backlogSize(db: Database): number {
  return db.all<{ size: number }>(
    'SELECT coalesce(sum(last - first + 1), 0) AS size FROM backlog',
  )[0]!.size
}

/** Those of the ids that a child need not wait for. */
export function settledCommits(db: Database, ids: readonly string[]): string[] {
  return db
    .all<{ id: string }>(
      `SELECT c.id FROM json_each(?) wanted CROSS JOIN commits c ON c.id = wanted.value
       WHERE NOT EXISTS (SELECT 1 FROM backlog WHERE c.seq BETWEEN first AND last)
         AND NOT EXISTS (SELECT 1 FROM held WHERE held.id = c.id AND reason IN ('waiting', 'ready'))`,
      [JSON.stringify(ids)],
    )
    .map((row) => row.id)
}

export function clearIndex(db: Database): void {
  db.exec(`DELETE FROM backlog; DELETE FROM held; DELETE FROM damage; DELETE FROM versions;
    DELETE FROM items; DELETE FROM tallies; DELETE FROM captions;
    INSERT INTO backlog SELECT 1, seq FROM commits ORDER BY seq DESC LIMIT 1`)
}
