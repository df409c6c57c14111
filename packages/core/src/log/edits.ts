import {
  entityRule,
  type Entity,
  type FieldValues,
  type ItemRef,
  type Member,
  type SetName,
} from '../entities/entities'
import { MortiseError } from '../lib/errors'
import type { Stamp } from './stamp'
import { sameValue, type Target } from './values'

/** Without `replaces`, a write replaces what the device shows when it is committed. */
export type FieldWrite = { field: string; value: unknown; replaces?: Stamp[] }

export type Edit = { target: Target; fields: FieldWrite[]; created?: true; deleted?: boolean }

/** For each field, the versions that an editor is looking at. Plain JSON, so a draft can hold it. */
export type Base = Record<string, Stamp[]>

/** An editor's starting point: what it showed, and the versions that came from. */
export type Baseline<E extends Entity> = { values: Partial<FieldValues<E>>; base: Base }

export function createItem<E extends Entity>(
  target: ItemRef<E>,
  values: Partial<FieldValues<E>>,
): Edit {
  const { fields } = entityRule(target.entity)
  const writes = checked(target.entity, values).filter(
    ({ field, value }) => fields[field]!.required || !sameValue(value, fields[field]!.initial),
  )
  return { target, fields: writes, created: true }
}

/** Writes every field given, over what is shown now. */
export function setFields<E extends Entity>(
  target: ItemRef<E>,
  values: Partial<FieldValues<E>>,
): Edit {
  return { target, fields: checked(target.entity, values) }
}

/** Writes only what the user changed, so that whatever synced in meanwhile is merged and not overwritten. */
export function changeFields<E extends Entity>(
  target: ItemRef<E>,
  from: Baseline<E>,
  values: Partial<FieldValues<E>>,
): Edit {
  const before: Record<string, unknown> = from.values
  const typed = Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !sameValue(value, before[field])),
  )
  const fields = checked(target.entity, typed)
    .filter(({ field, value }) => !sameValue(value, before[field]))
    .map((write) => ({ ...write, replaces: from.base[write.field] ?? [] }))
  return { target, fields }
}

/** The baseline for an editor that stays open after saving `edit` in the commit `stamp`. */
export function afterSaving<E extends Entity>(
  from: Baseline<E>,
  edit: Edit,
  stamp: Stamp,
): Baseline<E> {
  return {
    values: {
      ...from.values,
      ...Object.fromEntries(edit.fields.map(({ field, value }) => [field, value])),
    },
    base: { ...from.base, ...Object.fromEntries(edit.fields.map(({ field }) => [field, [stamp]])) },
  }
}

/** The writer completes the field's name, which takes the key, and finds its versions among an editor's `base`. */
export function setMember<E extends Entity>(
  target: ItemRef<E>,
  set: SetName<E>,
  member: Member,
  base?: Base,
): Edit {
  const replaces = base && Object.values(base).flat()
  return { target, fields: [{ field: `${set}:`, value: member, replaces }] }
}

export function setDeleted(target: Target, deleted: boolean): Edit {
  return { target, fields: [], deleted }
}

function checked(entity: Entity, values: object): FieldWrite[] {
  const { fields } = entityRule(entity)
  return Object.entries(values).flatMap(([field, value]) => {
    if (value === undefined) return []
    const result = fields[field]!.schema.safeParse(value)
    if (!result.success) throw new MortiseError('invalid', result.error.issues[0]!.message)
    return { field, value: result.data }
  })
}
