import type { VaultKey } from '../crypto/vaultKey'
import { parseStored } from '../db/guarded'
import { itemRows, saveHeads, saveItems, type ItemRow } from '../db/items'
import { insertVersions, replaceVersion } from '../db/versions'
import { entityRule, TOMBSTONE, type Tombstone } from '../entities/entities'
import type { Database } from '../ports/database'
import { keepCaption } from './captions'
import type { Commit, ItemChange } from './commit'
import { dropReplaced, versionsIn, withVersion, type Heads, type Version } from './heads'
import { identityOf } from './identity'
import { noteChanged } from './lists'
import { END_OF_TIME, placeOf } from './stamp'
import { UNREADABLE, type Target, type Values } from './values'

type Parts = { db: Database; key: VaultKey; values: Values }

type Identities = ReadonlyMap<string, string | null>

/** An item's row while a batch of commits is folded into it. */
type Working = Target &
  Pick<ItemRow, 'place' | 'latest' | 'at' | 'edits'> & {
    stored: (ItemRow & { rowid: number }) | undefined
    heads: Heads
    awaited: string[]
    renamed: boolean
  }

/**
 * Adds commits to the index, and returns the items they touched. The result depends only on the
 * set of commits applied, never on their order or batching. `identities` are those of new items
 * that the writer has worked out beforehand, to keep its transaction short.
 */
export function applyCommits(
  parts: Parts,
  commits: readonly Commit[],
  identities?: Identities,
): Target[] {
  const touched = new Map<string, Target>()
  const versions: Parameters<typeof insertVersions>[1][number][] = []
  for (const { body, stamp } of commits) {
    for (const change of body.items) {
      const { projectId } = change
      touched.set(change.id, change)
      if (!touched.has(projectId))
        touched.set(projectId, { entity: 'project', id: projectId, projectId })
      versions.push([projectId, stamp, change.id, change.entity, JSON.stringify(change.fields)])
    }
  }
  insertVersions(parts.db, versions)

  const items = loadItems(parts.db, touched)
  for (const commit of commits) {
    keepCaption(parts, commit)
    commit.body.items.forEach((change, position) => {
      const item = items.get(change.id)!
      if (change.created) item.place = minOf(item.place, placeOf(commit.stamp, position))
      for (const version of versionsIn(commit.stamp, change.fields))
        addVersion(parts.values, item, version)
      noteActivity(item, commit, isEdit(change))
      if (change.projectId !== change.id) noteActivity(items.get(change.projectId)!, commit, true)
    })
  }
  return save(parts, Array.from(items.values()), identities)
}

/** Puts an applied commit's values back in the index, where a copy of one has been damaged. */
export function mendIndex(parts: Parts, { body, stamp }: Commit): Target[] {
  const items = loadItems(parts.db, new Map(body.items.map((change) => [change.id, change])))
  for (const { id, projectId, fields } of body.items) {
    replaceVersion(parts.db, projectId, { stamp, item: id, fields: JSON.stringify(fields) })
    const item = items.get(id)!
    item.renamed = true
    for (const version of versionsIn(stamp, fields)) {
      const head = item.heads[version.field]?.find(([each]) => each === version.stamp)
      if (head) head[1] = version.sealed
    }
  }
  return save(parts, Array.from(items.values()))
}

/** Deleting and restoring don't count, or two devices that delete one item would flag each other. */
function isEdit(change: Pick<ItemChange, 'fields'>): boolean {
  return change.fields.some((field) => field[0] !== TOMBSTONE)
}

function loadItems(db: Database, touched: ReadonlyMap<string, Target>): Map<string, Working> {
  const rows = new Map(itemRows(db, Array.from(touched.keys())).map((row) => [row.id, row]))
  const items = new Map<string, Working>()
  for (const { entity, id, projectId } of touched.values()) {
    const stored = rows.get(id)
    items.set(id, {
      entity,
      id,
      projectId,
      stored,
      place: stored?.place ?? END_OF_TIME,
      latest: stored?.latest ?? '',
      at: stored?.at ?? 0,
      edits: stored?.edits ?? 0,
      heads: stored ? parseStored(db, stored.heads) : {},
      awaited: stored?.awaited ? parseStored(db, stored.awaited) : [],
      renamed: false,
    })
  }
  return items
}

function addVersion(values: Values, item: Working, version: Version): void {
  const { field } = version
  const heads = item.heads[field]
  for (const stamp of version.replaces) {
    if (heads?.some((head) => head[0] === stamp)) continue
    const name = `${field} ${stamp}`
    if (!item.awaited.includes(name) && !values.version(item, field, stamp)) item.awaited.push(name)
  }
  const late = item.awaited.length > 0 ? item.awaited.indexOf(`${field} ${version.stamp}`) : -1
  if (late >= 0) item.awaited.splice(late, 1)
  item.heads[field] = late >= 0 ? dropReplaced(heads, version) : withVersion(heads, version)
  item.renamed ||=
    field === TOMBSTONE || entityRule(item.entity)?.identity?.includes(field) === true
}

function noteActivity(item: Working, commit: Commit, edited: boolean): void {
  if (edited) item.edits++
  if (commit.stamp <= item.latest) return
  item.latest = commit.stamp
  item.at = commit.body.at
}

function save({ db, key, values }: Parts, items: readonly Working[], known?: Identities): Target[] {
  const reindexed: ItemRow[] = []
  const edited: (ItemRow & { rowid: number })[] = []
  for (const item of items) {
    const { stored } = item
    const { deleted, flags } = assess(values, item)
    const shown = (field: string): unknown => values.shown(item, field, item.heads[field])
    const row = {
      rowid: stored?.rowid ?? 0,
      id: item.id,
      entity: item.entity,
      project: item.projectId,
      place: item.place,
      latest: item.latest,
      at: item.at,
      edits: item.edits,
      deleted,
      flags: flags.length > 0 ? JSON.stringify(flags.sort()) : null,
      identity: deleted
        ? null
        : item.renamed
          ? (known?.get(item.id) ?? identityOf(key, item, shown))
          : (stored?.identity ?? null),
      awaited: item.awaited.length > 0 ? JSON.stringify(item.awaited.sort()) : null,
      heads: JSON.stringify(item.heads),
    }
    const sameIndexes =
      stored?.place === row.place &&
      stored.deleted === deleted &&
      stored.flags === row.flags &&
      stored.identity === row.identity
    if (sameIndexes) edited.push(row)
    else reindexed.push(row)
  }
  saveItems(db, reindexed)
  saveHeads(db, edited)
  noteChanged(db, items)
  return items.map(({ entity, id, projectId }) => ({ entity, id, projectId }))
}

function assess(values: Values, item: Working): { deleted: string | null; flags: string[] } {
  const heads = item.heads[TOMBSTONE]
  const tombstones = heads?.map((head) => values.open(item, TOMBSTONE, head))
  const last = tombstones?.at(-1)
  if (last && last !== UNREADABLE) {
    const overtaken =
      item.edits > (last as NonNullable<Tombstone>).saw || tombstones!.includes(null)
    return { deleted: heads!.at(-1)![0], flags: overtaken ? [TOMBSTONE] : [] }
  }
  const flags: string[] = []
  for (const field in item.heads)
    if (values.needsChoice(item, field, item.heads[field]!)) flags.push(field)
  return { deleted: null, flags }
}

function minOf(a: string, b: string): string {
  return a < b ? a : b
}
