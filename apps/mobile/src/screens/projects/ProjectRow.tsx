import type { ProjectSummary } from '@mortise/core/projects/projects'
import type { ReactNode } from 'react'
import { ConcernPills } from '../../components/ConcernPills'
import { ProjectCover } from '../../components/ProjectCover'
import { LinkRow } from '../../components/rows'
import { Text } from '../../components/Text'
import { nameOf } from '../../lib/titles'
import { countsLine } from './counts'

type Props = { project: ProjectSummary; current: boolean; onPress: () => void }

export function ProjectRow({ project, ...row }: Props): ReactNode {
  return (
    <LinkRow
      {...row}
      leading={<ProjectCover project={project} size={44} />}
      label={nameOf(project)}
      detail={
        <>
          <Text variant="caption" tone="secondary">
            {countsLine(project)}
          </Text>
          <ConcernPills item={project} />
        </>
      }
    />
  )
}
