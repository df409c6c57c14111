import type { ComparedCell, ComparedRow } from '@mortise/core/environments/compare'
import Equal from 'lucide-react-native/icons/equal'
import EqualNot from 'lucide-react-native/icons/equal-not'
import Plus from 'lucide-react-native/icons/plus'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { Chip, Pills } from '../../components/Pill'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { ink, radius, space, wash } from '../../styles/tokens'
import type { Gaps } from './useGaps'

const CELL_WIDTH = 78

const LOOKS = {
  missing: { word: 'Missing', tone: 'danger', icon: Plus },
  unsettled: { word: 'To settle', tone: 'warning', icon: TriangleAlert },
  different: { word: 'Different', tone: 'accent', icon: EqualNot },
  same: { word: 'Same', tone: 'secondary', icon: Equal },
} as const

/** Each cell names its environment, so any number of them can wrap at any width or text size. */
export function CompareRow({ row, gaps }: { row: ComparedRow; gaps: Gaps }): ReactNode {
  const missing = row.cells.filter(({ state }) => state === 'missing')
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant="mono" numberOfLines={3} style={styles.name}>
          {row.name}
        </Text>
        <View style={styles.cells}>
          {row.cells.map((cell) => (
            <Cell
              key={cell.environment}
              name={row.name}
              cell={cell}
              onPress={() => gaps.open(row, cell)}
            />
          ))}
        </View>
      </View>
      {missing.map((gap) => (
        <Pills key={gap.environment}>
          {missing.length > 1 && row.sources.length > 0 && (
            <Text variant="caption" tone="secondary">{`${gap.environment}:`}</Text>
          )}
          {gaps.fills(row, gap).map(({ label, onPress }) => (
            <Chip
              key={label}
              label={label}
              aria-label={`${label}: ${row.name} in ${gap.environment}`}
              onPress={onPress}
            />
          ))}
        </Pills>
      ))}
    </View>
  )
}

type CellProps = { name: string; cell: ComparedCell; onPress: () => void }

function Cell({
  name,
  cell: { environment, state, shared, variant },
  onPress,
}: CellProps): ReactNode {
  const { fontScale } = useWindowDimensions()
  const { tone, icon, word } = LOOKS[state]
  const which =
    state === 'different'
      ? `${shared ? 'Shared' : 'Value'} ${variant}`
      : state === 'same' && shared
        ? 'Shared'
        : null
  return (
    <Touchable
      aria-label={`${name} in ${environment}: ${word}${which ? `, ${which}` : ''}`}
      feedback="fade"
      onPress={onPress}
      style={[
        styles.cell,
        { flexBasis: CELL_WIDTH * fontScale, backgroundColor: wash(tone) },
        state === 'missing' && styles.gap,
      ]}
    >
      <Text variant="small" tone="secondary" numberOfLines={1} centered>
        {environment}
      </Text>
      <View style={styles.state}>
        <Icon icon={icon} tone={tone} size={14} />
        <Text variant="subtitle" tone={tone}>
          {which ?? word}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  cells: {
    flexGrow: 2,
    flexShrink: 1,
    flexBasis: 320,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
  },
  cell: { flexGrow: 1, gap: 2, padding: space.xs, borderRadius: radius.card - 2 },
  gap: { borderWidth: 1, borderStyle: 'dashed', borderColor: ink.danger },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
  },
})
