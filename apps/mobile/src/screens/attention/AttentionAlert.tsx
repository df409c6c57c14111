import { countOf } from '@mortise/core/lib/words'
import type { ReactNode } from 'react'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import { Notice } from '../../components/Notice'
import { useOpenFromProjects } from '../../hooks/useOpenFromProjects'
import { useAttention } from './useAttention'

/** For Projects. It draws nothing while there is nothing to settle. */
export function AttentionAlert(): ReactNode {
  const open = useOpenFromProjects()
  const items = useAttention()
  if (items.length === 0) return null
  const concerns = new Set(items.map(({ concern }) => CONCERN_LABELS[concern]))
  return (
    <Notice
      tone="warning"
      title={countOf(items.length, 'item needs attention', 'items need attention')}
      message={Array.from(concerns).join(' · ')}
      onPress={() => open('Attention')}
    />
  )
}
