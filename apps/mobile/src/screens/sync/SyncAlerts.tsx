import { hidesChanges } from '@mortise/core/sync/notices'
import { hasLostAccess, type SyncNotice } from '@mortise/core/sync/status'
import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { useApp, useObserved } from '../../hooks/useApp'
import { useAttention } from '../attention/useAttention'
import { RestoreProgress } from '../backup/RestoreProgress'
import { FirstSyncProgress } from './FirstSyncProgress'
import { Shortfall } from './Shortfall'

/** For Projects: whatever means that the list may not be the whole vault. */
export function SyncAlerts({ onDetails }: { onDetails: () => void }): ReactNode {
  const status = useObserved(useApp().sync.status)
  return (
    <>
      <Shortfall />
      <RestoreProgress />
      <FirstSyncProgress status={status} />
      {(status.state === 'stopped' || hasLostAccess(status)) && (
        <Notice
          tone="warning"
          title="Sync needs your decision"
          message="Everything on this device is safe meanwhile."
          onPress={onDetails}
        />
      )}
      {status.notices
        .filter(hidesChanges)
        .map(({ about, ...words }) =>
          about === 'unreadable' ? (
            <WhileUnsettled key={about} {...words} />
          ) : (
            <Notice key={about} tone="warning" {...words} />
          ),
        )}
    </>
  )
}

/** The change stays unreadable after its items are settled, which then only the Sync screen says. */
function WhileUnsettled(words: Omit<SyncNotice, 'about'>): ReactNode {
  const unsettled = useAttention().some(({ concern }) => concern === 'unreadable')
  return unsettled && <Notice tone="warning" {...words} />
}
