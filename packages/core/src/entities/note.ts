import { z } from 'zod'
import { field, type EntityRule } from './declaration'

export const note = {
  label: 'Note',
  title: 'title',
  substance: 'text',
  fields: {
    /** One left empty is taken from the text when it is saved. */
    title: field({
      label: 'Title',
      schema: z.string().trim().max(200, 'A title can have at most 200 characters.'),
      initial: '',
      required: true,
    }),
    text: field(
      {
        label: 'Text',
        schema: z
          .string()
          .overwrite((text) => text.replace(/\r\n?/g, '\n'))
          .max(1_000_000, 'A note can have at most 1,000,000 characters.'),
        initial: '',
        required: true,
        lines: true,
      },
      { lazy: true },
    ),
  },
} satisfies EntityRule
