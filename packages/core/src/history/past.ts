import { parseStored } from '../db/guarded'
import { versionsThrough, type VersionRow } from '../db/versions'
import {
  entityRule,
  TOMBSTONE,
  type Entity,
  type ItemRef,
  type ListedValues,
} from '../entities/entities'
import { type JobOptions, pauseFor } from '../lib/job'
import type { FieldChange } from '../log/commit'
import { versionsIn, withVersion, type Heads } from '../log/heads'
import { readValues } from '../log/item'
import type { Stamp } from '../log/stamp'
import { UNREADABLE, type Values } from '../log/values'
import { inSlices } from '../vault/bulk'
import type { VaultContext } from '../vault/context'
import { requireCaption } from './commits'

export type PastItem = { [E in Entity]: ItemRef<E> & { values: ListedValues<E> } }[Entity]

export type PastHeads = { ref: ItemRef; heads: Heads }

const SLICE = 500

/** The state given by the project's commits at or below `stamp`. */
export async function headsAt(
  { db, platform }: VaultContext,
  projectId: string,
  stamp: Stamp,
  job: JobOptions,
): Promise<Map<string, PastHeads>> {
  const pause = pauseFor(platform.clock, job)
  const items = new Map<string, PastHeads>()
  for (let after: VersionRow | undefined; ;) {
    const rows = versionsThrough(db, projectId, stamp, { after, limit: SLICE })
    for (const row of rows) {
      let item = items.get(row.item)
      if (!item) {
        if (entityRule(row.entity)?.title === undefined) continue
        item = { ref: { entity: row.entity as Entity, id: row.item, projectId }, heads: {} }
        items.set(row.item, item)
      }
      for (const version of versionsIn(row.stamp, parseStored<FieldChange[]>(db, row.fields)))
        item.heads[version.field] = withVersion(item.heads[version.field], version)
    }
    if (rows.length < SLICE) return items
    after = rows.at(-1)
    await pause(0)
  }
}

export function wasDeleted(values: Values, { ref, heads }: PastHeads): boolean {
  const tombstone = values.shown(ref, TOMBSTONE, heads[TOMBSTONE])
  return tombstone !== null && tombstone !== UNREADABLE
}

export async function projectAt(
  context: VaultContext,
  projectId: string,
  commitId: string,
): Promise<PastItem[]> {
  const { values } = context.log
  const items = await headsAt(context, projectId, requireCaption(context, commitId).stamp, {})
  return inSlices(context, Array.from(items.values()), {}, (slice) =>
    slice
      .filter((item) => !wasDeleted(values, item))
      .map(
        ({ ref, heads }) =>
          ({ ...ref, values: readValues(values, ref, heads, false).values }) as PastItem,
      ),
  )
}
