import { countOf } from '@mortise/core/lib/words'
import ListFilter from 'lucide-react-native/icons/list-filter'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { ChipStrip } from '../../components/ChipStrip'
import { Chip } from '../../components/Pill'
import { CheckRow } from '../../components/rows'
import { useQuery } from '../../hooks/useQuery'
import { useSheets } from '../../hooks/useSheets'
import { space } from '../../styles/tokens'
import { useTagFilter } from './useTagFilter'

/** With more tags than this, the strip is too long to take in. */
const AT_A_GLANCE = 4

/** The most used tags, a tap away, and a sheet of them all. */
export function TagFilter(): ReactNode {
  const sheets = useSheets()
  const { uses, chosen, toggle, clear } = useTagFilter()
  const common = useQuery((vault) => vault.projects.suggestTags('', []), [], {
    entities: ['project'],
  })
  if (uses.length === 0) return null
  return (
    <ChipStrip>
      {uses.length > AT_A_GLANCE && (
        <Chip
          icon={ListFilter}
          label={chosen.length > 0 ? countOf(chosen.length, 'tag') : 'Tags'}
          aria-label="Filter by tags"
          onPress={() => sheets.custom('Filter by tags', (close) => <AllTags onDone={close} />)}
        />
      )}
      <Chip label="All" aria-label="All projects" checked={chosen.length === 0} onPress={clear} />
      {[...chosen.filter((tag) => !common.includes(tag)), ...common].map((tag) => (
        <Chip
          key={tag}
          label={tag}
          aria-label={`Tagged ${tag}`}
          checked={chosen.includes(tag)}
          onPress={() => toggle(tag)}
        />
      ))}
    </ChipStrip>
  )
}

function AllTags({ onDone }: { onDone: () => void }): ReactNode {
  const { uses, chosen, toggle } = useTagFilter()
  const count = useQuery((vault) => vault.projects.list('updated', chosen).length, [chosen], {
    entities: ['project'],
  })
  return (
    <>
      {uses.map(({ tag, projects }) => (
        <CheckRow
          key={tag}
          label={tag}
          value={countOf(projects, 'project')}
          checked={chosen.includes(tag)}
          onChange={() => toggle(tag)}
        />
      ))}
      <View style={styles.done}>
        <Button label={`Show ${countOf(count, 'project')}`} onPress={onDone} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({ done: { padding: space.lg, paddingBottom: 0 } })
