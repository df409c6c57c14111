import type { VaultKey } from '../crypto/vaultKey'
import { dropMismatch, markSpoiled, nextMismatches, refetchAgain } from '../db/mismatches'
import { openCommit } from '../log/commit'
import type { Clock } from '../ports/clock'
import type { Database } from '../ports/database'
import type { SealedCommit, SyncStore } from '../ports/syncStore'

const SLICE = 100

function opens(key: VaultKey, commit: SealedCommit): boolean {
  return openCommit(key, commit).state === 'open'
}

/** The store's copy of a commit, if that opens. */
export async function fetchWhole(
  store: SyncStore,
  key: VaultKey,
  id: string,
): Promise<SealedCommit | null> {
  const data = (await store.fetchCommit(id))?.data
  return data && opens(key, { id, data }) ? { id, data } : null
}

/** Two copies of a commit differ when one is damaged, and also when each was re-sealed. */
export async function settleMismatches(
  { db, key, clock }: { db: Database; key: VaultKey; clock: Clock },
  store: SyncStore,
): Promise<void> {
  for (let slice = nextMismatches(db, SLICE); slice.length > 0; slice = nextMismatches(db, SLICE)) {
    const curable: string[] = []
    const spoiled: string[] = []
    for (const { id, own, stored } of slice) {
      const wholeHere = opens(key, { id, data: own })
      if (wholeHere === opens(key, { id, data: stored })) continue
      if (!wholeHere) curable.push(id)
      else if (!(await fetchWhole(store, key, id))) spoiled.push(id)
    }
    db.transaction(() => {
      for (const { id } of slice) dropMismatch(db, id)
      for (const id of curable) refetchAgain(db, id)
      for (const id of spoiled) markSpoiled(db, id)
    })
    await clock.breathe()
  }
}
