import { countOf } from '@mortise/core/lib/words'
import type { SyncStatus } from '@mortise/core/sync/status'
import { grouped } from '@mortise/formats/words'
import type { ReactNode } from 'react'
import { Progress } from '../../components/Progress'

/** Stores give no total, so this counts up and draws no bar. */
export function FirstSyncProgress({ status }: { status: SyncStatus }): ReactNode {
  if (!status.firstSync || status.problem) return null
  const { received, indexed } = status.firstSync
  return (
    <Progress
      label="First sync"
      detail={`${countOf(received, 'change')} received, ${grouped(indexed)} ready`}
    />
  )
}
