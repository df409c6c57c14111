import type { ReactNode } from 'react'
import { ChipStrip } from '../../components/ChipStrip'
import { Chip } from '../../components/Pill'

type Props = {
  names: readonly string[]
  value: string | null
  onChange: (environment: string | null) => void
}

export function EnvironmentChips({ names, value, onChange }: Props): ReactNode {
  return (
    <ChipStrip>
      <Chip label="All" checked={value === null} onPress={() => onChange(null)} />
      {names.map((name) => (
        <Chip key={name} label={name} checked={name === value} onPress={() => onChange(name)} />
      ))}
    </ChipStrip>
  )
}
