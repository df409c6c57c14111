import { z } from 'zod'
import { field, type EntityRule } from './declaration'

export const link = {
  label: 'Link',
  title: 'title',
  substance: 'url',
  fields: {
    /** One left empty is taken from the address when it is saved. */
    title: field({
      label: 'Title',
      schema: z.string().trim().max(200, 'A title can have at most 200 characters.'),
      initial: '',
      required: true,
    }),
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
