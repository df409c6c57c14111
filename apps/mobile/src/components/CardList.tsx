import type { ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useContentStyle } from '../styles/layout'
import { color, radius, space } from '../styles/tokens'
import { SectionTitle, Separator } from './Group'

type Props<Item> = {
  items: readonly Item[]
  keyOf: (item: Item) => string
  renderRow: (item: Item) => ReactNode
  /** Neighbours with the same title share a card under it. */
  sectionOf?: (item: Item) => string
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactNode
  onEndReached?: () => void
}

/** Inset cards of any length: only the rows near the screen are drawn. */
export function CardList<Item>(props: Props<Item>): ReactNode {
  const { items, keyOf, renderRow, sectionOf, header, footer, empty, onEndReached } = props

  function sectionAt(index: number): string | null {
    const item = items[index]
    return item === undefined ? null : (sectionOf?.(item) ?? '')
  }

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const section = sectionAt(index)
        const first = section !== sectionAt(index - 1)
        const last = section !== sectionAt(index + 1)
        return (
          <View style={first && index > 0 && styles.below}>
            {first && section ? <SectionTitle title={section} /> : null}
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
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.md },
  below: { marginTop: space.xl },
  empty: { flexGrow: 1 },
  cell: { backgroundColor: color.panel, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
})
