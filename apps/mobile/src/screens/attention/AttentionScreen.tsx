import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import { LinkRow } from '../../components/rows'
import { Screen } from '../../components/Screen'
import { EmptyState } from '../../components/states'
import { useAttention } from './useAttention'

export function AttentionScreen(): ReactNode {
  const navigation = useNavigation()
  return (
    <Screen title="Needs attention">
      <CardList
        items={useAttention()}
        keyOf={({ id, concern }) => id + concern}
        sectionOf={(item) => item.projectName}
        renderRow={({ projectId, entity, id, title, concern }) => (
          <LinkRow
            label={title}
            detail={CONCERN_LABELS[concern]}
            onPress={() => navigation.navigate('Settle', { projectId, entity, id })}
          />
        )}
        empty={
          <EmptyState
            pose="joined"
            title="Nothing to settle"
            message="Edits from your devices merge by themselves. If two ever disagree, both are kept and you choose here."
          />
        }
      />
    </Screen>
  )
}
