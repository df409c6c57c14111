import { commitsById } from '../db/commits'
import { MortiseError } from '../lib/errors'
import { readCaptions, type Caption } from '../log/captions'
import { openCommit, type Commit } from '../log/commit'
import type { VaultContext } from '../vault/context'

const cantRead = (): MortiseError =>
  new MortiseError('notFound', 'This change can’t be read on this device.')

export function requireCommit({ db, key }: VaultContext, id: string): Commit {
  const [opened] = commitsById(db, [id]).map((sealed) => openCommit(key, sealed))
  if (opened?.state !== 'open') throw cantRead()
  return opened.commit
}

export function requireCaption(context: VaultContext, id: string): Caption {
  const [caption] = readCaptions(context, [id])
  if (!caption) throw cantRead()
  return caption
}
