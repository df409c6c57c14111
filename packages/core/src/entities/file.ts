import { z } from 'zod'
import { field, type EntityRule } from './declaration'
import { signingFields } from './signing'

/** What never changes about stored bytes. `name` is the one they came with, which may hold a Key ID. */
const contentSchema = z.object({
  name: z.string(),
  size: z.int().nonnegative(),
  sha256: z.string(),
  mime: z.string(),
  type: z.string(),
})

export type Content = z.infer<typeof contentSchema>

export const MAX_NAME_LENGTH = 255

const storedBytes = {
  content: field({
    label: 'Contents',
    schema: contentSchema,
    initial: { name: '', size: 0, sha256: '', mime: '', type: 'other' },
    required: true,
    hidden: true,
    permanent: true,
  }),
  removed: field({
    label: 'Contents',
    schema: z.boolean(),
    initial: false,
    permanent: true,
    describe: (removed) => (removed ? 'Removed permanently' : 'Stored'),
  }),
}

export const file = {
  label: 'File',
  title: 'name',
  substance: 'name',
  fields: {
    name: field({
      label: 'Name',
      schema: z
        .string()
        .trim()
        .min(1, 'Give the file a name.')
        .max(MAX_NAME_LENGTH, `A file’s name can have at most ${MAX_NAME_LENGTH} characters.`),
      initial: '',
      required: true,
    }),
    ...storedBytes,
    ...signingFields,
  },
} satisfies EntityRule

/** A note's photo, scan or sketch, or a project's cover. It shows wherever something refers to it. */
export const attachment = {
  label: 'Image',
  substance: 'content',
  fields: storedBytes,
} satisfies EntityRule
