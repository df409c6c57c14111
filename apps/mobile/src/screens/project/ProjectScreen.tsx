import type { Project } from '@mortise/core/projects/projects'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { ScrollBody } from '../../components/ScrollBody'
import { EmptyState } from '../../components/states'
import { useQuery } from '../../hooks/useQuery'
import { useWrite } from '../../hooks/useWrite'
import type { ScreenProps } from '../../stacks/routeTypes'
import { ProjectFrame } from './ProjectFrame'
import { ProjectTabs } from './ProjectTabs'

export function ProjectScreen({ route }: ScreenProps<'Project'>): ReactNode {
  const { projectId } = route.params
  const project = useQuery((vault) => vault.projects.get(projectId), [projectId], { projectId })
  return (
    <ProjectFrame project={project}>
      {project.deleted ? (
        <Deleted project={project} />
      ) : (
        <ProjectTabs key={projectId} projectId={projectId} />
      )}
    </ProjectFrame>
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
