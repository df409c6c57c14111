import { z } from 'zod'
import type { EntityRule, FieldRule } from './declaration'
import { attachment, file } from './file'
import { link } from './link'
import { note } from './note'
import { project } from './project'
import { secret } from './secret'

const ENTITIES = { project, secret, note, link, file, attachment }

export type Entity = keyof typeof ENTITIES

type Fields<E extends Entity> = (typeof ENTITIES)[E]['fields']
type LazyField<E extends Entity> = {
  [F in keyof Fields<E>]: Fields<E>[F] extends { lazy: true } ? F : never
}[keyof Fields<E>]

export type SetName<E extends Entity> = (typeof ENTITIES)[E] extends { sets: infer Sets }
  ? keyof Sets & string
  : never
export type FieldValues<E extends Entity> = {
  [F in keyof Fields<E>]: Fields<E>[F] extends { initial: infer Value } ? Value : never
}
export type AllValues<E extends Entity> = FieldValues<E> & Record<SetName<E>, string[]>
export type ListedValues<E extends Entity> = Omit<AllValues<E>, LazyField<E>>

/** A project is its own `projectId`. An item never changes project. */
export type ItemRef<E extends Entity = Entity> = { entity: E; id: string; projectId: string }

/** A removal keeps the text, so that the field's hashed name can be worked out again under another key. */
export type Member = { text: string; present: boolean }

/** `saw` counts the edits that the deleting device held. If there are more, one was made without its knowledge. */
export type Tombstone = { saw: number } | null

export const TOMBSTONE = 'deleted'

/** Undefined for an entity of a newer version. */
export function entityRule(entity: Entity): EntityRule
export function entityRule(entity: string): EntityRule | undefined
export function entityRule(entity: string): EntityRule | undefined {
  return Object.hasOwn(ENTITIES, entity) ? ENTITIES[entity as Entity] : undefined
}

/** The set that a stored field name such as `tags:9f86…` belongs to. */
export function setOf(field: string): string | null {
  const colon = field.indexOf(':')
  return colon < 0 ? null : field.slice(0, colon)
}

const anything = z.unknown()

const tombstoneRule: FieldRule = { label: 'Deleted', schema: anything, initial: null, hidden: true }

/** Undefined for a field of a newer version. */
export function fieldRule(entity: string, field: string): FieldRule | undefined {
  if (field === TOMBSTONE) return tombstoneRule
  const rule = entityRule(entity)
  const set = setOf(field)
  if (set === null)
    return rule && Object.hasOwn(rule.fields, field) ? rule.fields[field] : undefined
  const label = rule?.sets?.[set]
  if (label === undefined) return undefined
  return { label, schema: anything, initial: null, describe: (member) => memberText(member) ?? '' }
}

export function memberText(value: unknown): string | null {
  const member = value as Member | null
  return member?.present ? member.text : null
}
