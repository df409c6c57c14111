import { z } from 'zod'
import { field, type EntityRule } from './declaration'

export const SECRET_KIND_LABELS = {
  apiKey: 'API key',
  token: 'Token',
  password: 'Password',
  other: 'Other',
}

export const environmentName = z
  .string()
  .trim()
  .min(1, 'Give the environment a name.')
  .max(40, 'An environment’s name can have at most 40 characters.')
  .refine(
    (name) => name.toLowerCase() !== 'shared',
    '“Shared” means every environment. Choose another name.',
  )

export const secret = {
  label: 'Secret',
  title: 'name',
  substance: 'value',
  identity: ['environment', 'name'],
  fields: {
    name: field({
      label: 'Name',
      schema: z
        .string()
        .trim()
        .min(1, 'Give the secret a name.')
        .max(500, 'A secret’s name can have at most 500 characters.'),
      initial: '',
      required: true,
    }),
    value: field(
      {
        label: 'Value',
        schema: z
          .string()
          .max(5 * 1024 * 1024, 'A value can be at most 5 MB. Add it as a file instead.'),
        initial: '',
        required: true,
        masked: true,
      },
      { lazy: true },
    ),
    kind: field({
      label: 'Kind',
      schema: z.enum(['apiKey', 'token', 'password', 'other']),
      initial: 'other',
      describe: (kind) => SECRET_KIND_LABELS[kind],
    }),
    note: field({
      label: 'Note',
      schema: z.string().max(10_000, 'A secret’s note can have at most 10,000 characters.'),
      initial: '',
    }),
    expiresAt: field({
      label: 'Expiry',
      schema: z.iso.date('Write the date as year-month-day, such as 2030-12-31.').nullable(),
      initial: null,
    }),
    /** By name, so that two devices that both add “production” mean the same one. Null is shared. */
    environment: field({
      label: 'Environment',
      schema: environmentName.nullable(),
      initial: null,
      describe: (name) => name ?? 'Shared',
    }),
  },
} satisfies EntityRule
