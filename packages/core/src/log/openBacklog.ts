import type { VaultKey } from '../crypto/vaultKey'
import { backlogAfter } from '../db/commits'
import { startTurn } from '../lib/turn'
import type { Clock } from '../ports/clock'
import type { Database } from '../ports/database'
import { openArrival, type Arrival } from './indexBatch'

/** `first` and `last` are places in the backlog. `changes` counts each item of each commit. */
type Front = { batch: Arrival[]; changes: number; first: number; last: number }

const READ = 250

/** Decrypts the front of the backlog in turns, along with what arrives meanwhile. It writes nothing. */
export async function openBacklog(
  { db, key, clock }: { db: Database; key: VaultKey; clock: Clock },
  mostChanges: number,
): Promise<Front> {
  const front: Front = { batch: [], changes: 0, first: 0, last: 0 }
  const turn = startTurn(clock)
  for (;;) {
    const commits = backlogAfter(db, front.last, READ)
    if (commits.length === 0) return front
    for (const commit of commits) {
      if (turn.isOver()) await turn.next()
      const arrival = openArrival(key, commit)
      front.batch.push(arrival)
      front.first ||= commit.seq
      front.last = commit.seq
      front.changes += arrival.opened.state === 'open' ? arrival.opened.commit.body.items.length : 1
      if (front.changes >= mostChanges) return front
    }
  }
}
