import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { color, radius, space, wash, type Tone } from '../styles/tokens'
import type { Action } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type PillProps = { label: string; icon?: LucideIcon; tone?: Tone }

/** A tag or a state, to be read and not pressed. */
export function Pill({ label, icon, tone = 'secondary' }: PillProps): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: wash(tone) }]}>
      {icon && <Icon icon={icon} tone={tone} size={12} />}
      <Text variant="small" tone={tone} numberOfLines={1} style={styles.shrink}>
        {label}
      </Text>
    </View>
  )
}

type ChipProps = Action & {
  icon?: LucideIcon
  checked?: boolean
  /** Looks checked, but is a plain button. */
  filled?: boolean
  'aria-label'?: string
}

/** A pill to press. With `checked` it is a filter that is on or off. */
export function Chip({
  label,
  icon,
  checked,
  filled = checked,
  onPress,
  ...props
}: ChipProps): ReactNode {
  const tone = filled ? 'onFill' : 'primary'
  return (
    <Touchable
      {...props}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      feedback="fade"
      onPress={() => onPress()}
      style={styles.shrink}
    >
      <View style={[styles.pill, styles.chip, filled && styles.filled]}>
        {icon && <Icon icon={icon} tone={tone} size={14} />}
        <Text variant="subtitle" tone={tone} numberOfLines={1} style={styles.shrink}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

/** Lays pills or chips out in lines. */
export function Pills({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.pills}>{children}</View>
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  chip: {
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: color.raised,
  },
  filled: { backgroundColor: color.accentFill },
  shrink: { flexShrink: 1 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.xs,
  },
})
