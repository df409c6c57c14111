import type { Expiring } from '@mortise/core/expiry/expiry'
import { useNavigation } from '@react-navigation/native'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import FileBadge from 'lucide-react-native/icons/file-badge'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CardList } from '../../components/CardList'
import { ExpiryPill } from '../../components/ExpiryPill'
import { Pills } from '../../components/Pill'
import { LinkRow } from '../../components/rows'
import { Screen } from '../../components/Screen'
import { EmptyState, LoadingState } from '../../components/states'
import { Text } from '../../components/Text'
import { shortDate } from '../../lib/wording'
import { space } from '../../styles/tokens'
import { badgeSummary } from './badge'
import { RemindersGroup } from './RemindersGroup'
import { useExpiring, useExpiryBadges } from './useExpiry'

const SECTIONS = { expired: 'Expired', soon: 'Next 30 days', later: 'Later' }

export function ExpiringScreen(): ReactNode {
  const { items, complete } = useExpiring()
  const summary = badgeSummary(useExpiryBadges())
  return (
    <Screen title="Expiring" subtitle={complete ? summary || 'Nothing within 30 days' : undefined}>
      <CardList
        items={items}
        keyOf={({ item }) => item.id}
        sectionOf={({ state }) => SECTIONS[state]}
        renderRow={(entry) => <ExpiringRow entry={entry} />}
        header={
          <View style={styles.reminders}>
            <RemindersGroup />
          </View>
        }
        footer={!complete && <LoadingState label="Reading dates" />}
        empty={
          complete && (
            <EmptyState
              pose="joined"
              icon={CalendarClock}
              title="Nothing expires"
              message="Certificates, identities and profiles appear here, and so does any secret that you give a date."
            />
          )
        }
      />
    </Screen>
  )
}

function ExpiringRow({ entry }: { entry: Expiring }): ReactNode {
  const { navigate } = useNavigation()
  const { entity, id, projectId } = entry.item
  const secret = entity === 'secret'
  return (
    <LinkRow
      icon={secret ? KeyRound : FileBadge}
      mono={secret}
      label={entry.title}
      detail={
        <>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {[entry.kind, entry.projectName, entry.environment].filter(Boolean).join(' · ')}
          </Text>
          <Pills>
            <ExpiryPill status={entry} />
            <Text variant="caption" tone="secondary">
              {shortDate(entry.at)}
            </Text>
          </Pills>
        </>
      }
      accessibilityHint={secret ? 'Rotates this secret' : undefined}
      onPress={() =>
        secret
          ? navigate('RotateSecret', { projectId, secretId: id })
          : navigate('FileViewer', { projectId, fileId: id })
      }
    />
  )
}

const styles = StyleSheet.create({ reminders: { marginBottom: space.md } })
