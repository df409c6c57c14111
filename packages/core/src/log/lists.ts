import { liveRowsFrom, shownRows, type ShownRow } from '../db/items'
import type { Database } from '../ports/database'
import type { Item } from './item'
import type { Target } from './values'

type Kept = {
  /** By id, in order of place. */
  entries: Map<string, { place: string; item: Item }>
  lastPlace: string
  /** Nothing comes after `lastPlace`. */
  complete: boolean
  hasTwins: boolean
  changed: Set<string>
}

/** By database, since work that outlives a lock writes through a log of its own. It holds only ids. */
const changedSinceListed = new WeakMap<Database, Map<string, Set<string>>>()

export function noteChanged(db: Database, items: readonly Target[]): void {
  const lists = changedSinceListed.get(db)
  if (lists) for (const { entity, id, projectId } of items) lists.get(entity + projectId)?.add(id)
}

export function forgetLists(db: Database): void {
  changedSinceListed.delete(db)
}

type Lists = {
  all(entity: string, projectId: string): Item[]
  /** Those that are decrypted already, and a few more. */
  start(entity: string, projectId: string): { items: Item[]; complete: boolean }
  /** Decrypts a few more, so that `all` has less to do. False when there is no use in calling again. */
  readAhead(entity: string, projectId: string): boolean
  clear(): void
}

const AHEAD = 100
const NO_LIMIT = -1

/** A project's items, of which only those that changed since the last time are read again. */
export function createLists(db: Database, toItem: (row: ShownRow) => Item): Lists {
  const kept = new Map<string, Kept>()

  function put(list: Kept, row: ShownRow): void {
    list.entries.set(row.id, { place: row.place, item: toItem(row) })
    list.hasTwins ||= row.twin === 1
  }

  /** False when a change reaches past its own item: to another of the same name, or to the order. */
  function patch(list: Kept): boolean {
    for (const row of list.changed.size > 0 ? shownRows(db, Array.from(list.changed)) : []) {
      const before = list.entries.get(row.id)
      const mayHaveBeenTwin = before ? before.item.duplicate : list.hasTwins && !list.complete
      if (row.twin || mayHaveBeenTwin) return false
      if (row.deleted !== null) list.entries.delete(row.id)
      else if (before?.place === row.place) put(list, row)
      else if (!before && row.place > list.lastPlace) list.complete = false
      else return false
    }
    list.changed.clear()
    return true
  }

  function read(entity: string, projectId: string, limit: number): Kept {
    const name = entity + projectId
    const watched = changedSinceListed.get(db) ?? new Map<string, Set<string>>()
    let list = kept.get(name)
    if (!list || watched.get(name) !== list.changed || list.changed.size > AHEAD || !patch(list)) {
      list = {
        entries: new Map(),
        lastPlace: '',
        complete: false,
        hasTwins: false,
        changed: new Set(),
      }
      kept.set(name, list)
      changedSinceListed.set(db, watched.set(name, list.changed))
    }
    if (list.complete) return list
    const rows = liveRowsFrom(db, { entity, project: projectId, place: list.lastPlace }, limit)
    for (const row of rows) put(list, row)
    list.lastPlace = rows.at(-1)?.place ?? list.lastPlace
    list.complete = rows.length !== limit
    // Items whose first commit is missing all share a place, which gives nothing to page by.
    const stuck = !list.complete && rows[0]!.place === list.lastPlace
    return stuck ? read(entity, projectId, NO_LIMIT) : list
  }

  function contents({ entries, complete }: Kept): ReturnType<Lists['start']> {
    const items: Item[] = []
    entries.forEach(({ item }) => items.push(item))
    return { items, complete }
  }

  return {
    all: (entity, projectId) => contents(read(entity, projectId, NO_LIMIT)).items,
    start: (entity, projectId) => contents(read(entity, projectId, AHEAD)),
    readAhead: (entity, projectId) => !read(entity, projectId, AHEAD).complete,
    clear: () => kept.clear(),
  }
}
