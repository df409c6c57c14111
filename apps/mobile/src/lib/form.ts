import { entityRule, type Entity, type FieldValues } from '@mortise/core/entities/entities'
import type { Base } from '@mortise/core/log/edits'

/** What an editor showed at first and the versions that came from, and what it shows now. */
export type Form<E extends Entity> = { from: Opened<E>; values: FieldValues<E> }

export type Opened<E extends Entity> = { values: FieldValues<E>; base: Base }

export type FormErrors<E extends Entity> = Partial<Record<keyof FieldValues<E>, string>>

type Loose = Record<string, unknown>

export function startForm<E extends Entity>(
  entity: E,
  given: Partial<FieldValues<E>>,
  base: Base = {},
): Form<E> {
  const values = Object.fromEntries(
    Object.entries(entityRule(entity).fields).map(([field, { initial }]) => [
      field,
      (given as Loose)[field] ?? initial,
    ]),
  ) as FieldValues<E>
  return { from: { values, base }, values }
}

export function changedFields<E extends Entity>({ from, values }: Form<E>): string[] {
  return Object.keys(values).filter((field) => {
    const [before, now] = [(from.values as Loose)[field], (values as Loose)[field]]
    // A draft that has been read back holds equal objects, not the same ones.
    return typeof now === 'object' ? JSON.stringify(now) !== JSON.stringify(before) : now !== before
  })
}

/** By the entity's own schemas. What a newer version wrote and the user left alone isn't held against them. */
export function formErrors<E extends Entity>(entity: E, form: Form<E>): FormErrors<E> {
  const changed = changedFields(form)
  const errors = Object.entries(entityRule(entity).fields).flatMap(([field, rule]) => {
    const willWrite = changed.includes(field) || (rule.required && !(field in form.from.base))
    const issue = willWrite && rule.schema.safeParse((form.values as Loose)[field]).error?.issues[0]
    return issue ? [[field, issue.message]] : []
  })
  return Object.fromEntries(errors) as FormErrors<E>
}
