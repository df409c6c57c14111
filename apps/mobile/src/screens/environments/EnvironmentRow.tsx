import type { ReactNode } from 'react'
import { SelectRow } from '../../components/SelectRow'

type Props = {
  names: readonly string[]
  /** Offered too, though the project doesn't have them yet. */
  suggested?: readonly string[]
  /** It may be one that the project doesn't have yet. */
  value?: string | null
  onChange: (environment: string | null) => void
}

export function EnvironmentRow({ names, suggested = [], value, onChange }: Props): ReactNode {
  const added = !value || names.includes(value) ? [] : [value]
  return (
    <SelectRow
      label="Environment"
      detail={added.length > 0 ? 'It will be added to this project.' : undefined}
      options={[
        { value: null, label: 'Shared', detail: 'For every environment that has none of its own' },
        ...Array.from(new Set([...names, ...suggested, ...added]), (name) => ({
          value: name,
          label: name,
          detail: names.includes(name) ? undefined : 'New to this project',
        })),
      ]}
      value={value}
      onChange={onChange}
    />
  )
}
