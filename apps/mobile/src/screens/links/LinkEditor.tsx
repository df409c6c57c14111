import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import { useRef, type ReactNode } from 'react'
import type { TextInput } from 'react-native'
import { EditorFrame } from '../../components/EditorFrame'
import { Group } from '../../components/Group'
import { IconButton } from '../../components/IconButton'
import { Row } from '../../components/Row'
import { TextField } from '../../components/TextField'
import { useEditor } from '../../hooks/useEditor'
import { usePaste } from '../../hooks/usePaste'
import { useVault } from '../../hooks/useVault'
import type { ScreenProps } from '../../stacks/routeTypes'
import { DeletedNotice } from '../trash/DeletedNotice'
import { LinkIcon } from './LinkIcon'
import { destination } from './wording'

export function LinkEditor({ route }: ScreenProps<'LinkEditor'>): ReactNode {
  const { projectId, linkId } = route.params
  const { links } = useVault()
  const titleField = useRef<TextInput>(null)
  const { values, errors, set, frame } = useEditor({
    entity: 'link',
    draftId: linkId ?? projectId,
    open: () => (linkId ? links.open(linkId) : { values: {} }),
    save: (_vault, typed, from) =>
      linkId
        ? links.save({ entity: 'link', id: linkId, projectId, ...from }, typed)
        : links.create(projectId, typed),
  })
  const target = links.review(values.url)
  // A title that came from the address gives way, so that the field and the preview follow it.
  const setUrl = (url: string): void =>
    set(values.title === target.defaultTitle ? { url, title: '' } : { url })
  const paste = usePaste((text) => setUrl(text.trim()))
  const title = values.title.trim() || target.defaultTitle
  const blank = values.url.trim() === ''

  return (
    <EditorFrame title={linkId ? 'Edit link' : 'New link'} {...frame}>
      <DeletedNotice projectId={projectId} id={linkId} among="links" />
      <TextField
        label="Address"
        placeholder="https://"
        value={values.url}
        error={errors.url}
        hint={target.hint ?? undefined}
        onChangeText={setUrl}
        onSubmitEditing={() => titleField.current?.focus()}
        inputMode="url"
        enterKeyHint="next"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!linkId}
        actions={
          blank && <IconButton icon={ClipboardPaste} label="Paste" tone="accent" onPress={paste} />
        }
      />
      <TextField
        ref={titleField}
        label="Title"
        placeholder={blank ? 'Optional' : target.defaultTitle}
        hint="Left empty, it is taken from the address."
        value={values.title}
        error={errors.title}
        onChangeText={(text) => set({ title: text })}
        onSubmitEditing={frame.onSave}
        enterKeyHint="done"
      />
      {!blank && (
        <Group title="Preview">
          <Row
            leading={<LinkIcon kind={target.kind} href={target.href} />}
            label={title}
            detail={destination(target, title)}
          />
        </Group>
      )}
    </EditorFrame>
  )
}
