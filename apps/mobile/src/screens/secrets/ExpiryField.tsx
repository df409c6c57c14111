import { secret } from '@mortise/core/entities/secret'
import { statusOf } from '@mortise/core/expiry/status'
import { add } from 'date-fns/add'
import { formatISO } from 'date-fns/formatISO'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip, Pills } from '../../components/Pill'
import { TextField } from '../../components/TextField'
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

export function ExpiryField({ value, error, suggested, onChange }: Props): ReactNode {
  const now = useNow()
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
      />
      <Pills>
        <TokenExpiryChip suggested={suggested} current={value} onAccept={onChange} />
        <Chip label="Never" checked={value === null} onPress={() => onChange(null)} />
        {Object.entries(SPANS).map(([label, span]) => {
          const then = formatISO(add(now, span), { representation: 'date' })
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
