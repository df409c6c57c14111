import type { VaultKey } from '../crypto/vaultKey'
import { commitsById, receiveCommits } from '../db/commits'
import { enqueueCommit } from '../db/outbox'
import { openCommit, valuePlace } from '../log/commit'
import { resealCommit } from '../log/reseal'
import type { Database } from '../ports/database'
import type { SealedCommit } from '../ports/syncStore'
import type { AbsorbReport } from './report'

export type Keys = { from: VaultKey; to: VaultKey }

/** Adds and queues the commits that `db` lacks. Returns good copies of those it holds damaged. */
export function absorbCommits(
  db: Database,
  keys: Keys,
  page: readonly SealedCommit[],
  report: AbsorbReport,
): SealedCommit[] {
  const ids = page.map((commit) => commit.id)
  const held = new Map(commitsById(db, ids).map((commit) => [commit.id, commit]))
  const added: SealedCommit[] = []
  const queued: string[] = []
  const cures: SealedCommit[] = []

  for (const commit of page) {
    const own = held.get(commit.id)
    if (own && isWhole(keys.to, own)) continue
    const resealed = resealCommit(keys.from, keys.to, commit)
    if (!resealed?.whole) report.unopened.commits++
    if (own) {
      if (resealed && isWhole(keys.to, resealed.sealed)) cures.push(resealed.sealed)
    } else if (resealed) {
      added.push(resealed.sealed)
      queued.push(commit.id)
      for (const { entity, created } of resealed.commit.body.items)
        if (created) report.items[entity] = (report.items[entity] ?? 0) + 1
    } else {
      // Never queued: a store keeps the first write of an id, which would shut out a good copy.
      added.push(carriedOver(keys, commit))
    }
  }

  db.transaction(() => {
    receiveCommits(db, added)
    for (const id of queued) enqueueCommit(db, id)
  })
  report.commits += queued.length
  return cures
}

function isWhole(key: VaultKey, sealed: SealedCommit): boolean {
  const opened = openCommit(key, sealed)
  return (
    opened.state === 'open' &&
    opened.commit.body.items.every((item) =>
      item.fields.every(([field, value]) => key.openText(valuePlace(item, field), value) !== null),
    )
  )
}

/** A damaged commit is put under the new key's name, so what it touched still shows as Unreadable. */
function carriedOver({ from, to }: Keys, commit: SealedCommit): SealedCommit {
  if (openCommit(from, commit).state !== 'damaged') return commit
  const label = (key: VaultKey): string => `"keyId":${JSON.stringify(key.id)}`
  return { id: commit.id, data: commit.data.replace(label(from), () => label(to)) }
}
