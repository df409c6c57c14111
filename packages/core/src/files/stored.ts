import { chunkCounts } from '../db/chunks'
import type { Content } from '../entities/file'
import type { Item } from '../log/item'
import type { Log } from '../log/log'
import type { VaultContext } from '../vault/context'
import { CHUNK_SIZE } from './chunks'
import { fileError } from './errors'

/** An item whose bytes are kept in chunks. */
type StoredItem = Item<'file'> | Item<'attachment'>

/** Where a file's contents are. Fractions run from 0 to 1, and `uploaded` stays 0 without sync. */
export type Arrival =
  | { state: 'here'; uploaded: number }
  | { state: 'arriving'; fraction: number }
  | { state: 'damaged' }
  | { state: 'removed' }

/** Deleted ones too; unknown ids are left out. */
export function storedItems(log: Log, ids: readonly string[]): StoredItem[] {
  return [...log.items.many('file', ids), ...log.items.many('attachment', ids)]
}

/** An unknown id counts as not arrived, since a note can refer to an image that is still syncing. */
export function requireContent(log: Log, id: string): Content {
  const [item] = storedItems(log, [id])
  if (!item) throw fileError('notArrived')
  if (item.values.removed) throw fileError('contentsRemoved')
  if (!item.values.content.sha256) throw fileError('unreadable')
  return item.values.content
}

export function arrivalOf({ db, log }: VaultContext, id: string): Arrival {
  const [item] = storedItems(log, [id])
  if (!item) return { state: 'arriving', fraction: 0 }
  const { content, removed } = item.values
  if (removed) return { state: 'removed' }
  const { unsent = 0, unchecked = 0, mended = 0, synced = 0, damaged = 0 } = chunkCounts(db, id)
  if (damaged > 0 || !content.sha256) return { state: 'damaged' }
  const total = Math.ceil(content.size / CHUNK_SIZE)
  const here = unsent + unchecked + mended + synced
  if (here < total) return { state: 'arriving', fraction: here / total }
  return { state: 'here', uploaded: total === 0 ? 1 : synced / total }
}
