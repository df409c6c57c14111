import { useState, type ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { Chip, Pills } from '../../components/Pill'
import { TextField } from '../../components/TextField'
import { useDraft } from '../../hooks/useDraft'
import { useLeave } from '../../hooks/useLeave'
import { useVault } from '../../hooks/useVault'
import { useWrite } from '../../hooks/useWrite'
import type { ScreenProps } from '../../stacks/routeTypes'
import { environmentAt, useEnvironmentNames, usualBeyond } from './useEnvironments'

export function EnvironmentEditor({
  route,
  navigation,
}: ScreenProps<'EnvironmentEditor'>): ReactNode {
  const { projectId, position } = route.params
  const { environments } = useVault()
  const names = useEnvironmentNames(projectId)
  const { write, busy } = useWrite()
  const { leaving, leave } = useLeave()
  const [tried, setTried] = useState(false)
  const draft = useDraft<{ from: string | null; name: string }>({
    name: `environmentName:${projectId}`,
    start(vault) {
      const from = position === undefined ? null : environmentAt(vault, projectId, position)
      return { from, name: from ?? '' }
    },
    isDirty: ({ from, name }) => name !== (from ?? ''),
  })
  const { from, name } = draft.state
  const saving = busy || leaving
  const error = saving ? undefined : environments.nameError(projectId, name, from)

  function setName(typed: string): void {
    if (!leaving) draft.update((state) => ({ ...state, name: typed }))
  }

  function save(): void {
    setTried(true)
    if (error || saving) return
    write(
      () =>
        from === null
          ? environments.add(projectId, name)
          : environments.rename(projectId, from, name),
      () => {
        draft.forget()
        leave(navigation.goBack)
      },
    )
  }

  return (
    <EditorFrame
      title={from === null ? 'New environment' : 'Rename environment'}
      onSave={save}
      dirty={draft.dirty && !leaving}
      onDiscard={draft.forget}
    >
      <TextField
        label="Name"
        value={name}
        error={tried ? error : undefined}
        onChangeText={setName}
        onSubmitEditing={save}
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Pills>
        {usualBeyond(names).map((usual) => (
          <Chip key={usual} label={usual} onPress={() => setName(usual)} />
        ))}
      </Pills>
    </EditorFrame>
  )
}
