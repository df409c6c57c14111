import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CardList } from '../../components/CardList'
import { Screen } from '../../components/Screen'
import { EmptyState, LoadingState } from '../../components/states'
import { space } from '../../styles/tokens'
import { badgeSummary } from './badge'
import { ExpiringRow } from './ExpiringRow'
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

const styles = StyleSheet.create({ reminders: { marginBottom: space.md } })
