import { memo, type ReactElement, type ReactNode } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ProjectCover } from '../../components/ProjectCover'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import type { KeptScroll } from '../../hooks/useKeptScroll'
import { useOpenFromProjects } from '../../hooks/useOpenFromProjects'
import { nameOf } from '../../lib/titles'
import { useContentStyle, useIsWide, useSidebarWidth } from '../../styles/layout'
import { color, ink, radius, size, space } from '../../styles/tokens'
import { ProjectFacts } from './ProjectFacts'
import { isSameCard, type ProjectCard } from './useProjectCards'

type Props = {
  items: ProjectCard[]
  header: ReactNode
  footer: ReactNode
  empty: ReactElement
  scroll: KeptScroll
}

const GAP = space.md
/** A tile and its gap. Two fit the narrowest phone and the sidebar. */
const NARROWEST = 150

export function ProjectGrid({ items, header, footer, empty, scroll }: Props): ReactNode {
  const columns = useColumns()
  return (
    <FlatList
      key={columns}
      {...scroll}
      numColumns={columns}
      data={items}
      keyExtractor={({ project }) => project.id}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Tile {...item} />
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={empty}
      initialNumToRender={5}
      windowSize={7}
      contentContainerStyle={[useContentStyle(), styles.content]}
    />
  )
}

/** Larger text gets fewer, wider tiles. */
function useColumns(): number {
  const { width, fontScale } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  const sidebar = useSidebarWidth()
  const pane = useIsWide() ? sidebar : Math.min(width - left - right, size.readable)
  const room = pane - 2 * space.lg + GAP
  return Math.max(1, Math.floor(room / (NARROWEST * Math.max(1, fontScale))))
}

const Tile = memo(function Tile(card: ProjectCard): ReactNode {
  const open = useOpenFromProjects()
  const { project, current } = card
  return (
    <Touchable
      feedback="fade"
      onPress={() => open('Project', { projectId: project.id })}
      style={styles.tile}
    >
      <ProjectCover project={project} size={96} banner />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {nameOf(project)}
        </Text>
        <ProjectFacts {...card} />
      </View>
      {current && <View style={styles.ring} />}
    </Touchable>
  )
}, isSameCard)

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - GAP / 2 },
  header: { gap: space.md, margin: GAP / 2, marginTop: 0 },
  footer: { marginHorizontal: GAP / 2, marginTop: space.xl - GAP / 2 },
  cell: { padding: GAP / 2 },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: color.panel,
  },
  texts: { gap: 3, padding: space.md },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: ink.accent,
    pointerEvents: 'none',
  },
})
