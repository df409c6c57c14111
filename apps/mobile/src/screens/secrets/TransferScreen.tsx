import type { Scope } from '@mortise/core/environments/scope'
import { countOf } from '@mortise/core/lib/words'
import { matcherFor } from '@mortise/core/secrets/rows'
import type { Transfer, TransferResult } from '@mortise/core/secrets/transfer'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CardList } from '../../components/CardList'
import { EditorFrame } from '../../components/EditorFrame'
import { FilterField } from '../../components/FilterField'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { ProjectCover } from '../../components/ProjectCover'
import { Row } from '../../components/Row'
import { ChoiceRow } from '../../components/rows'
import { Segmented } from '../../components/Segmented'
import { EmptyState } from '../../components/states'
import { useJob } from '../../hooks/useJob'
import { useKept } from '../../hooks/useKept'
import { useLeave } from '../../hooks/useLeave'
import { useQuery } from '../../hooks/useQuery'
import { useVault } from '../../hooks/useVault'
import { useUndoBanner } from '../../hooks/useWrite'
import { optionsOf } from '../../lib/options'
import { nameOf } from '../../lib/titles'
import type { ScreenProps } from '../../stacks/routeTypes'
import { space } from '../../styles/tokens'
import { EnvironmentRow } from '../environments/EnvironmentRow'
import { useEnvironmentNames } from '../environments/useEnvironments'

const VERBS = { move: 'Move', copy: 'Copy' }
const COVER = 28
const FILTER_FROM = 8

export function TransferScreen({ route, navigation }: ScreenProps<'TransferSecrets'>): ReactNode {
  const { projectId, secretIds: ids } = route.params
  const { secrets } = useVault()
  const projects = useQuery((vault) => vault.projects.list('name'), [], { entities: ['project'] })
  const [mode, setMode] = useKept<Transfer['mode']>('transferMode', 'move')
  const [to, setTo] = useKept<Scope>('transferTo', { projectId, environment: null })
  const [query, setQuery] = useState('')
  const [skipped, setSkipped] = useState<TransferResult['skipped']>([])
  const environments = useEnvironmentNames(to.projectId)
  const { start, progress } = useJob()
  const { leave } = useLeave()
  const offerUndo = useUndoBanner()
  const matches = matcherFor(query)
  const title = `${VERBS[mode]} ${countOf(ids.length, 'secret')}`

  function transfer(): void {
    start(
      (job) => secrets.transfer({ mode, projectId, ids, to }, job),
      (result) => {
        offerUndo(result.receipt)
        setSkipped(result.skipped)
        if (result.skipped.length === 0) leave(navigation.goBack)
      },
    )
  }

  if (skipped.length > 0) return <Skipped title={title} skipped={skipped} />
  return (
    <EditorFrame
      fill
      title={title}
      saveLabel={VERBS[mode]}
      onSave={transfer}
      saveDisabled={progress !== null || (to.projectId === projectId && environments.length === 0)}
    >
      <CardList
        items={projects.filter((project) => matches(nameOf(project)))}
        keyOf={({ id }) => id}
        sectionOf={() => 'To project'}
        renderRow={(project) => (
          <>
            <ChoiceRow
              leading={<ProjectCover project={project} size={COVER} />}
              label={nameOf(project)}
              detail={project.id === projectId ? 'This project' : undefined}
              checked={project.id === to.projectId}
              onPress={() => {
                if (project.id !== to.projectId) setTo({ projectId: project.id, environment: null })
              }}
            />
            {project.id === to.projectId && environments.length > 0 && (
              <View style={styles.within}>
                <EnvironmentRow
                  names={environments}
                  value={to.environment}
                  onChange={(environment) => setTo({ ...to, environment })}
                />
              </View>
            )}
          </>
        )}
        header={
          <View style={styles.header}>
            <Segmented label="Action" options={optionsOf(VERBS)} value={mode} onChange={setMode} />
            {progress && <Progress label={mode === 'move' ? 'Moving' : 'Copying'} {...progress} />}
            {projects.length >= FILTER_FROM && (
              <FilterField label="Find a project" value={query} onChangeText={setQuery} />
            )}
          </View>
        }
        empty={
          <EmptyState pose="missing" title="No projects match" message="Try part of its name." />
        }
      />
    </EditorFrame>
  )
}

function Skipped({
  title,
  skipped,
}: { title: string } & Pick<TransferResult, 'skipped'>): ReactNode {
  return (
    <EditorFrame fill title={title} cancelLabel="Close">
      <CardList
        items={skipped}
        keyOf={({ id }) => id}
        renderRow={({ name, message }) => <Row mono label={name} detail={message} />}
        header={
          <Notice
            tone="warning"
            title={`${countOf(skipped.length, 'secret was', 'secrets were')} skipped`}
            message="Nothing was overwritten."
          />
        }
      />
    </EditorFrame>
  )
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginVertical: space.sm },
  within: { marginLeft: COVER + space.md },
})
