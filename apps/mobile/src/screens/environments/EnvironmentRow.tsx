import type { ReactNode } from 'react'
import { SelectRow } from '../../components/SelectRow'

type Props = {
  names: readonly string[]
  /** It may be one that the project doesn't have yet. */
  value: string | null
  onChange: (environment: string | null) => void
}

export function EnvironmentRow({ names, value, onChange }: Props): ReactNode {
  const added = value === null || names.includes(value) ? [] : [value]
  return (
    <SelectRow
      label="Environment"
      detail={added.length > 0 ? 'It will be added to this project.' : undefined}
      options={[
        { value: null, label: 'Shared', detail: 'For every environment that has none of its own' },
        ...[...names, ...added].map((name) => ({ value: name, label: name })),
      ]}
      value={value}
      onChange={onChange}
    />
  )
}
