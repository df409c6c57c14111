import { countOf } from '@mortise/core/lib/words'
import type { OutsideFile } from '@mortise/core/ports/disk'
import { fold } from '@mortise/core/search/fold'
import File from 'lucide-react-native/icons/file'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, useState, type ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { EditorFrame } from '../../components/EditorFrame'
import { FilterField } from '../../components/FilterField'
import { Group } from '../../components/Group'
import { ProjectCover } from '../../components/ProjectCover'
import { Row } from '../../components/Row'
import { ActionRow, LinkRow } from '../../components/rows'
import { EmptyState, LoadingState } from '../../components/states'
import { useAction } from '../../hooks/useAction'
import { useObserved } from '../../hooks/useApp'
import { interruptedRoute } from '../../hooks/useDraft'
import { useOpenFromProjects } from '../../hooks/useOpenFromProjects'
import { useQuery } from '../../hooks/useQuery'
import { useToast } from '../../hooks/useToast'
import { useVault } from '../../hooks/useVault'
import { useUndoBanner } from '../../hooks/useWrite'
import { nameOf } from '../../lib/titles'
import { fileSize } from '../../lib/wording'
import type { ScreenProps } from '../../stacks/routeTypes'

const FILES_NAMED = 3

export function IncomingScreen({ navigation }: ScreenProps<'IncomingFiles'>): ReactNode {
  const vault = useVault()
  const { incoming, imports } = vault.files
  const waiting = useObserved(incoming)
  const returning = useObserved(incoming.returning)
  // Kept so that the screen doesn't change as it slides away.
  const [answered, setAnswered] = useState<typeof waiting>()
  const files = (answered ?? waiting).map(({ file }) => file)
  const open = useOpenFromProjects()
  const offerUndo = useUndoBanner()
  const toast = useToast()

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (incoming.get().length > 0) setAnswered(incoming.get())
        incoming.keep([])
      }),
    [incoming, navigation],
  )

  async function addTo(projectId: string): Promise<void> {
    setAnswered(waiting)
    const adding = imports.start(
      projectId,
      incoming.take().map(({ file }) => file),
    )
    const unsavedBehind = interruptedRoute(vault) !== null
    if (unsavedBehind) navigation.goBack()
    else open('Project', { projectId, screen: 'Files' })
    const { receipt, failed } = await adding
    if (!unsavedBehind || !failed[0]) return offerUndo(receipt)
    toast({ tone: 'danger', message: `Couldn’t add ${failed[0].name}`, detail: failed[0].message })
  }

  if (files.length === 0) {
    return (
      <EditorFrame title="Add to a project" cancelLabel="Close">
        {returning ? (
          <LoadingState label="Opening what you shared" />
        ) : (
          <EmptyState
            pose="missing"
            icon={File}
            title="Share it again"
            message="Mortise locked before you chose a project, and couldn’t keep it: it is over 100 MB, or this device is full."
          />
        )}
      </EditorFrame>
    )
  }
  return (
    <EditorFrame title="Add to a project" fill>
      <ProjectChoice files={files} onChoose={addTo} />
    </EditorFrame>
  )
}

type ChoiceProps = { files: readonly OutsideFile[]; onChoose(projectId: string): Promise<void> }

function ProjectChoice({ files, onChoose }: ChoiceProps): ReactNode {
  const { projects } = useVault()
  const { run } = useAction()
  const [typed, setTyped] = useState('')
  const name = typed.trim()
  const all = useQuery((vault) => vault.projects.list(), [], { entities: ['project'] })
  const matching = all.filter((project) => fold(nameOf(project)).includes(fold(name)))
  const isNew = name !== '' && !matching.some((project) => fold(nameOf(project)) === fold(name))
  const unnamed = files.length - FILES_NAMED

  return (
    <CardList
      items={matching}
      keyOf={(project) => project.id}
      renderRow={(project) => (
        <LinkRow
          label={nameOf(project)}
          leading={<ProjectCover project={project} size={32} />}
          onPress={() => run(() => onChoose(project.id))}
        />
      )}
      header={
        <>
          <Group>
            {files.slice(0, FILES_NAMED).map((file) => (
              <Row key={file.uri} icon={File} label={file.name} value={fileSize(file.size)} />
            ))}
            {unnamed > 0 && (
              <Row tone="secondary" label={`and ${countOf(unnamed, 'other file')}`} />
            )}
          </Group>
          <FilterField
            label={all.length > 0 ? 'Find or name a project' : 'Name a new project'}
            value={typed}
            onChangeText={setTyped}
            autoFocus={all.length === 0}
          />
          {isNew && (
            <Group>
              <ActionRow
                icon={Plus}
                label={`New project “${name}”`}
                onPress={() => run(async () => onChoose((await projects.create({ name })).id))}
              />
            </Group>
          )}
        </>
      }
    />
  )
}
