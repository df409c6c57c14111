import { z } from 'zod'
import { field, type EntityRule } from './declaration'

export const ENV_READER_LABELS = {
  node: 'Node',
  expand: 'Node with $ expansion',
  python: 'Python',
  shell: 'A shell',
}

export const project = {
  label: 'Project',
  title: 'name',
  substance: 'name',
  sets: { tags: 'Tag', repos: 'Repository', environments: 'Environment' },
  fields: {
    name: field({
      label: 'Name',
      schema: z
        .string()
        .trim()
        .min(1, 'Give the project a name.')
        .refine(
          (name) => Array.from(name).length <= 80,
          'A project’s name can have at most 80 characters.',
        ),
      initial: '',
      required: true,
    }),
    cover: field({
      label: 'Cover',
      schema: z.uuid().nullable(),
      initial: null,
      image: true,
    }),
    envReader: field({
      label: '.env is read by',
      schema: z.enum(['node', 'expand', 'python', 'shell']).nullable(),
      initial: null,
      describe: (reader) => (reader ? ENV_READER_LABELS[reader] : ''),
    }),
  },
} satisfies EntityRule
