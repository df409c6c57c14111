import { countOf } from '@mortise/core/lib/words'
import { useNavigation } from '@react-navigation/native'
import ListFilter from 'lucide-react-native/icons/list-filter'
import type { ReactNode } from 'react'
import { ChipStrip } from '../../components/ChipStrip'
import { Chip } from '../../components/Pill'
import { useQuery } from '../../hooks/useQuery'
import { useTagFilter } from './useTagFilter'

/** With more tags than this, the strip is too long to take in. */
const AT_A_GLANCE = 4

/** The most used tags, a tap away, and the way to them all. */
export function TagFilter(): ReactNode {
  const { navigate } = useNavigation()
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
          onPress={() => navigate('Tags')}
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
