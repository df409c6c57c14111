import type { Cell } from '@mortise/core/lib/observable'
import { countOf } from '@mortise/core/lib/words'
import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import Settings from 'lucide-react-native/icons/settings'
import Trash from 'lucide-react-native/icons/trash'
import { createContext, type ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { AddButton, FloatingBar } from '../../components/FloatingBar'
import { Group } from '../../components/Group'
import { IconButton } from '../../components/IconButton'
import { LinkRow } from '../../components/rows'
import { Screen } from '../../components/Screen'
import { useKeptScroll } from '../../hooks/useKeptScroll'
import { useOpenFromProjects } from '../../hooks/useOpenFromProjects'
import { useProvided } from '../../hooks/useProvided'
import { useQuery } from '../../hooks/useQuery'
import { useSettings } from '../../hooks/useSettings'
import { useIsShort } from '../../styles/layout'
import { ExpiringButton } from '../expiring/ExpiringButton'
import { SearchPill } from '../search/SearchPill'
import { ListTools } from './ListTools'
import { NoProjects } from './NoProjects'
import { ProjectGrid } from './ProjectGrid'
import { ProjectRow } from './ProjectRow'
import { useProjectCards } from './useProjectCards'
import { useTagFilter } from './useTagFilter'

/** How far the list is scrolled. It is held above the list, which moves between page and sidebar. */
export const ListOffsetContext = createContext<Cell<number> | null>(null)

type Props = {
  /** The project beside the list. */
  openId?: string
  /** Settings leads to Recently Deleted too. */
  besideSettings?: boolean
}

/** The first screen on a phone, and the sidebar on a wide screen. */
export function ProjectList({ openId, besideSettings }: Props): ReactNode {
  const navigation = useNavigation()
  const open = useOpenFromProjects()
  const [{ projectSort, projectLayout }] = useSettings()
  const { chosen } = useTagFilter()
  const items = useProjectCards(projectSort, chosen, openId)
  const { total, unused } = useQuery((vault) => {
    const count = vault.projects.count()
    return { total: count, unused: count === 0 && vault.trash.list().items.length === 0 }
  }, [])
  const short = useIsShort()
  const scroll = useKeptScroll(useProvided(ListOffsetContext))
  const search = (): void => open('Search')
  const create = (): void => navigation.navigate('NewProject')
  const shown = chosen.length > 0 ? `${items.length} of ` : ''

  const list = {
    items,
    scroll,
    header: <ListTools total={total} />,
    empty: <NoProjects onCreate={create} />,
    footer: !unused && !besideSettings && (
      <Group>
        <LinkRow icon={Trash} label="Recently Deleted" onPress={() => open('RecentlyDeleted')} />
      </Group>
    ),
  }

  return (
    <Screen
      title="Projects"
      subtitle={total > 0 ? shown + countOf(total, 'project') : undefined}
      back={false}
      actions={
        <>
          {total > 0 && short && (
            <>
              <IconButton icon={Plus} tone="accent" label="New project" onPress={create} />
              <IconButton icon={Search} label="Search" onPress={search} />
            </>
          )}
          {total > 0 && <ExpiringButton onPress={() => open('Expiring')} />}
          <IconButton icon={Settings} label="Settings" onPress={() => open('Settings')} />
        </>
      }
    >
      {projectLayout === 'grid' ? (
        <ProjectGrid {...list} />
      ) : (
        <CardList
          {...list}
          keyOf={({ project }) => project.id}
          renderRow={(card) => <ProjectRow {...card} />}
        />
      )}
      {total > 0 && !short && (
        <FloatingBar>
          <SearchPill onPress={search} />
          <AddButton label="New project" onPress={create} />
        </FloatingBar>
      )}
    </Screen>
  )
}
