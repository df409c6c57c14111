import type { ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { color, size } from '../styles/tokens'

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>
  /** `highlight` suits what has no fill of its own, and `fade` what has. */
  feedback?: 'highlight' | 'fade'
}

/** The base of every control: a role, a thumb-sized target, and pressed and disabled states. */
export function Touchable({
  style,
  feedback = 'highlight',
  role = 'button',
  ...props
}: Props): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        props.disabled && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, justifyContent: 'center' },
  highlight: { backgroundColor: color.pressed },
  fade: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
})
