import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import { LinkRow } from '../../components/rows'
import { Screen } from '../../components/Screen'
import { EmptyState } from '../../components/states'
import { Text } from '../../components/Text'
import { EnvironmentPill } from '../environments/EnvironmentPill'
import { ENTITY_LOOKS } from '../history/looks'
import { ExactCopies } from './ExactCopies'
import { useAttention } from './useAttention'

export function AttentionScreen(): ReactNode {
  const navigation = useNavigation()
  return (
    <Screen title="Needs attention">
      <CardList
        items={useAttention()}
        keyOf={(item) => item.matter}
        sectionOf={(item) => item.projectName}
        groupOf={(item) => item.projectId}
        renderRow={({ projectId, entity, id, title, concern }) => (
          <LinkRow
            {...ENTITY_LOOKS[entity]}
            label={title}
            detail={
              <>
                <Text variant="caption" tone="secondary">
                  {CONCERN_LABELS[concern]}
                </Text>
                <EnvironmentPill entity={entity} id={id} />
              </>
            }
            onPress={() => navigation.navigate('Settle', { projectId, entity, id })}
          />
        )}
        header={<ExactCopies />}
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
