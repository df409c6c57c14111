import type { ShownRow } from '../db/items'
import {
  entityRule,
  memberText,
  setOf,
  TOMBSTONE,
  type AllValues,
  type Entity,
  type ItemRef,
  type ListedValues,
} from '../entities/entities'
import type { Heads } from './heads'
import { UNREADABLE, type Values } from './values'

export type Item<E extends Entity = Entity, Shown = ListedValues<E>> = ItemRef<E> & {
  /** A field that is unreadable has its initial value. */
  values: Shown
  /** The last writer's wall time. */
  updatedAt: number
  deleted: boolean
  editedAfterDelete: boolean
  /** Fields that were changed on two devices. */
  conflicts: string[]
  /** Another item of the project has the same name. */
  duplicate: boolean
  unreadable: boolean
}

/** With its lazy fields too, such as a secret's value. */
export type FullItem<E extends Entity = Entity> = Item<E, AllValues<E>>

export function refOf<E extends Entity>(row: {
  entity: string
  id: string
  project: string
}): ItemRef<E> {
  return { entity: row.entity as E, id: row.id, projectId: row.project }
}

export function readValues(
  values: Values,
  ref: ItemRef,
  heads: Heads,
  full: boolean,
  known?: Record<string, unknown>,
): { values: Record<string, unknown>; unreadable: boolean } {
  const rule = entityRule(ref.entity)
  const shown: Record<string, unknown> = {}
  let unreadable = false
  for (const field in rule.fields) {
    const { lazy, initial, required } = rule.fields[field]!
    if (lazy && !full) {
      unreadable ||= required === true && !heads[field]
      continue
    }
    const value = known && !lazy ? known[field] : values.shown(ref, field, heads[field])
    unreadable ||= value === UNREADABLE
    shown[field] = value === UNREADABLE ? initial : value
  }
  for (const set in rule.sets) {
    shown[set] = Object.keys(heads)
      .filter((field) => setOf(field) === set)
      .flatMap((field) => memberText(values.shown(ref, field, heads[field])) ?? [])
      .sort()
  }
  return { values: shown, unreadable }
}

/** Whether a commit that can't be read may have changed the item since its last readable version. */
export function isSpoiled(row: ShownRow, heads: Heads): boolean {
  if (row.damagedAt === null) return false
  return row.damagedAt > (heads[entityRule(row.entity as Entity).substance]?.at(-1)?.[0] ?? '')
}

/** `known` are its listed values, where those have been decrypted already. */
export function toItem<E extends Entity>(
  values: Values,
  row: ShownRow,
  full: boolean,
  known?: Record<string, unknown>,
): FullItem<E> {
  const ref = refOf<E>(row)
  const heads = values.headsOf(row)
  const flags = values.flagsOf(row)
  const read = readValues(values, ref, heads, full, known)
  const deleted = row.deleted !== null
  return {
    entity: ref.entity,
    id: ref.id,
    projectId: ref.projectId,
    values: read.values as AllValues<E>,
    updatedAt: row.at,
    deleted,
    editedAfterDelete: flags.includes(TOMBSTONE),
    conflicts: deleted ? [] : flags,
    duplicate: row.twin === 1,
    unreadable: read.unreadable || isSpoiled(row, heads),
  }
}

export function titleOf(item: { entity: Entity; values: object }): string {
  const { title, label } = entityRule(item.entity)
  if (title === undefined) return label
  return (item.values as Record<string, string>)[title] || `Unreadable ${label.toLowerCase()}`
}
