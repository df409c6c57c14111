import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { color, radius, space } from '../styles/tokens'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props<Value> = {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

/** Wraps onto more lines when its labels don't fit, so that none is cut short. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            <Text variant="subtitle" tone={checked ? 'onFill' : 'secondary'} centered>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.card,
    backgroundColor: color.panel,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.card - 2,
  },
  checked: { backgroundColor: color.accentFill },
})
