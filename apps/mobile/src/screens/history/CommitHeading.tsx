import type { CommitDiff } from '@mortise/core/history/diff'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../components/Text'
import { useNow } from '../../hooks/useNow'
import { space } from '../../styles/tokens'
import { moment } from './wording'

export function CommitHeading({ commit }: { commit: CommitDiff }): ReactNode {
  const now = useNow()
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading">
        {commit.summary}
      </Text>
      <Text variant="body" tone="secondary">
        {`${moment(commit.at, now)} on ${commit.deviceName}`}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ heading: { gap: 2, paddingBottom: space.xs } })
