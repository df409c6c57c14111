import { startTransition, useState, type ReactNode } from 'react'
import { FilterField } from './FilterField'

type Props = { label: string; initial: string; onQuery: (query: string) => void }

/** For a long list. A key redraws only the field, and the list follows when there is time. */
export function ListFilter({ label, initial, onQuery }: Props): ReactNode {
  const [typed, setTyped] = useState(initial)
  return (
    <FilterField
      label={label}
      value={typed}
      onChangeText={(text) => {
        setTyped(text)
        startTransition(() => onQuery(text))
      }}
    />
  )
}
