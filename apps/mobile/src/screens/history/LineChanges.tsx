import type { FieldDiff } from '@mortise/core/history/diff'
import { countOf } from '@mortise/core/lib/words'
import { diffLines, type DiffLine, type DiffRow } from '@mortise/core/notes/diff'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Action } from '../../components/Button'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useQuery } from '../../hooks/useQuery'
import { clipped } from '../../lib/wording'
import { color, radius, space, wash } from '../../styles/tokens'

const AT_FIRST = 150

const KINDS = {
  same: { sign: ' ', spoken: 'Unchanged', tone: 'secondary' },
  added: { sign: '+', spoken: 'Added', tone: 'success' },
  removed: { sign: '−', spoken: 'Removed', tone: 'danger' },
} as const

export function LineChanges({ field }: { field: FieldDiff }): ReactNode {
  const diff = useQuery(
    (vault) => {
      const { before, after } = vault.history.texts(field)
      return after === null ? null : diffLines(before ?? '', after)
    },
    [field],
    { itemId: field.item.id },
  )
  const [unfolded, setUnfolded] = useState<readonly number[]>([])
  const [limit, setLimit] = useState(AT_FIRST)
  if (!diff) return <Text tone="danger">Unreadable</Text>

  const rows = diff.rows.flatMap((row): DiffRow | DiffRow[] =>
    row.kind === 'folded' && unfolded.includes(row.lines[0]!.line) ? row.lines : row,
  )
  return (
    <>
      <View style={styles.lines}>
        {rows
          .slice(0, limit)
          .map((row, index) =>
            row.kind === 'folded' ? (
              <More
                key={index}
                label={`Show ${countOf(row.lines.length, 'unchanged line')}`}
                onPress={() => setUnfolded([...unfolded, row.lines[0]!.line])}
              />
            ) : (
              <Line key={index} {...row} />
            ),
          )}
        {rows.length > limit && (
          <More
            label={`Show more (${countOf(rows.length - limit, 'line')} left)`}
            onPress={() => setLimit(limit * 2)}
          />
        )}
      </View>
      <Text variant="caption" tone="secondary">
        {`${countOf(diff.added, 'line')} added, ${countOf(diff.removed, 'line')} removed`}
      </Text>
    </>
  )
}

function Line({ kind, text, line }: DiffLine): ReactNode {
  const { sign, spoken, tone } = KINDS[kind]
  const changed = kind !== 'same'
  return (
    <View style={[styles.line, changed && { backgroundColor: wash(tone) }]}>
      <View accessible role="img" aria-label={`${spoken} line ${line}`} style={styles.gutter}>
        <Text aria-hidden variant="mono" tone={tone} style={styles.code}>
          {`${line} ${sign}`}
        </Text>
      </View>
      <Text variant="mono" tone={changed ? 'primary' : tone} style={[styles.code, styles.text]}>
        {clipped(text)}
      </Text>
    </View>
  )
}

function More({ label, onPress }: Action): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <Text variant="subtitle" tone="accent" centered>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  lines: { borderRadius: radius.card, backgroundColor: color.canvas, overflow: 'hidden' },
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm, paddingVertical: 2 },
  gutter: { minWidth: 36, alignItems: 'flex-end' },
  code: { fontSize: 13, lineHeight: 19 },
  text: { flex: 1 },
})
