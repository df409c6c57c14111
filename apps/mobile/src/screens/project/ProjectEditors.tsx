import type { ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { TextField } from '../../components/TextField'
import { useEditor, type Editor } from '../../hooks/useEditor'
import { useOpenFromProjects } from '../../hooks/useOpenFromProjects'
import type { ScreenProps } from '../../stacks/routeTypes'
import { useTagFilter } from '../projects/useTagFilter'

export function NewProjectScreen(): ReactNode {
  const open = useOpenFromProjects()
  const filter = useTagFilter()
  const editor = useEditor({
    entity: 'project',
    draftId: 'new',
    open: () => ({ values: {} }),
    save: (vault, { name }) => vault.projects.create({ name }),
    onSaved({ id }) {
      // It has no tags yet, so a filter would hide it.
      filter.clear()
      open('Project', { projectId: id })
    },
  })
  return (
    <EditorFrame title="New project" {...editor.frame}>
      <NameField
        editor={editor}
        hint="An app, a service or a client: whatever its secrets belong to."
      />
    </EditorFrame>
  )
}

export function RenameProjectScreen({ route }: ScreenProps<'RenameProject'>): ReactNode {
  const { projectId } = route.params
  const editor = useEditor({
    entity: 'project',
    draftId: projectId,
    open: (vault) => vault.projects.open(projectId),
    save: (vault, { name }, from) => vault.projects.rename(projectId, from, name),
  })
  return (
    <EditorFrame title="Rename project" {...editor.frame}>
      <NameField editor={editor} />
    </EditorFrame>
  )
}

function NameField({ editor, hint }: { editor: Editor<'project'>; hint?: string }): ReactNode {
  return (
    <TextField
      label="Name"
      hint={hint}
      value={editor.values.name}
      error={editor.errors.name}
      onChangeText={(name) => editor.set({ name })}
      onSubmitEditing={editor.frame.onSave}
      enterKeyHint="done"
      autoCorrect={false}
      autoFocus
    />
  )
}
