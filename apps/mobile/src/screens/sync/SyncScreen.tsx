import { countOf } from '@mortise/core/lib/words'
import { storeName } from '@mortise/core/sync/places'
import type { SyncStatus } from '@mortise/core/sync/status'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Group } from '../../components/Group'
import { Icon } from '../../components/Icon'
import { Notice } from '../../components/Notice'
import { Row } from '../../components/Row'
import { Screen } from '../../components/Screen'
import { ScrollBody } from '../../components/ScrollBody'
import { Text } from '../../components/Text'
import { useApp, useObserved } from '../../hooks/useApp'
import { useNow } from '../../hooks/useNow'
import { relativeTime } from '../../lib/wording'
import { color, radius, space, wash } from '../../styles/tokens'
import { FirstSyncProgress } from './FirstSyncProgress'
import { syncLook } from './looks'
import { SyncActions } from './SyncActions'
import { LOCAL_ONLY_RISK } from './wording'

export function SyncScreen(): ReactNode {
  const { sync } = useApp()
  const status = useObserved(sync.status)
  const untold = useObserved(sync.untold)
  const now = useNow()
  const { store, lastSyncAt, pending } = status
  const transferring = status.pendingFiles + status.awaitedFiles
  return (
    <Screen title="Sync">
      <ScrollBody>
        <Summary status={status} />
        <FirstSyncProgress status={status} />
        {status.notices.map(({ about, ...words }) => (
          <Notice key={about} tone="warning" {...words} />
        ))}
        {untold !== null && (
          <Notice
            tone="warning"
            title="Your other devices haven’t been told of the move"
            message={`Mortise keeps trying to leave word in ${untold}. Until then they carry on there without your changes, unless you connect them yourself.`}
          />
        )}
        <SyncActions status={status} />
        {store && (
          <Group title="Details">
            <Row label="Syncs through" value={storeName(store)} />
            <Row
              label="Last synced"
              value={lastSyncAt === null ? 'not yet' : relativeTime(lastSyncAt, now)}
            />
            <Row
              label="Waiting to upload"
              value={pending === 0 ? 'nothing' : countOf(pending, 'change')}
            />
            {transferring > 0 && (
              <Row label="Still transferring" value={countOf(transferring, 'file')} />
            )}
          </Group>
        )}
      </ScrollBody>
    </Screen>
  )
}

function Summary({ status }: { status: SyncStatus }): ReactNode {
  const { state, label, problem } = status
  const look = syncLook(status)
  const usual =
    state === 'off'
      ? LOCAL_ONLY_RISK
      : 'Changes are encrypted on this device before they sync. Only your devices can read them.'
  return (
    <View style={styles.summary}>
      <View style={[styles.badge, { backgroundColor: wash(look.tone) }]}>
        <Icon {...look} size={28} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centered>
        {label}
      </Text>
      <Text variant="body" tone="secondary" centered style={styles.explanation}>
        {problem?.explanation ?? usual}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: color.panel,
  },
  badge: { padding: space.lg, marginBottom: space.xs, borderRadius: radius.pill },
  explanation: { width: '100%', maxWidth: 440 },
})
