import { note } from '@mortise/core/entities/note'
import type { ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { exactText } from '../../components/exactText'
import { Text } from '../../components/Text'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { color, font, ink, size, space } from '../../styles/tokens'

type InputProps = TextInputProps & { ref?: Ref<TextInput> }

type TitleProps = {
  title: string
  editable: boolean
  autoFocus: boolean
  onChange: (title: string) => void
  onSubmit: () => void
  children: ReactNode
}

const MAX_TITLE_SCALE = 1.5

/** Notes hold commands and keys, so nothing is corrected. They hold any language too, so the keyboard is the user's own. */
function PageInput({ style, ...input }: InputProps): ReactNode {
  return (
    <TextInput
      {...exactText()}
      keyboardType="default"
      keyboardAppearance="dark"
      disableFullscreenUI
      placeholderTextColor={ink.secondary}
      selectionColor={ink.accent}
      {...input}
      style={[styles.input, style]}
    />
  )
}

export function TitleRow(props: TitleProps): ReactNode {
  const { title, editable, autoFocus, onChange, onSubmit, children } = props
  const error = note.fields.title.schema.safeParse(title).error?.issues[0]?.message
  useAnnouncement(error)
  return (
    <View style={styles.head}>
      <View style={styles.line}>
        {editable ? (
          <PageInput
            aria-label="Title"
            aria-invalid={error !== undefined}
            placeholder="Title"
            value={title}
            autoFocus={autoFocus}
            autoCapitalize="sentences"
            enterKeyHint="next"
            submitBehavior="submit"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            style={styles.title}
          />
        ) : (
          <Text
            role="heading"
            aria-level={2}
            tone={title ? 'primary' : 'secondary'}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.title}
          >
            {title || 'No title yet'}
          </Text>
        )}
        <View>{children}</View>
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      )}
    </View>
  )
}

export function BodyInput(input: InputProps): ReactNode {
  return (
    <PageInput
      multiline
      aria-label="Text"
      placeholder="Write in Markdown"
      {...input}
      style={styles.body}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: size.target,
    color: ink.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  head: {
    marginHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { ...font.title, fontSize: 20, flex: 1, padding: 0 },
  body: { ...font.mono, flex: 1, padding: space.lg, lineHeight: 22, textAlignVertical: 'top' },
})
