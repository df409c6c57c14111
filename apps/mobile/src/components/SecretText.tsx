import { countOf } from '@mortise/core/lib/words'
import type { ReactNode } from 'react'
import { StyleSheet, Text as Run, View } from 'react-native'
import { ink, space } from '../styles/tokens'
import { Text } from './Text'

type Props = {
  /** Null draws the mask, so a value needn't be decrypted until it is asked for. */
  value: string | null
  numberOfLines?: number
  large?: boolean
}

const MASK = '•'.repeat(12)
/** Enough for a 4096-bit private key. */
const SHOWN_AT_MOST = 4000
/** Colour helps someone who types a value out, and costs a text node a run. */
const COLOURED_AT_MOST = 512

/** Not selectable, since the system's Copy would bypass the clipboard's timer. */
export function SecretText({ value, numberOfLines, large }: Props): ReactNode {
  if (value === null) {
    return (
      <View accessible role="img" aria-label="hidden">
        <Text aria-hidden variant="mono" tone="secondary" numberOfLines={1} ellipsizeMode="clip">
          {MASK}
        </Text>
      </View>
    )
  }
  if (value === '') {
    return (
      <Text variant="caption" tone="secondary">
        Empty value
      </Text>
    )
  }
  return (
    <View style={styles.lines}>
      <Text
        variant="mono"
        numberOfLines={numberOfLines}
        style={[styles.value, large && styles.large]}
      >
        {value.length > COLOURED_AT_MOST ? value.slice(0, SHOWN_AT_MOST) : coloured(value)}
      </Text>
      {value.length > SHOWN_AT_MOST && (
        <Text variant="caption" tone="secondary">
          {`The start of ${countOf(value.length, 'character')}`}
        </Text>
      )}
    </View>
  )
}

function coloured(value: string): ReactNode[] {
  return value.split(/(\d+|[!-/:-@[-`{-~]+)/).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Run key={index} style={/\d/.test(run) ? styles.digits : styles.symbols}>
        {run}
      </Run>
    ),
  )
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  value: { writingDirection: 'ltr' },
  large: { fontSize: 21, lineHeight: 29 },
  digits: { color: ink.accent },
  symbols: { color: ink.warning },
})
