import { doubtStoredChunks } from '../db/chunks'
import { lastSeq } from '../db/commits'
import { readMeta, writeMeta } from '../db/meta'
import type { Database } from '../ports/database'
import type { RecordKey, SyncStore } from '../ports/syncStore'

/**
 * A token covers commits only, so it survives a rollback that undoes just what was done to records
 * after the last commit. Those records bear witness until the token covers a later one.
 */
type Witness = RecordKey & { stored: boolean; seq: number; serial: number }

const NAME = 'witnesses'

/** Once all have been found as they were left, the latest vouch for the rest, in one call. */
const KEPT = 200

const nameOf = ({ entityId, index }: RecordKey): string => `${entityId} ${index}`
const readWitnesses = (db: Database): Witness[] => readMeta<Witness[]>(db, NAME) ?? []

export function notingLastRecords(store: SyncStore, db: Database): SyncStore {
  function note(keys: readonly RecordKey[], stored: boolean): void {
    const known = readWitnesses(db)
    const names = new Set(keys.map(nameOf))
    const facts = { stored, seq: lastSeq(db), serial: (known.at(-1)?.serial ?? 0) + 1 }
    writeMeta(db, NAME, [
      ...known.filter((witness) => !names.has(nameOf(witness))),
      ...keys.map(({ entityId, index }) => ({ entityId, index, ...facts })),
    ])
  }

  return {
    ...store,
    async push(commits, records) {
      await store.push(commits, records)
      note(records, true)
    },
    async deleteRecords(keys) {
      await store.deleteRecords(keys)
      note(keys, false)
    },
  }
}

/** `returnedSeq` is a commit written here that a pull has returned, which the token now covers. */
export async function checkLastRecords(
  store: SyncStore,
  db: Database,
  returnedSeq: number,
): Promise<void> {
  const asked = readWitnesses(db)
  const last = asked.at(-1)
  if (!last) return
  const missing = new Set((await store.missingRecords(asked)).map(nameOf))
  const holds = (witness: Witness): boolean => witness.stored !== missing.has(nameOf(witness))
  if (!asked.every(holds)) doubtStoredChunks(db)

  const now = readWitnesses(db)
  const kept = now
    .filter((each) => each.serial <= last.serial && holds(each) && each.seq >= returnedSeq)
    .slice(-KEPT)
    .concat(now.filter((each) => each.serial > last.serial))
  if (kept.length < now.length) writeMeta(db, NAME, kept)
}
