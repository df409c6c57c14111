import type { Base } from '@mortise/core/log/edits'
import type { DetailErrors, ProjectDetails } from '@mortise/core/projects/details'
import type { MemberSet } from '@mortise/core/projects/members'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { EditorControls } from '../../components/EditorFrame'
import { useDraft } from '../../hooks/useDraft'
import { useLeave } from '../../hooks/useLeave'
import { useVault } from '../../hooks/useVault'
import { useWrite } from '../../hooks/useWrite'

type Typed = Record<MemberSet, string>
type State = { from: { values: ProjectDetails; base: Base }; values: ProjectDetails; typed: Typed }

/** The tags or the repositories, and the field that adds to them. */
export type Members = {
  members: string[]
  typed: string
  error: string | undefined
  onType(text: string): void
  onAdd(text: string): void
  onRemove(member: string): void
}

type ProjectForm = {
  values: ProjectDetails
  nameError: string | undefined
  set(changes: Partial<ProjectDetails>): void
  members(set: MemberSet): Members
  frame: EditorControls
}

/** Like `useEditor`, for a form that also has sets and an image. */
export function useProjectForm(projectId: string): ProjectForm {
  const { projects } = useVault()
  const navigation = useNavigation()
  const { write, busy } = useWrite()
  const { leaving, leave } = useLeave()
  const [tried, setTried] = useState<Partial<Record<keyof DetailErrors, boolean>>>({})
  const draft = useDraft<State>({
    name: `projectDetails:${projectId}`,
    start() {
      const {
        values: { name, tags, repos, cover },
        base,
      } = projects.open(projectId)
      const values = { name, tags, repos, cover, picture: null }
      return { from: { values, base }, values, typed: { tags: '', repos: '' } }
    },
    isDirty: ({ from, values, typed }) =>
      typed.tags + typed.repos !== '' || JSON.stringify(values) !== JSON.stringify(from.values),
  })
  const { from, values, typed } = draft.state
  const { details, errors } = projects.review(values, typed)

  function change(changes: Partial<ProjectDetails>, text: Partial<Typed> = {}): void {
    if (leaving) return
    draft.update((state) => ({
      ...state,
      values: { ...state.values, ...changes },
      typed: { ...state.typed, ...text },
    }))
  }

  function onSave(): void {
    setTried({ name: true, tags: true, repos: true })
    if (leaving || Object.values(errors).some(Boolean)) return
    write(
      () => projects.save(projectId, from, details),
      () => {
        draft.forget()
        leave(navigation.goBack)
      },
    )
  }

  return {
    values,
    nameError: tried.name ? errors.name : undefined,
    set: change,
    members: (set) => ({
      members: values[set],
      typed: typed[set],
      error: tried[set] ? errors[set] : undefined,
      onType(text) {
        setTried({ ...tried, [set]: false })
        change({}, { [set]: text })
      },
      onAdd(text) {
        const { members, error } = projects.addMembers(set, values[set], text)
        setTried({ ...tried, [set]: true })
        change({ [set]: members }, { [set]: error ? text : '' })
      },
      onRemove: (member) => change({ [set]: values[set].filter((other) => other !== member) }),
    }),
    frame: { onSave, saveDisabled: busy, dirty: draft.dirty && !leaving, onDiscard: draft.forget },
  }
}
