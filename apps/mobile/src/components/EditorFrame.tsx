import { useNavigation, usePreventRemove } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSheets } from '../hooks/useSheets'
import { color, radius, space } from '../styles/tokens'
import { ScrollBody } from './ScrollBody'
import { Text } from './Text'
import { Touchable } from './Touchable'

export type EditorControls = {
  onSave?: () => void
  /** While true, leaving by any route asks first. */
  dirty?: boolean
  /** The user chose to leave without saving. */
  onDiscard?: () => void
  saveDisabled?: boolean
}

type Props = EditorControls & {
  title: string
  saveLabel?: string
  cancelLabel?: string
  /** The children fill the space above the keyboard and do their own scrolling. */
  fill?: boolean
  /** A `FloatingBar`. */
  bar?: ReactNode
  children: ReactNode
}

const MAX_HEADER_SCALE = 1.4

/** The frame of a modal route. */
export function EditorFrame(props: Props): ReactNode {
  const { title, saveLabel = 'Save', cancelLabel = 'Cancel', onSave, children } = props
  const navigation = useNavigation()
  const sheets = useSheets()
  const { top, left, right, bottom } = useSafeAreaInsets()

  usePreventRemove(props.dirty ?? false, ({ data }) =>
    sheets.confirm({
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
      onConfirm() {
        props.onDiscard?.()
        navigation.dispatch(data.action)
      },
    }),
  )

  return (
    <View style={[styles.fill, { paddingTop: top, marginLeft: left, marginRight: right }]}>
      <View style={[styles.header, !props.fill && styles.aboveForm]}>
        <View style={styles.start}>
          <Touchable onPress={() => navigation.goBack()} style={styles.button}>
            <Text tone="accent" maxFontSizeMultiplier={MAX_HEADER_SCALE}>
              {cancelLabel}
            </Text>
          </Touchable>
        </View>
        <Text
          role="heading"
          variant="heading"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.end}>
          {onSave && (
            <Touchable disabled={props.saveDisabled} onPress={() => onSave()} style={styles.button}>
              <Text variant="strong" tone="accent" maxFontSizeMultiplier={MAX_HEADER_SCALE}>
                {saveLabel}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
      {props.fill ? (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          style={[styles.fill, { marginBottom: bottom }]}
        >
          {children}
        </KeyboardAvoidingView>
      ) : (
        <ScrollBody>{children}</ScrollBody>
      )}
      {props.bar}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    padding: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  aboveForm: { marginBottom: space.md },
  start: { minWidth: 84, alignItems: 'flex-start' },
  end: { minWidth: 84, alignItems: 'flex-end' },
  title: { flex: 1 },
  button: { paddingHorizontal: space.md, borderRadius: radius.pill },
})
