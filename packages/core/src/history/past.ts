import { versionsThrough } from '../db/versions'
import {
  entityRule,
  TOMBSTONE,
  type Entity,
  type ItemRef,
  type ListedValues,
} from '../entities/entities'
import type { FieldChange } from '../log/commit'
import { versionsIn, withVersion, type Heads } from '../log/heads'
import { readValues } from '../log/item'
import type { Stamp } from '../log/stamp'
import { UNREADABLE } from '../log/values'
import type { VaultContext } from '../vault/context'
import { requireCommit } from './commits'

export type PastItem = { [E in Entity]: ItemRef<E> & { values: ListedValues<E> } }[Entity]

export type PastHeads = { ref: ItemRef; heads: Heads; deleted: boolean }

/** The state given by the project's commits at or below `stamp`. */
export function headsAt(
  { db, log }: VaultContext,
  projectId: string,
  stamp: Stamp,
): Map<string, PastHeads> {
  const items = new Map<string, PastHeads>()
  for (const row of versionsThrough(db, projectId, stamp)) {
    if (entityRule(row.entity)?.title === undefined) continue
    let item = items.get(row.item)
    if (!item) {
      item = {
        ref: { entity: row.entity as Entity, id: row.item, projectId },
        heads: {},
        deleted: false,
      }
      items.set(row.item, item)
    }
    for (const version of versionsIn(row.stamp, JSON.parse(row.fields) as FieldChange[])) {
      item.heads[version.field] = withVersion(item.heads[version.field], version)
    }
  }
  for (const item of items.values()) {
    const tombstone = log.values.shown(item.ref, TOMBSTONE, item.heads[TOMBSTONE])
    item.deleted = tombstone !== null && tombstone !== UNREADABLE
  }
  return items
}

export function projectAt(context: VaultContext, projectId: string, commitId: string): PastItem[] {
  const items = headsAt(context, projectId, requireCommit(context, commitId).stamp)
  return Array.from(items.values())
    .filter((item) => !item.deleted)
    .map(
      ({ ref, heads }) =>
        ({ ...ref, values: readValues(context.log.values, ref, heads, false).values }) as PastItem,
    )
}
