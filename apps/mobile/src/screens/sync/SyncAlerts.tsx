import { hidesChanges } from '@mortise/core/sync/notices'
import { hasLostAccess, type SyncNotice } from '@mortise/core/sync/status'
import { useState, type ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { useAction } from '../../hooks/useAction'
import { useApp, useObserved } from '../../hooks/useApp'
import { useQuery } from '../../hooks/useQuery'
import { useVault } from '../../hooks/useVault'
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
            <WhileUnsettled key={words.title} {...words} />
          ) : (
            <Notice key={about} tone="warning" {...words} />
          ),
        )}
    </>
  )
}

/** The change stays unreadable after its items are settled, which then only the Sync screen says. */
function WhileUnsettled(words: Omit<SyncNotice, 'about'>): ReactNode {
  const { attention } = useVault()
  const { run } = useAction()
  const [dismissed, setDismissed] = useState(false)
  const unsettled = useAttention().some(({ concern }) => concern === 'unreadable')
  const untraced = useQuery((vault) => vault.attention.untraced(), [])
  if (untraced === 0 || dismissed) return unsettled && <Notice tone="warning" {...words} />

  async function dismiss(): Promise<void> {
    attention.dismissUntraced()
    setDismissed(true)
  }
  return (
    <Notice
      tone="warning"
      title={words.title}
      message={`Something that was added may be missing here. ${words.message}`}
      actions={unsettled ? undefined : [{ label: 'Dismiss', onPress: () => run(dismiss) }]}
    />
  )
}
