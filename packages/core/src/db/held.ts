import type { Database } from '../ports/database'
import type { SealedCommit } from '../ports/syncStore'

/** Why a stored commit isn't in the index. `ready` means that it is worth another try. */
export type HoldReason = 'waiting' | 'ready' | 'newer' | 'damaged' | 'otherKey'

export type Hold = {
  id: string
  reason: HoldReason
  stamp?: string
  needs?: string
  format?: number
}

export function holdCommits(db: Database, holds: readonly Hold[]): void {
  db.runEach(
    'INSERT INTO held VALUES (?, ?, ?, ?, ?)',
    holds.map((hold) => [
      hold.id,
      hold.reason,
      hold.stamp ?? null,
      hold.needs ?? null,
      hold.format ?? null,
    ]),
  )
}

export function takeHeld(db: Database, reason: HoldReason, limit: number): SealedCommit[] {
  const commits = db.all<SealedCommit>(
    'SELECT c.id, c.data FROM held CROSS JOIN commits c ON c.id = held.id WHERE reason = ? ORDER BY stamp LIMIT ?',
    [reason, limit],
  )
  db.runEach(
    'DELETE FROM held WHERE id = ?',
    commits.map((commit) => [commit.id]),
  )
  return commits
}

/** Whole chains at once, so that a late parent doesn't cost a transaction per descendant. */
export function wakeDescendants(db: Database, settledIds: readonly string[]): void {
  db.run(
    `WITH RECURSIVE freed (id) AS (
       SELECT value FROM json_each(?) UNION SELECT held.id FROM freed CROSS JOIN held ON held.needs = freed.id
     )
     UPDATE held SET reason = 'ready', needs = NULL WHERE needs IN freed`,
    [JSON.stringify(settledIds)],
  )
}

export function wakeReadableFormats(db: Database, format: number): void {
  db.run(`UPDATE held SET reason = 'ready' WHERE reason = 'newer' AND format <= ?`, [format])
}

export function holdsAny(db: Database, reason: HoldReason): boolean {
  return db.all('SELECT 1 FROM held WHERE reason = ? LIMIT 1', [reason]).length > 0
}

export function heldCounts(db: Database): Partial<Record<HoldReason, number>> {
  const rows = db.all<{ reason: HoldReason; count: number }>(
    'SELECT reason, count(*) AS count FROM held GROUP BY reason',
  )
  return Object.fromEntries(rows.map((row) => [row.reason, row.count]))
}

export function recordDamage(db: Database, stamp: string, itemIds: readonly string[]): void {
  db.runEach(
    'INSERT OR IGNORE INTO damage VALUES (?, ?)',
    itemIds.map((id) => [id, stamp]),
  )
}

export function itemsDamagedAfter(db: Database, project: string, stamp: string): string[] {
  return db
    .all<{ item: string }>(
      'SELECT item FROM damage CROSS JOIN items ON id = item WHERE project = ? AND stamp > ?',
      [project, stamp],
    )
    .map((row) => row.item)
}

export function isDamagedBetween(
  db: Database,
  item: string,
  after: string,
  before: string,
): boolean {
  return (
    db.all('SELECT 1 FROM damage WHERE item = ? AND stamp > ? AND stamp < ?', [item, after, before])
      .length > 0
  )
}

/** Unreadable commits that touch an item which this device doesn't have, or that don't say. */
export function untracedCommits(db: Database): string[] {
  return db
    .all<{ id: string }>(
      `SELECT id FROM held WHERE reason IN ('damaged', 'otherKey') AND id NOT IN (
         SELECT substr(stamp, -36) FROM damage LEFT JOIN items i ON i.id = item
         GROUP BY stamp HAVING count(i.id) = count(*)
       )`,
    )
    .map((row) => row.id)
}

/** For a commit that was unreadable and is whole now. Gives the items it spoiled, or null if it isn't held. */
export function releaseDamaged(db: Database, commitId: string): string[] | null {
  if (db.all('SELECT 1 FROM held WHERE id = ?', [commitId]).length === 0) return null
  const its = 'FROM damage WHERE substr(stamp, -length(?)) = ?'
  const spoiled = db.all<{ item: string }>(`SELECT item ${its}`, [commitId, commitId])
  db.run(`DELETE ${its}`, [commitId, commitId])
  db.run('DELETE FROM held WHERE id = ?', [commitId])
  return spoiled.map((row) => row.item)
}

/** Asking again after the one extra fetch does nothing. */
export function wantRefetch(db: Database, commitId: string): void {
  db.run('INSERT OR IGNORE INTO refetches (id) VALUES (?)', [commitId])
}

export function wantedRefetches(db: Database): string[] {
  return db.all<{ id: string }>('SELECT id FROM refetches WHERE done = 0').map((row) => row.id)
}

export function finishRefetch(db: Database, commitId: string): void {
  db.run('UPDATE refetches SET done = 1 WHERE id = ?', [commitId])
}
