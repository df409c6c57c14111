import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { radius, type Tone } from '../styles/tokens'
import type { Action } from './Button'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

type Props = Action & { icon: LucideIcon; tone?: Tone; disabled?: boolean }

export function IconButton({ icon, label, onPress, tone = 'primary', disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill },
})
