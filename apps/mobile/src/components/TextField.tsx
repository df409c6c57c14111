import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useConcealing } from '../hooks/useConcealing'
import { font, space } from '../styles/tokens'
import { exactText } from './exactText'
import { Icon } from './Icon'
import { InputBox, type InputBoxProps } from './InputBox'
import { RevealButton } from './RevealButton'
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
  const [shown, setShown] = useConcealing(false)
  useAnnouncement(error)
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="section" tone="secondary" style={styles.inset}>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...((exact || password) && exactText({ oneOpenLine: !password && !input.multiline }))}
        {...input}
        secureTextEntry={password && !shown}
        invalid={error !== undefined}
        style={[exact && font.mono, style]}
        actions={
          <>
            {password && (
              <RevealButton what={label.toLowerCase()} revealed={shown} onChange={setShown} />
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
