import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { Screen } from '../../components/Screen'
import { ScrollBody } from '../../components/ScrollBody'
import { Text } from '../../components/Text'
import { BackupGroup } from '../backup/BackupGroup'
import { EraseGroup } from '../erase/EraseGroup'
import { RemindersGroup } from '../expiring/RemindersGroup'
import { DevicesGroup } from '../server/DevicesGroup'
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
        <DevicesGroup />
        <LockGroup />
        <ClipboardGroup />
        <RemindersGroup title="Reminders" />
        <BackupGroup />
        <EraseGroup />
        <Text variant="caption" tone="secondary" centered>
          Mortise encrypts everything on this device with AES-256-GCM. It has no account, tracking
          or analytics.
        </Text>
      </ScrollBody>
    </Screen>
  )
}
