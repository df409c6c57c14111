import type { VaultKey } from '../crypto/vaultKey'
import { captionsOrCommits, insertCaption } from '../db/captions'
import { commitsById } from '../db/commits'
import { entityRule } from '../entities/entities'
import type { Database } from '../ports/database'
import { openCommit, type Commit, type CommitBody } from './commit'
import type { Stamp } from './stamp'

/** What a row of a list says about a commit. */
export type Caption = Omit<CommitBody, 'items'> & {
  stamp: Stamp
  /** By project: how many items with a name it changed, and the ids of the first few. */
  named: Record<string, { count: number; first: string[] }>
}

type Parts = { db: Database; key: VaultKey }

const FIRST = 3
/** A smaller commit opens about as fast as its caption would. */
const MANY_ITEMS = 20

const captionPlace = (commitId: string): string => `commit|${commitId}|caption`

function captionOf({ stamp, body: { summary, deviceName, at, items } }: Commit): Caption {
  const named: Caption['named'] = {}
  for (const { entity, id, projectId } of items) {
    if (entityRule(entity)?.title === undefined) continue
    const project = (named[projectId] ??= { count: 0, first: [] })
    if (project.count++ < FIRST) project.first.push(id)
  }
  return { stamp, summary, deviceName, at, named }
}

/** So that one row never costs opening a whole import. */
export function keepCaption({ db, key }: Parts, commit: Commit): void {
  if (commit.body.items.length < MANY_ITEMS) return
  const { id } = commit.header
  insertCaption(db, id, key.sealText(captionPlace(id), JSON.stringify(captionOf(commit))))
}

/** In the order asked for, without commits that are missing or can't be read. */
export function readCaptions({ db, key }: Parts, ids: readonly string[]): Caption[] {
  return captionsOrCommits(db, ids).flatMap(({ id, caption, data }) => {
    const kept = caption && key.openText(captionPlace(id), caption)
    if (kept) return JSON.parse(kept) as Caption
    const opened = openCommit(key, data === null ? commitsById(db, [id])[0]! : { id, data })
    return opened.state === 'open' ? captionOf(opened.commit) : []
  })
}
