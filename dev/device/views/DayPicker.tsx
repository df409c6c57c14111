import type { DayPickerProps } from '@mortise/mobile/src/deviceViews'
import { color, ink, radius, size, space } from '@mortise/mobile/src/styles/tokens'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'
import type { ReactNode } from 'react'

const STYLE = {
  minHeight: size.target,
  paddingInline: space.lg,
  border: 0,
  borderRadius: radius.card,
  background: color.panel,
  color: ink.primary,
  colorScheme: 'dark',
  font: '16px system-ui',
}

export function DayPicker({ value, onChange }: DayPickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      value={formatISO(value, { representation: 'date' })}
      max="9999-12-31"
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={STYLE}
    />
  )
}
