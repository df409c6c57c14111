import { Platform, type TextInputProps } from 'react-native'

/**
 * Keeps the keyboard from changing or learning what is typed. No prop turns off smart quotes and
 * dashes on iOS, or learning on Android: the keyboard's type does.
 */
export function exactText({ oneOpenLine = false } = {}): TextInputProps {
  return {
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    smartInsertDelete: false,
    importantForAutofill: 'no',
    keyboardType: Platform.select({
      ios: 'ascii-capable',
      // This type can't be concealed, and has no Return key.
      android: oneOpenLine ? 'visible-password' : 'default',
    }),
  }
}
