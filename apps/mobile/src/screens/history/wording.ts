import { entityRule } from '@mortise/core/entities/entities'
import type { NamedItem } from '@mortise/core/history/describe'
import { dayTitle, timeOfDay } from '../../lib/wording'

/** "Yesterday at 14:05". */
export function moment(at: number, now: number): string {
  return `${dayTitle(at, now)} at ${timeOfDay(at)}`
}

/** "Secret in Storefront", or "Project". */
export function whereabouts({ entity, projectName }: NamedItem): string {
  const { label } = entityRule(entity)
  return entity === 'project' ? label : `${label} in ${projectName}`
}
