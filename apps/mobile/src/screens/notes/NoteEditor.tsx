import Eye from 'lucide-react-native/icons/eye'
import Pencil from 'lucide-react-native/icons/pencil'
import { useRef, useState, type ReactNode } from 'react'
import { Keyboard, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { EditorFrame } from '../../components/EditorFrame'
import { Chip } from '../../components/Pill'
import { ErrorState } from '../../components/states'
import type { ScreenProps } from '../../stacks/routeTypes'
import { useIsWide } from '../../styles/layout'
import { color } from '../../styles/tokens'
import { BodyInput, TitleRow } from './fields'
import { NoteNotices } from './NoteNotices'
import { NotePreview } from './NotePreview'
import { Toolbar } from './Toolbar'
import { useAttaching } from './useAttaching'
import { useMarkdownField } from './useMarkdownField'
import { useNote } from './useNote'

/** With less than this above the keyboard, as on a phone on its side, the text takes it all. */
const ROOM_FOR_TITLE = 360

export function NoteEditor(screen: ScreenProps<'NoteEditor'>): ReactNode {
  const { navigation, route } = screen
  const { projectId, noteId } = route.params
  const note = useNote({ projectId, noteId })
  const field = useMarkdownField(note.values.text, (text) => note.set({ text }))
  const attaching = useAttaching(screen, field)
  const body = useRef<TextInput>(null)
  const previewScroll = useRef(0)
  // After a lock, there may be unsaved text, or a sketch or the camera on top.
  const untouched = !note.dirty && navigation.isFocused()
  const [previewing, setPreviewing] = useState(noteId !== undefined && untouched)
  const [inBody, setInBody] = useState(false)
  const wide = useIsWide()
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
  const room = useWindowDimensions().height - keyboardHeight
  const textOnly = inBody && keyboardHeight > 0 && room < ROOM_FOR_TITLE
  const editing = wide || !previewing
  const busy = attaching.progress !== null

  function preview(): void {
    if (wide) return
    Keyboard.dismiss()
    setPreviewing(true)
  }

  function save(): void {
    note.save((id) => {
      navigation.setParams({ noteId: id })
      preview()
    })
  }

  const settle = (): void =>
    navigation.replace('Settle', { projectId, entity: 'note', id: noteId! })

  if (noteId && !note.stored && !note.dirty) {
    return (
      <EditorFrame title="Note" cancelLabel="Close">
        <ErrorState
          title="This note is unreadable"
          message="Its stored bytes fail their check, but earlier versions are kept."
          action={{ label: 'Repair', onPress: settle }}
        />
      </EditorFrame>
    )
  }

  return (
    <EditorFrame
      fill
      title={noteId ? 'Note' : 'New note'}
      cancelLabel={note.dirty || !noteId ? 'Cancel' : 'Close'}
      dirty={note.dirty || busy}
      onSave={editing || note.dirty ? save : undefined}
      saveDisabled={!note.dirty || busy}
      onDiscard={() => {
        attaching.discard()
        note.discard()
      }}
    >
      <View style={[styles.fill, wide && styles.beside]}>
        <View style={[editing && styles.fill, wide && styles.source]}>
          <View style={textOnly && styles.hidden}>
            <TitleRow
              title={note.values.title}
              editable={editing}
              autoFocus={!noteId && untouched}
              onChange={(title) => note.set({ title })}
              onSubmit={() => body.current?.focus()}
            >
              {!wide && (
                <Chip
                  label={editing ? 'Preview' : 'Edit'}
                  icon={editing ? Eye : Pencil}
                  onPress={editing ? preview : () => setPreviewing(false)}
                />
              )}
            </TitleRow>
            <NoteNotices
              note={note}
              progress={attaching.progress}
              onReview={editing && !wide ? preview : undefined}
              onChooseTitle={settle}
            />
          </View>
          <View style={[styles.fill, !editing && styles.hidden]}>
            <BodyInput
              {...field.input}
              ref={body}
              onBlur={() => setInBody(false)}
              onFocus={() => {
                setInBody(true)
                setPreviewing(false)
              }}
            />
          </View>
        </View>
        {(wide || previewing) && (
          <View style={styles.fill}>
            <NotePreview note={note} scrollRef={previewScroll} typing={editing && note.dirty} />
          </View>
        )}
      </View>
      {editing && (
        <Toolbar
          attaching={attaching}
          canHideKeyboard={textOnly || (wide && keyboardHeight > 0)}
          onFormat={(action) => {
            body.current?.focus()
            field.apply(action)
          }}
        />
      )}
    </EditorFrame>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  source: { borderRightWidth: StyleSheet.hairlineWidth, borderColor: color.hairline },
  hidden: { display: 'none' },
})
