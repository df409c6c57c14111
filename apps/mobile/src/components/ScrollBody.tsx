import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useContentStyle } from '../styles/layout'
import { space } from '../styles/tokens'

/** Enough to show a field's error or hint above the keyboard too. */
const BELOW_CARET = 72

/** Spaces its children, and keeps the focused field above the keyboard. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={BELOW_CARET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), styles.content]}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({ content: { gap: space.xl } })
