import type { Project } from '@mortise/core/projects/projects'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { IconButton } from '../../components/IconButton'
import { ProjectCover } from '../../components/ProjectCover'
import { Screen } from '../../components/Screen'
import { ScrollBody } from '../../components/ScrollBody'
import { EmptyState } from '../../components/states'
import { useNow } from '../../hooks/useNow'
import { useQuery } from '../../hooks/useQuery'
import { useSheets } from '../../hooks/useSheets'
import { useWrite } from '../../hooks/useWrite'
import { nameOf } from '../../lib/titles'
import { relativeTime } from '../../lib/wording'
import type { ScreenProps } from '../../stacks/routeTypes'
import { ProjectTabs } from './ProjectTabs'
import { useProjectActions } from './useProjectActions'

export function ProjectScreen({ route }: ScreenProps<'Project'>): ReactNode {
  const { projectId } = route.params
  const project = useQuery((vault) => vault.projects.get(projectId), [projectId], { projectId })
  const actions = useProjectActions(project)
  const sheets = useSheets()
  const now = useNow()
  const title = nameOf(project)

  return (
    <Screen
      title={title}
      subtitle={project.deleted ? 'Deleted' : `Updated ${relativeTime(project.updatedAt, now)}`}
      leading={<ProjectCover project={project} size={40} />}
      actions={
        !project.deleted && (
          <IconButton
            icon={Ellipsis}
            label="Project actions"
            onPress={() => sheets.actions({ title, actions })}
          />
        )
      }
    >
      {project.deleted ? (
        <Deleted project={project} />
      ) : (
        <ProjectTabs key={projectId} projectId={projectId} />
      )}
    </Screen>
  )
}

/** Another device, or an Undo, can delete the project that is open. */
function Deleted({ project }: { project: Project }): ReactNode {
  const { write } = useWrite()
  return (
    <ScrollBody>
      <EmptyState
        pose="missing"
        icon={Trash}
        title="This project was deleted"
        message="Everything in it is kept, and comes back when you restore it."
        action={{
          label: 'Restore project',
          onPress: () => write((vault) => vault.trash.restore(project)),
        }}
      />
    </ScrollBody>
  )
}
