import { secret } from '@mortise/core/entities/secret'
import { statusOf } from '@mortise/core/expiry/status'
import { add } from 'date-fns/add'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Chip, Pills } from '../../components/Pill'
import { TextField } from '../../components/TextField'
import { useDeviceViews } from '../../hooks/useApp'
import { useNow } from '../../hooks/useNow'
import { space } from '../../styles/tokens'
import { TokenExpiryChip } from './TokenExpiryChip'

type Props = {
  value: string | null
  error?: string
  /** The day on which the value, if it is a token, says that it expires. */
  suggested: string | null
  onChange: (day: string | null) => void
}

const SPANS = { '30 days': { days: 30 }, '90 days': { days: 90 }, '1 year': { years: 1 } }

const dayOf = (date: Date | number): string => formatISO(date, { representation: 'date' })

/** Pickers keep the time of day, and no change of clocks moves noon to another day. */
const noonOf = (day: string): Date => parseISO(`${day}T12:00`)

export function ExpiryField({ value, error, suggested, onChange }: Props): ReactNode {
  const now = useNow()
  const { DayPicker } = useDeviceViews()
  const [picking, setPicking] = useState(false)
  const day = secret.fields.expiresAt.schema.safeParse(value).data
  return (
    <View style={styles.field}>
      <TextField
        label="Expiry"
        placeholder="YYYY-MM-DD"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={value ?? ''}
        error={error}
        hint={day ? statusOf(day, now).label : undefined}
        onChangeText={(typed) => onChange(typed.trim() || null)}
        actions={
          <IconButton
            icon={picking ? ChevronUp : CalendarDays}
            tone="accent"
            label={picking ? 'Hide the calendar' : 'Choose from a calendar'}
            onPress={() => {
              Keyboard.dismiss()
              setPicking(!picking)
            }}
          />
        }
      />
      {picking && (
        <DayPicker
          value={noonOf(day ?? dayOf(now))}
          onChange={(picked) => onChange(dayOf(picked))}
          onClose={() => setPicking(false)}
        />
      )}
      <Pills>
        <TokenExpiryChip suggested={suggested} current={value} onAccept={onChange} />
        <Chip label="Never" checked={value === null} onPress={() => onChange(null)} />
        {Object.entries(SPANS).map(([label, span]) => {
          const then = dayOf(add(now, span))
          return (
            <Chip
              key={label}
              label={label}
              checked={then === value}
              onPress={() => onChange(then)}
            />
          )
        })}
      </Pills>
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: space.xs } })
