import { countOf } from '@mortise/core/lib/words'
import { useNavigation } from '@react-navigation/native'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CardList } from '../../components/CardList'
import { AddButton, FloatingBar } from '../../components/FloatingBar'
import { IconButton } from '../../components/IconButton'
import { Screen } from '../../components/Screen'
import { EmptyState } from '../../components/states'
import { useApp, useObserved } from '../../hooks/useApp'
import { useOpenFromProjects } from '../../hooks/useOpenFromProjects'
import { useQuery } from '../../hooks/useQuery'
import { useSettings } from '../../hooks/useSettings'
import { space } from '../../styles/tokens'
import { AttentionAlert } from '../attention/AttentionAlert'
import { SyncAlerts } from '../sync/SyncAlerts'
import { SyncLine } from '../sync/SyncLine'
import { ProjectRow } from './ProjectRow'
import { SortChip } from './SortChip'

/** The first screen on a phone, and the sidebar on a wide screen, where `openId` is the project beside it. */
export function ProjectList({ openId }: { openId?: string }): ReactNode {
  const navigation = useNavigation()
  const open = useOpenFromProjects()
  const [{ projectSort }] = useSettings()
  const projects = useQuery((vault) => vault.projects.list(projectSort), [projectSort])
  const any = projects.length > 0
  const create = (): void => navigation.navigate('NewProject')

  return (
    <Screen
      title="Projects"
      subtitle={any ? countOf(projects.length, 'project') : undefined}
      back={false}
      actions={<IconButton icon={Settings} label="Settings" onPress={() => open('Settings')} />}
    >
      <CardList
        items={projects}
        keyOf={(project) => project.id}
        renderRow={(project) => (
          <ProjectRow
            project={project}
            current={project.id === openId}
            onPress={() => open('Project', { projectId: project.id })}
          />
        )}
        header={
          <>
            <View style={styles.tools}>
              <SyncLine onPress={() => open('Sync')} />
              {projects.length > 1 && <SortChip />}
            </View>
            <SyncAlerts onDetails={() => open('Sync')} />
            <AttentionAlert />
          </>
        }
        empty={<NoProjects onCreate={create} />}
      />
      {any && (
        <FloatingBar>
          <AddButton label="New project" onPress={create} />
        </FloatingBar>
      )}
    </Screen>
  )
}

function NoProjects({ onCreate }: { onCreate: () => void }): ReactNode {
  const { firstSync } = useObserved(useApp().sync.status)
  const action = { label: 'Create', onPress: onCreate }
  return firstSync ? (
    <EmptyState
      pose="missing"
      title="Your projects are on their way"
      message="They appear as they arrive. You can start a new one meanwhile."
      action={action}
    />
  ) : (
    <EmptyState
      title="No projects yet"
      message="A project keeps one app’s keys, certificates and notes together."
      action={action}
    />
  )
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginTop: -space.sm,
    marginBottom: -space.xs,
  },
})
