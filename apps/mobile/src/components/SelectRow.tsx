import type { ReactNode } from 'react'
import { useSheets } from '../hooks/useSheets'
import type { Choice } from './overlays/sheetBodies'
import type { RowProps } from './Row'
import { LinkRow } from './rows'

type Props<Value> = Pick<RowProps, 'label' | 'icon' | 'detail'> & Choice<Value>

/** Shows the chosen option, and opens a sheet of them all. */
export function SelectRow<Value>({ options, value, onChange, ...row }: Props<Value>): ReactNode {
  const sheets = useSheets()
  return (
    <LinkRow
      {...row}
      value={options.find((option) => option.value === value)?.label}
      onPress={() => sheets.choose({ title: row.label, options, value, onChange })}
    />
  )
}
