import { ENV_READER_LABELS } from '@mortise/core/entities/project'
import { ENV_READERS, type EnvReader } from '@mortise/formats/env/spell'
import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { LinkRow } from '../../components/rows'
import { SelectRow } from '../../components/SelectRow'
import { useWrite } from '../../hooks/useWrite'

const EXAMPLES = {
  node: 'dotenv, or node --env-file',
  expand: 'dotenv-expand, as in Next.js and Vite',
  python: 'python-dotenv',
  shell: 'source .env in bash',
}

const OPTIONS = ENV_READERS.map((value) => ({
  value,
  label: ENV_READER_LABELS[value],
  detail: EXAMPLES[value],
}))

function useSetReader(projectId: string): (reader: EnvReader) => void {
  const { write } = useWrite()
  return (reader) => write((vault) => vault.env.setReader(projectId, reader))
}

export function ReaderQuestion({ projectId }: { projectId: string }): ReactNode {
  const setReader = useSetReader(projectId)
  return (
    <Group
      title="What will read this file?"
      footer="Tools disagree on characters such as $, quotes and backslashes, so Mortise writes the file for yours. Your answer is kept for this project."
    >
      {OPTIONS.map(({ value, ...row }) => (
        <LinkRow key={value} {...row} onPress={() => setReader(value)} />
      ))}
    </Group>
  )
}

export function ReaderRow({
  projectId,
  reader,
}: {
  projectId: string
  reader: EnvReader
}): ReactNode {
  return (
    <SelectRow
      label="Read by"
      options={OPTIONS}
      value={reader}
      onChange={useSetReader(projectId)}
    />
  )
}
