import { memo, type ReactNode } from 'react'
import { ProjectCover } from '../../components/ProjectCover'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useOpenFromProjects } from '../../hooks/useOpenFromProjects'
import { nameOf } from '../../lib/titles'
import { ProjectFacts } from './ProjectFacts'
import { isSameCard, type ProjectCard } from './useProjectCards'

export const ProjectRow = memo(function ProjectRow(card: ProjectCard): ReactNode {
  const open = useOpenFromProjects()
  const { project, current } = card
  return (
    <Row
      leading={<ProjectCover project={project} size={52} />}
      label={nameOf(project)}
      richLabel={<Text variant="strong">{nameOf(project)}</Text>}
      detail={<ProjectFacts {...card} />}
      current={current}
      onPress={() => open('Project', { projectId: project.id })}
    />
  )
}, isSameCard)
