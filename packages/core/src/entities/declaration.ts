import type { z } from 'zod'

export type FieldRule<Value = unknown> = {
  label: string
  /** Its messages are shown to the user, beside the input and when a save is refused. */
  schema: z.ZodType<Value>
  /** Shown until the field has a version, so a value that equals it is never written. */
  initial: Value
  /** Every item is created with it, so an item that lacks it is Unreadable. */
  required?: true
  /** Not decrypted for lists. */
  lazy?: true
  /** Hidden in diffs and conflicts until the user asks. */
  masked?: true
  /** The id of an attachment, which is drawn in place of its text. */
  image?: true
  /** Concurrent versions are merged line by line, instead of being offered as a choice. */
  lines?: true
  /** Bookkeeping that the user didn't type: in no diff, and never a conflict. */
  hidden?: true
  /** Undo and restore leave it alone. */
  permanent?: true
  /** The value in words, where it isn't text already. */
  describe?(value: Value): string
}

export type EntityRule = {
  label: string
  fields: Record<string, FieldRule>
  /** Collections of text, by label. Each member is a field of its own, so two additions both stay. */
  sets?: Record<string, string>
  /** The field that names an item. An entity without one is never listed, deleted or restored. */
  title?: string
  /** The field that an item exists for. A damaged commit newer than it makes the item Unreadable. */
  substance: string
  /** Fields that together should be unique in a project. */
  identity?: readonly string[]
}

export function field<Value, const Flags extends Partial<Pick<FieldRule, 'lazy'>> = {}>(
  rule: Omit<FieldRule<Value>, 'initial' | 'lazy'> & { initial: NoInfer<Value> },
  flags?: Flags,
): FieldRule<Value> & Flags {
  return { ...rule, ...(flags as Flags) }
}
