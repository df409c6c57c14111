import { z } from 'zod'
import { field, type EntityRule } from './declaration'
import { note } from './note'

export const link = {
  label: 'Link',
  title: 'title',
  substance: 'url',
  fields: {
    /** One left empty is taken from the address when it is saved. */
    title: note.fields.title,
    url: field({
      label: 'Address',
      schema: z
        .string()
        .trim()
        .min(1, 'Enter the link’s address.')
        .max(8000, 'An address can have at most 8,000 characters.'),
      initial: '',
      required: true,
    }),
  },
} satisfies EntityRule
