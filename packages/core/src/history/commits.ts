import { commitsById } from '../db/commits'
import { MortiseError } from '../lib/errors'
import { openCommit, type Commit } from '../log/commit'
import type { VaultContext } from '../vault/context'

export function readCommits({ db, key }: VaultContext, ids: readonly string[]): Commit[] {
  return commitsById(db, ids).flatMap((sealed) => {
    const opened = openCommit(key, sealed)
    return opened.state === 'open' ? opened.commit : []
  })
}

export function requireCommit(context: VaultContext, id: string): Commit {
  const [commit] = readCommits(context, [id])
  if (!commit) throw new MortiseError('notFound', 'This change can’t be read on this device.')
  return commit
}
