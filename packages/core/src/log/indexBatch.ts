import type { VaultKey } from '../crypto/vaultKey'
import { settledCommits } from '../db/commits'
import {
  holdCommits,
  holdsAny,
  recordDamage,
  wakeDescendants,
  wantRefetch,
  type Hold,
} from '../db/held'
import { itemRows } from '../db/items'
import type { Database } from '../ports/database'
import type { SealedCommit } from '../ports/syncStore'
import { applyCommits } from './apply'
import { openCommit, type Commit, type Opened } from './commit'
import { readFrontier, writeFrontier } from './frontier'
import { refOf } from './item'
import { noteChanged } from './lists'
import { clockOf, type Stamp } from './stamp'
import type { Target, Values } from './values'

type Parts = { db: Database; key: VaultKey; values: Values }

export type Arrival = { id: string; opened: Opened }

export function openArrival(key: VaultKey, sealed: SealedCommit): Arrival {
  return { id: sealed.id, opened: openCommit(key, sealed) }
}

/**
 * Applies the commits that can be applied and holds the rest, inside the caller's transaction.
 * With `force`, a commit no longer waits for its parents.
 */
export function indexBatch(parts: Parts, batch: readonly Arrival[], force: boolean): Target[] {
  const { db } = parts
  const { commits, holds, damaged, newest } = sortOut(db, batch)
  const frontier = readFrontier(db)
  const tips = new Set(frontier.tips)
  const gaps = new Set(frontier.gaps)

  // A commit that can't be read is here all the same, so its children don't wait for it.
  const arrived = holds.map((hold) => hold.id)
  const settled = new Set([...arrived, ...settledCommits(db, outsideParents(commits))])
  for (const id of arrived) gaps.delete(id)

  const applied: Commit[] = []
  for (const commit of commits) {
    const { id, parents } = commit.header
    const missing = parents.filter((parent) => !settled.has(parent))
    if (missing.length > 0 && !force) {
      holds.push({ id, reason: 'waiting', stamp: commit.stamp, needs: missing[0] })
      continue
    }
    for (const parent of missing) gaps.add(parent)
    for (const parent of parents) tips.delete(parent)
    if (!gaps.delete(id)) tips.add(id)
    settled.add(id)
    arrived.push(id)
    applied.push(commit)
  }

  if (holdsAny(db, 'waiting')) wakeDescendants(db, arrived)
  holdCommits(db, holds)
  const clock = clockOf(newest) > frontier.clock ? clockOf(newest) : frontier.clock
  writeFrontier(db, { clock, tips: Array.from(tips), gaps: Array.from(gaps) })
  return applyCommits(parts, applied).concat(noteDamageChanged(db, damaged))
}

/** For items that have become Unreadable, or readable again, with no change to their rows. */
export function noteDamageChanged(db: Database, ids: readonly string[]): Target[] {
  const items = itemRows(db, ids).map((row) => refOf(row))
  noteChanged(db, items)
  return items
}

function sortOut(
  db: Database,
  batch: readonly Arrival[],
): { commits: Commit[]; holds: Hold[]; damaged: string[]; newest: Stamp } {
  const commits: Commit[] = []
  const holds: Hold[] = []
  let damaged: string[] = []
  let newest = ''
  for (const { id, opened } of batch) {
    if (opened.state === 'open') {
      commits.push(opened.commit)
      continue
    }
    holds.push({
      id,
      reason: opened.state,
      format: opened.state === 'newer' ? opened.format : undefined,
    })
    if (opened.state !== 'newer') wantRefetch(db, id)
    if (opened.state !== 'damaged' || !opened.claims) continue
    recordDamage(db, opened.claims.stamp, opened.claims.touches)
    damaged = damaged.concat(opened.claims.touches)
    if (opened.claims.stamp > newest) newest = opened.claims.stamp
  }
  // Parents sort before their children.
  commits.sort((a, b) => (a.stamp < b.stamp ? -1 : 1))
  const last = commits.at(-1)?.stamp ?? ''
  return { commits, holds, damaged, newest: last > newest ? last : newest }
}

function outsideParents(commits: readonly Commit[]): string[] {
  const inside = new Set(commits.map((commit) => commit.header.id))
  return commits.flatMap((commit) => commit.header.parents.filter((parent) => !inside.has(parent)))
}
