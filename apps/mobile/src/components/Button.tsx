import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { color, ink, radius, space } from '../styles/tokens'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export type Action = { label: string; onPress: () => void }

type Props = Action & {
  kind?: keyof typeof KINDS
  icon?: LucideIcon
  busy?: boolean
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

const KINDS = {
  primary: { fill: color.accentFill, tone: 'onFill' },
  secondary: { fill: color.raised, tone: 'primary' },
  danger: { fill: color.dangerFill, tone: 'onFill' },
  plain: { fill: 'transparent', tone: 'accent' },
} as const

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
}: Props): ReactNode {
  const { fill, tone } = KINDS[kind]
  return (
    <Touchable
      feedback="fade"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.bar,
  },
  label: { flexShrink: 1 },
})
