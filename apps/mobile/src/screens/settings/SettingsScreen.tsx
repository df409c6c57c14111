import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { Screen } from '../../components/Screen'
import { ScrollBody } from '../../components/ScrollBody'
import { Text } from '../../components/Text'
import { RemindersGroup } from '../expiring/RemindersGroup'
import { SyncRow } from '../sync/SyncRow'
import { RecentlyDeletedRow } from '../trash/RecentlyDeletedRow'
import { ClipboardGroup } from './ClipboardGroup'
import { LockGroup } from './LockGroup'

/** Each feature keeps its own row or group, and is only listed here. */
export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <Group title="Vault">
          <SyncRow />
          <RecentlyDeletedRow />
        </Group>
        <LockGroup />
        <ClipboardGroup />
        <RemindersGroup title="Reminders" />
        <Text variant="caption" tone="secondary" centered>
          Mortise encrypts everything on this device with AES-256-GCM. It has no account, tracking
          or analytics.
        </Text>
      </ScrollBody>
    </Screen>
  )
}
