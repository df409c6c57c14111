import { useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { color, font, ink, radius, size, space } from '../styles/tokens'

export type InputBoxProps = TextInputProps & {
  ref?: Ref<TextInput>
  leading?: ReactNode
  /** Icon buttons inside the box. */
  actions?: ReactNode
  invalid?: boolean
}

/** What `TextField` and `FilterField` share: the box, and how it shows focus. */
export function InputBox({ leading, actions, invalid, style, ...input }: InputBoxProps): ReactNode {
  const [focused, setFocused] = useState(false)
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={ink.secondary}
        selectionColor={ink.accent}
        aria-invalid={invalid}
        {...input}
        onFocus={(event) => {
          setFocused(true)
          input.onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          input.onBlur?.(event)
        }}
        style={[styles.input, input.multiline && styles.multiline, style]}
      />
      <View style={[styles.actions, input.multiline && styles.atTop]}>{actions}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    backgroundColor: color.panel,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.hairline,
  },
  focused: { borderColor: ink.accent },
  invalid: { borderColor: ink.danger },
  leading: { justifyContent: 'center', marginLeft: space.md, marginRight: -space.sm },
  input: {
    ...font.label,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.lg - 1,
    paddingVertical: space.md,
    color: ink.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 280, textAlignVertical: 'top' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  atTop: { alignItems: 'flex-start' },
})
