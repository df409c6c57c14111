import type { Item } from '../log/item'
import type { Log } from '../log/log'

/** An item whose bytes are kept in chunks. */
export type StoredItem = Item<'file'> | Item<'attachment'>

/** Deleted ones too; unknown ids are left out. */
export function storedItems(log: Log, ids: readonly string[]): StoredItem[] {
  return [...log.items.many('file', ids), ...log.items.many('attachment', ids)]
}
