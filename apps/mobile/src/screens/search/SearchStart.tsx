import Search from 'lucide-react-native/icons/search'
import Tag from 'lucide-react-native/icons/tag'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { ChipStrip } from '../../components/ChipStrip'
import { Chip } from '../../components/Pill'
import { EmptyState } from '../../components/states'
import { useQuery } from '../../hooks/useQuery'
import { useContentStyle } from '../../styles/layout'

export function SearchStart({ onPick }: { onPick: (query: string) => void }): ReactNode {
  const tags = useQuery((vault) => vault.projects.suggestTags('', []), [], {
    entities: ['project'],
  })
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useContentStyle()}>
      <ChipStrip>
        {tags.map((tag) => (
          <Chip
            key={tag}
            icon={Tag}
            label={tag}
            aria-label={`Search for ${tag}`}
            onPress={() => onPick(tag)}
          />
        ))}
      </ChipStrip>
      <EmptyState
        icon={Search}
        title="Find anything"
        message="Projects, tags, notes, links, and the names of secrets and files. Secret values are never searched."
      />
    </ScrollView>
  )
}
