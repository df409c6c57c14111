import { countOf } from '@mortise/core/lib/words'
import { matcherFor } from '@mortise/core/secrets/rows'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { CardList } from '../../components/CardList'
import { EditorFrame } from '../../components/EditorFrame'
import { FilterField } from '../../components/FilterField'
import { FloatingBar } from '../../components/FloatingBar'
import { CheckRow } from '../../components/rows'
import { EmptyState } from '../../components/states'
import { useQuery } from '../../hooks/useQuery'
import type { ScreenProps } from '../../stacks/routeTypes'
import { useTagFilter } from './useTagFilter'

export function TagsScreen({ navigation }: ScreenProps<'Tags'>): ReactNode {
  const { uses, chosen, toggle } = useTagFilter()
  const [query, setQuery] = useState('')
  const count = useQuery((vault) => vault.projects.list('updated', chosen).length, [chosen], {
    entities: ['project'],
  })
  const matches = matcherFor(query)
  return (
    <EditorFrame
      fill
      title="Filter by tags"
      cancelLabel="Close"
      bar={
        <FloatingBar>
          <Button
            label={`Show ${countOf(count, 'project')}`}
            onPress={navigation.goBack}
            style={styles.show}
          />
        </FloatingBar>
      }
    >
      <CardList
        items={uses.filter(({ tag }) => matches(tag))}
        keyOf={({ tag }) => tag}
        renderRow={({ tag, projects }) => (
          <CheckRow
            label={tag}
            value={countOf(projects, 'project')}
            checked={chosen.includes(tag)}
            onChange={() => toggle(tag)}
          />
        )}
        header={<FilterField label="Find a tag" value={query} onChangeText={setQuery} />}
        empty={<EmptyState pose="missing" title="No tags match" message="Try part of its name." />}
      />
    </EditorFrame>
  )
}

const styles = StyleSheet.create({ show: { flex: 1 } })
