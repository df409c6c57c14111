import type { ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { TextField } from '../../components/TextField'
import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { useVault } from '../../hooks/useVault'
import type { ScreenProps } from '../../stacks/routeTypes'
import { CoverField } from './CoverField'
import { RepositoriesField, TagsField } from './memberFields'
import { useProjectForm } from './useProjectForm'

export function EditProjectScreen({ route, navigation }: ScreenProps<'EditProject'>): ReactNode {
  const { projectId } = route.params
  const { projects } = useVault()
  const { pickers } = useApp().device
  const { values, nameError, set, members, frame } = useProjectForm(projectId)
  const picking = useAction()

  function pickCover(): void {
    picking.run(async () => {
      const [file] = await pickers.photos({ multiple: false })
      const picture = file && (await projects.scaleCover(file))
      if (picture && navigation.isFocused()) set({ picture })
    })
  }

  return (
    <EditorFrame title="Edit project" {...frame} saveDisabled={frame.saveDisabled || picking.busy}>
      <CoverField
        project={{ id: projectId, values }}
        busy={picking.busy}
        onPick={pickCover}
        onRemove={() => set({ cover: null, picture: null })}
      />
      <TextField
        label="Name"
        value={values.name}
        error={nameError}
        onChangeText={(name) => set({ name })}
        enterKeyHint="done"
        autoCorrect={false}
      />
      <TagsField {...members('tags')} />
      <RepositoriesField {...members('repos')} />
    </EditorFrame>
  )
}
