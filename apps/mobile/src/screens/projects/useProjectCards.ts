import type { ExpiryBadge } from '@mortise/core/expiry/expiry'
import type { ProjectSort, ProjectSummary } from '@mortise/core/projects/projects'
import { useQuery } from '../../hooks/useQuery'
import { useAttention } from '../attention/useAttention'
import { useExpiryBadges } from '../expiring/useExpiry'

/** All that a project's row or tile shows. */
export type ProjectCard = {
  project: ProjectSummary
  expiry: ExpiryBadge | undefined
  needsAttention: boolean
  /** It is open beside the list. */
  current: boolean
}

export function useProjectCards(
  sort: ProjectSort,
  tags: readonly string[],
  openId: string | undefined,
): ProjectCard[] {
  const projects = useQuery((vault) => vault.projects.list(sort, tags), [sort, tags])
  const { byProject } = useExpiryBadges()
  const unsettled = new Set(useAttention().map(({ projectId }) => projectId))
  return projects.map((project) => ({
    project,
    expiry: byProject.get(project.id),
    needsAttention: unsettled.has(project.id),
    current: project.id === openId,
  }))
}

/** Each read makes new objects, also for the projects that haven't changed. */
export function isSameCard(before: ProjectCard, after: ProjectCard): boolean {
  return JSON.stringify(before) === JSON.stringify(after)
}
