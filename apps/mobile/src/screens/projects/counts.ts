import { entityRule } from '@mortise/core/entities/entities'
import { countOf } from '@mortise/core/lib/words'
import type { ProjectSummary } from '@mortise/core/projects/projects'

const COUNTED = ['secret', 'note', 'file', 'link'] as const

/** "12 secrets · 1 note", which wraps only after a dot. */
export function contentsInWords({ counts }: ProjectSummary): string {
  const parts = COUNTED.flatMap((entity) => {
    const count = counts[entity]
    return count ? countOf(count, entityRule(entity).label.toLowerCase()) : []
  })
  return parts.map((part) => part.replace(' ', '\u00a0')).join('\u00a0· ') || 'Empty'
}
