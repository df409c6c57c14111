import { countOf } from '@mortise/core/lib/words'
import Search from 'lucide-react-native/icons/search'
import { memo, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { CardList } from '../../components/CardList'
import { EmptyState, LoadingState } from '../../components/states'
import { Text } from '../../components/Text'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useQuery } from '../../hooks/useQuery'
import { useVault } from '../../hooks/useVault'
import { space } from '../../styles/tokens'
import { HitRow } from './HitRow'

const BEST = 50

export const Results = memo(function Results({ query }: { query: string }): ReactNode {
  const { revision } = useVault().search
  const [shownInFull, showInFull] = useState<string>()
  const limit = shownInFull === query ? Infinity : BEST
  const { groups, total, complete } = useQuery(
    (vault) => vault.search.find(query, limit),
    [query, limit],
    { revision },
  )
  const matches = countOf(total, 'match', 'matches')
  useAnnouncement(complete ? matches : undefined)

  return (
    <CardList
      // Other results start from the top.
      key={`${limit} ${query}`}
      items={groups.flatMap(({ projectName, hits }) => hits.map((hit) => ({ projectName, hit })))}
      keyOf={({ hit }) => hit.item.id}
      sectionOf={({ projectName }) => projectName}
      groupOf={({ hit }) => hit.item.projectId}
      renderRow={({ hit }) => <HitRow hit={hit} />}
      header={
        total > 0 && (
          <Text variant="subtitle" tone="secondary" style={styles.count}>
            {total > limit ? `The best ${limit} of ${matches}` : matches}
            {!complete && ' so far'}
          </Text>
        )
      }
      footer={
        total > limit && (
          <Button
            kind="secondary"
            label={`Show all ${matches}`}
            onPress={() => showInFull(query)}
          />
        )
      }
      empty={
        complete ? (
          <EmptyState
            pose="missing"
            icon={Search}
            title="No matches"
            message="Try fewer or other words. Secret values are never searched."
          />
        ) : (
          <LoadingState label="Searching" />
        )
      }
    />
  )
})

const styles = StyleSheet.create({ count: { paddingHorizontal: space.lg } })
