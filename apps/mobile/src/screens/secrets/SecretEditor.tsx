import type { ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { TextField } from '../../components/TextField'
import { useEditor } from '../../hooks/useEditor'
import type { ScreenProps } from '../../stacks/routeTypes'

export function SecretEditor({ route }: ScreenProps<'SecretEditor'>): ReactNode {
  const { projectId, secretId: id } = route.params
  const { values, errors, set, frame } = useEditor({
    entity: 'secret',
    draftId: id ?? projectId,
    open: (vault) => (id ? vault.secrets.open(id) : { values: {} }),
    save: (vault, typed, from) =>
      id
        ? vault.secrets.save({ entity: 'secret', id, projectId, ...from }, typed)
        : vault.secrets.create(projectId, typed),
  })
  return (
    <EditorFrame title={id ? 'Edit secret' : 'New secret'} {...frame}>
      <TextField
        exact
        label="Name"
        autoFocus={!id}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
      />
      <TextField
        exact
        multiline
        label="Value"
        value={values.value}
        error={errors.value}
        onChangeText={(value) => set({ value })}
      />
    </EditorFrame>
  )
}
