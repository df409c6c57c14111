import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { radius, space, wash, type Tone } from '../styles/tokens'
import type { Action } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props = Action & {
  icon: LucideIcon
  tone?: Tone
  disabled?: boolean
  /** Makes it a tab. */
  selected?: boolean
}

/** An icon over its name, in a `BarPill`. */
export function BarButton(props: Props): ReactNode {
  const { icon, label, tone = 'accent', disabled, selected, onPress } = props
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'tab'}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, selected && styles.selected]}
    >
      <Icon icon={icon} tone={tone} />
      <Text
        variant="small"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.bar - space.xs,
  },
  selected: { backgroundColor: wash('accent') },
})
