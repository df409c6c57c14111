import type { HistoryEntry } from '@mortise/core/history/pages'
import { countOf } from '@mortise/core/lib/words'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { LinkRow } from '../../components/rows'
import { Text } from '../../components/Text'
import { timeOfDay } from '../../lib/wording'
import { radius, space, wash } from '../../styles/tokens'
import { ACTION_LOOKS } from './looks'

type Props = { entry: HistoryEntry; projectId: string; itemId?: string }

export const EntryRow = memo(function EntryRow({ entry, projectId, itemId }: Props): ReactNode {
  const navigation = useNavigation()
  const { commitId, summary, action, paths, moreItems, at, deviceName } = entry
  const { icon, tone } = ACTION_LOOKS[action]
  const more = moreItems > 0 ? [`and ${countOf(moreItems, 'more', 'more')}`] : []
  const changed = [...paths, ...more].join(' · ')
  return (
    <LinkRow
      label={summary}
      leading={
        <View style={[styles.disc, { backgroundColor: wash(tone) }]}>
          <Icon icon={icon} tone={tone} size={16} />
        </View>
      }
      detail={
        <>
          {!summary.includes(changed) && (
            <Text variant="mono" tone="secondary" numberOfLines={3} style={styles.path}>
              {changed}
            </Text>
          )}
          <Text variant="subtitle" tone="secondary" numberOfLines={1}>
            {`${timeOfDay(at)} on ${deviceName}`}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('Change', { projectId, itemId, commitId })}
    />
  )
})

const styles = StyleSheet.create({
  disc: { alignSelf: 'flex-start', padding: space.sm, borderRadius: radius.pill },
  path: { fontSize: 12 },
})
