import { doubtStoredChunks } from '../db/chunks'
import { lastSeq } from '../db/commits'
import { readMeta, writeMeta } from '../db/meta'
import type { Database } from '../ports/database'
import type { RecordKey, SyncStore } from '../ports/syncStore'

/**
 * A token covers commits only, so it survives a rollback that loses just the records pushed after
 * the last commit. The last of those records bears witness for them all.
 */
type Witness = { key: RecordKey; seq: number }

const NAME = 'witness'

export function notingLastRecord(store: SyncStore, db: Database): SyncStore {
  return {
    ...store,
    async push(commits, records) {
      await store.push(commits, records)
      const last = records.at(-1)
      if (!last) return
      const witness: Witness = {
        key: { entityId: last.entityId, index: last.index },
        seq: lastSeq(db),
      }
      writeMeta(db, NAME, witness)
    },
  }
}

/** `returnedSeq` is a commit written here that a pull has returned, which the token now covers. */
export async function checkLastRecord(
  store: SyncStore,
  db: Database,
  returnedSeq: number,
): Promise<void> {
  const witness = readMeta<Witness>(db, NAME)
  if (!witness) return
  const lost = (await store.missingRecords([witness.key])).length > 0
  if (lost) doubtStoredChunks(db)
  const replaced = JSON.stringify(readMeta(db, NAME)) !== JSON.stringify(witness)
  if (!replaced && (lost || returnedSeq > witness.seq)) writeMeta(db, NAME, null)
}
