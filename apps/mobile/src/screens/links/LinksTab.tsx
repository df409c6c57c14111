import type { LinkRow } from '@mortise/core/links/links'
import { useNavigation } from '@react-navigation/native'
import Link from 'lucide-react-native/icons/link'
import { memo, type ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { ConcernPills } from '../../components/ConcernPills'
import { EmptyState } from '../../components/states'
import { Text } from '../../components/Text'
import { useQuery } from '../../hooks/useQuery'
import { useTabBar } from '../project/useTabBar'
import { LinkIcon } from './LinkIcon'
import { SavedLinkRow } from './SavedLinkRow'
import { destination, LINK_SECTIONS } from './wording'

export function LinksTab({ projectId }: { projectId: string }): ReactNode {
  const { navigate } = useNavigation()
  const links = useQuery((vault) => vault.links.list(projectId), [projectId], {
    projectId,
    entities: ['link'],
  })
  const add = (): void => navigate('LinkEditor', { projectId })
  useTabBar({ add: { label: 'Add link', onPress: add } })

  return (
    <CardList
      items={links}
      keyOf={(link) => link.id}
      sectionOf={(link) => LINK_SECTIONS[link.kind]}
      renderRow={(link) => <ListedLink link={link} />}
      empty={
        <EmptyState
          icon={Link}
          title="No links yet"
          message="Keep this project’s dashboards, repositories and App Store pages a tap away."
          action={{ label: 'New link', onPress: add }}
        />
      }
    />
  )
}

const ListedLink = memo(function ListedLink({ link }: { link: LinkRow }): ReactNode {
  return (
    <SavedLinkRow
      linkId={link.id}
      leading={<LinkIcon kind={link.kind} href={link.href} />}
      label={link.title}
      detail={
        <>
          {!link.unreadable && (
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {destination(link, link.title)}
            </Text>
          )}
          <ConcernPills item={link} />
        </>
      }
      accessibilityHint={link.href ? 'Opens outside Mortise' : undefined}
    />
  )
})
