import type { Database } from '../ports/database'
import type { RecordKey } from '../ports/syncStore'

/**
 * On this device: `staged` (its commit isn't written yet), `unsent`, `unchecked` (the store may have
 * it), `mended` (the store may have a damaged copy) and `synced`. Not on it: `wanted`, and `damaged`
 * when no good copy is known. Removed permanently: `doomed` until the store has deleted it, then `gone`.
 */
export type ChunkState =
  | 'staged'
  | 'unsent'
  | 'unchecked'
  | 'mended'
  | 'synced'
  | 'wanted'
  | 'damaged'
  | 'doomed'
  | 'gone'

/** The trigger runs in a commit's own transaction, so no kill can part a file from its chunks. */
export const CHUNK_TABLES = `
  CREATE TABLE chunks (item TEXT, n INTEGER, state TEXT NOT NULL, PRIMARY KEY (item, n)) WITHOUT ROWID;
  CREATE INDEX chunks_by_state ON chunks (state, item, n);
  CREATE TABLE changed_contents (item TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TRIGGER contents_changed AFTER INSERT ON versions WHEN new.entity IN ('file', 'attachment')
  BEGIN
    UPDATE chunks SET state = 'unsent' WHERE item = new.item AND state = 'staged';
    INSERT INTO changed_contents VALUES (new.item) ON CONFLICT DO NOTHING;
  END
`

const HERE = `('unsent', 'unchecked', 'mended', 'synced')`
const REMOVED = `('doomed', 'gone')`
const KEYS = 'SELECT item AS entityId, n AS "index" FROM chunks'

const paramsOf = (keys: readonly RecordKey[]): [string, number][] =>
  keys.map((key) => [key.entityId, key.index])

/** Leaves alone the chunks that are known already. */
export function addChunks(db: Database, keys: readonly RecordKey[], state: ChunkState): void {
  db.transaction(() =>
    db.runEach(`INSERT OR IGNORE INTO chunks VALUES (?, ?, '${state}')`, paramsOf(keys)),
  )
}

/** Only those still in `from`, since a removal may have overtaken the work that calls this. */
export function moveChunks(
  db: Database,
  keys: readonly RecordKey[],
  from: ChunkState,
  to: ChunkState,
): void {
  db.transaction(() =>
    db.runEach(
      `UPDATE chunks SET state = '${to}' WHERE item = ? AND n = ? AND state = '${from}'`,
      paramsOf(keys),
    ),
  )
}

/** False when the chunk was removed permanently, which nothing reverses. */
export function setChunkState(db: Database, key: RecordKey, state: ChunkState): boolean {
  const changed = db.all(
    `INSERT INTO chunks VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET state = excluded.state WHERE state NOT IN ${REMOVED} RETURNING 1`,
    [key.entityId, key.index, state],
  )
  return changed.length > 0
}

export function doomChunks(db: Database, itemId: string): void {
  db.run(`UPDATE chunks SET state = 'doomed' WHERE item = ? AND state <> 'gone'`, [itemId])
}

export function chunksIn(db: Database, state: ChunkState, limit: number): RecordKey[] {
  return db.all(`${KEYS} WHERE state = ? ORDER BY item, n LIMIT ?`, [state, limit])
}

export function wantedChunks(
  db: Database,
  exceptItems: readonly string[],
  limit: number,
): RecordKey[] {
  return db.all(
    `${KEYS} WHERE state = 'wanted' AND item NOT IN (SELECT value FROM json_each(?)) ORDER BY item, n LIMIT ?`,
    [JSON.stringify(exceptItems), limit],
  )
}

export function chunksHere(db: Database): RecordKey[] {
  return db.all(`${KEYS} WHERE state IN ${HERE} ORDER BY item, n`)
}

/** Every chunk of the vault's files and images, on this device or not. */
export function chunksOfVault(db: Database): RecordKey[] {
  return db.all(`${KEYS} WHERE state <> 'staged' AND state NOT IN ${REMOVED} ORDER BY item, n`)
}

export function isChunkHere(db: Database, { entityId, index }: RecordKey): boolean {
  return (
    db.all(`${KEYS} WHERE item = ? AND n = ? AND state IN ${HERE}`, [entityId, index]).length > 0
  )
}

export function chunkState(db: Database, { entityId, index }: RecordKey): ChunkState | undefined {
  const sql = 'SELECT state FROM chunks WHERE item = ? AND n = ?'
  return db.all<{ state: ChunkState }>(sql, [entityId, index])[0]?.state
}

export function chunkCounts(db: Database, itemId: string): Partial<Record<ChunkState, number>> {
  const rows = db.all<{ state: ChunkState; count: number }>(
    'SELECT state, count(*) AS count FROM chunks WHERE item = ? GROUP BY +state',
    [itemId],
  )
  return Object.fromEntries(rows.map((row) => [row.state, row.count]))
}

export function stagedItems(db: Database): string[] {
  return db
    .all<{ item: string }>(`SELECT DISTINCT item FROM chunks WHERE state = 'staged'`)
    .map((row) => row.item)
}

export function dropStaged(db: Database, itemId: string): void {
  db.run(`DELETE FROM chunks WHERE item = ? AND state = 'staged'`, [itemId])
}

/** Files and images with a chunk that the store isn't known to hold. Needs no key. */
export function countUnsentFiles(db: Database): number {
  return db.all<{ count: number }>(
    `SELECT count(DISTINCT item) AS count FROM chunks WHERE state IN ('unsent', 'unchecked', 'mended')`,
  )[0]!.count
}

/** Files and images with a chunk that is still to be downloaded. */
export function countAwaitedFiles(db: Database): number {
  return db.all<{ count: number }>(
    `SELECT count(DISTINCT item) AS count FROM chunks WHERE state = 'wanted'`,
  )[0]!.count
}

/** Forgets all that was known about the store, after it was rolled back or replaced. */
export function doubtStoredChunks(db: Database): void {
  db.run(
    `UPDATE chunks
     SET state = CASE state WHEN 'synced' THEN 'unchecked' WHEN 'gone' THEN 'doomed' ELSE 'wanted' END
     WHERE state IN ('synced', 'gone', 'damaged')`,
  )
}

export function changedContents(db: Database, limit: number): string[] {
  return db
    .all<{ item: string }>('SELECT item FROM changed_contents LIMIT ?', [limit])
    .map((row) => row.item)
}

export function clearChangedContents(db: Database, itemId: string): void {
  db.run('DELETE FROM changed_contents WHERE item = ?', [itemId])
}
