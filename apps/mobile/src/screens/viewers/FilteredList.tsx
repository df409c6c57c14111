import { countOf } from '@mortise/core/lib/words'
import Search from 'lucide-react-native/icons/search'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CardList } from '../../components/CardList'
import { ListFilter } from '../../components/ListFilter'
import { EmptyState } from '../../components/states'
import { Text } from '../../components/Text'
import { space } from '../../styles/tokens'

type Props<Item> = {
  items: readonly Item[]
  textOf: (item: Item) => string
  renderRow: (item: Item) => ReactNode
  summary: string
  action?: ReactNode
  filterLabel: string
  noMatch: string
}

const FITS_A_SCREEN = 8

/** What a file lists: any number of things, which have no ids and may repeat. */
export function FilteredList<Item>({ items, textOf, renderRow, ...props }: Props<Item>): ReactNode {
  const [typed, setTyped] = useState('')
  const wanted = typed.trim().toLowerCase()
  const places = useMemo(() => {
    const all = Array.from(items.keys())
    return wanted ? all.filter((at) => textOf(items[at]!).toLowerCase().includes(wanted)) : all
  }, [items, textOf, wanted])

  return (
    <CardList
      items={places}
      keyOf={String}
      renderRow={(at) => renderRow(items[at]!)}
      header={
        <>
          {items.length > FITS_A_SCREEN && (
            <ListFilter label={props.filterLabel} initial={typed} onQuery={setTyped} />
          )}
          <View style={styles.line}>
            <Text variant="caption" tone="secondary" style={styles.summary}>
              {wanted ? countOf(places.length, 'match', 'matches') : props.summary}
            </Text>
            {props.action}
          </View>
        </>
      }
      empty={<EmptyState pose="missing" icon={Search} title="No match" message={props.noMatch} />}
    />
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.lg },
  summary: { flex: 1 },
})
