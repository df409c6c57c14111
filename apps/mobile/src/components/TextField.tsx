import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { font, space } from '../styles/tokens'
import { exactText } from './exactText'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { InputBox, type InputBoxProps } from './InputBox'
import { Text } from './Text'

type Props = Omit<InputBoxProps, 'invalid' | 'secureTextEntry'> & {
  label: string
  error?: string
  hint?: string
  /** Monospace, and kept exactly as typed or pasted. */
  exact?: boolean
  /** Concealed, with a button that shows it. */
  password?: boolean
}

export function TextField({
  label,
  error,
  hint,
  exact,
  password,
  actions,
  style,
  ...input
}: Props): ReactNode {
  const [shown, setShown] = useState(false)
  const concealed = password && !shown
  useAnnouncement(error)
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="section" tone="secondary" style={styles.inset}>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...((exact || password) && exactText(concealed))}
        {...input}
        secureTextEntry={concealed}
        invalid={error !== undefined}
        style={[exact && font.mono, style]}
        actions={
          <>
            {password && (
              <IconButton
                icon={shown ? EyeOff : Eye}
                label={`${shown ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
                tone="secondary"
                onPress={() => setShown(!shown)}
              />
            )}
            {actions}
          </>
        }
      />
      {error !== undefined && (
        <View role="alert" style={[styles.inset, styles.error]}>
          <Icon icon={CircleAlert} tone="danger" size={16} />
          <Text variant="caption" tone="danger" style={styles.message}>
            {error}
          </Text>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  inset: { paddingHorizontal: space.lg },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
})
