import type { ReactNode } from 'react'
import { FlatList, Platform, StyleSheet, View } from 'react-native'
import type { KeptScroll } from '../hooks/useKeptScroll'
import { useContentStyle } from '../styles/layout'
import { color, radius, space } from '../styles/tokens'
import { SectionTitle, Separator } from './Group'

type Props<Item> = {
  items: readonly Item[]
  keyOf: (item: Item) => string
  renderRow: (item: Item) => ReactNode
  /** Neighbours with the same title share a card under it. */
  sectionOf?: (item: Item) => string
  /** Tells apart neighbouring sections that have the same title. */
  groupOf?: (item: Item) => string
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactNode
  onEndReached?: () => void
  scroll?: KeptScroll
}

/** Inset cards of any length: only the rows near the screen are drawn. */
export function CardList<Item>(props: Props<Item>): ReactNode {
  const groupOf = props.groupOf ?? props.sectionOf
  const { items, keyOf, renderRow, sectionOf, header, footer, empty, onEndReached } = props

  function sectionAt(index: number): string | null {
    const item = items[index]
    return item === undefined ? null : (groupOf?.(item) ?? '')
  }

  return (
    <FlatList
      {...props.scroll}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const section = sectionAt(index)
        const first = section !== sectionAt(index - 1)
        const last = section !== sectionAt(index + 1)
        const title = first && sectionOf?.(item)
        return (
          <View style={first && (index > 0 ? styles.below : Boolean(title) && styles.top)}>
            {title ? <SectionTitle title={title} /> : null}
            <View style={[styles.cell, first && styles.first, last && styles.last]}>
              {!first && <Separator />}
              {renderRow(item)}
            </View>
          </View>
        )
      }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.below}>{footer}</View> : null}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      onEndReached={onEndReached}
      initialNumToRender={16}
      windowSize={9}
      automaticallyAdjustKeyboardInsets
      // Android has no such insets, so there the keyboard makes way for the last rows.
      keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'none'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.md },
  top: { marginTop: space.xs },
  below: { marginTop: space.xl },
  empty: { flexGrow: 1 },
  cell: { backgroundColor: color.panel, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
})
