import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import type { ReactNode } from 'react'
import { Chip } from '../../components/Pill'
import { useSettings } from '../../hooks/useSettings'
import { useSheets } from '../../hooks/useSheets'

const SORTS = {
  name: { value: 'name', label: 'Name', detail: 'From A to Z' },
  updated: { value: 'updated', label: 'Updated', detail: 'Latest change first' },
} as const

export function SortChip(): ReactNode {
  const sheets = useSheets()
  const [{ projectSort }, update] = useSettings()
  const { label } = SORTS[projectSort]
  return (
    <Chip
      icon={ArrowUpDown}
      label={label}
      aria-label={`Sort by: ${label}`}
      onPress={() =>
        sheets.choose({
          title: 'Sort projects by',
          options: Object.values(SORTS),
          value: projectSort,
          onChange: (sort) => update({ projectSort: sort }),
        })
      }
    />
  )
}
