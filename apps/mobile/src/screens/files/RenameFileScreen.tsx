import type { ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { TextField } from '../../components/TextField'
import { useEditor } from '../../hooks/useEditor'
import type { ScreenProps } from '../../stacks/routeTypes'

export function RenameFileScreen({ route }: ScreenProps<'RenameFile'>): ReactNode {
  const { fileId } = route.params
  const { values, errors, set, frame } = useEditor({
    entity: 'file',
    draftId: fileId,
    open: (vault) => vault.files.open(fileId),
    save: (vault, { name }, from) => vault.files.rename(fileId, from, name),
  })
  return (
    <EditorFrame title="Rename file" {...frame}>
      <TextField
        label="Name"
        hint="Other apps go by the extension when you share it."
        value={values.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
        onSubmitEditing={frame.onSave}
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </EditorFrame>
  )
}
