import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { color, ink, radius, space } from '../styles/tokens'
import { Chip } from './Pill'
import { Text } from './Text'

type Props = {
  label: string
  detail?: string
  /** From 0 to 1. Without it the work has no known end. */
  fraction?: number
  onCancel?: () => void
}

export function Progress({ label, detail, fraction, onCancel }: Props): ReactNode {
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100)
  return (
    <View style={styles.card}>
      {percent === undefined && <ActivityIndicator aria-hidden color={ink.accent} />}
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.texts}
      >
        <Text numberOfLines={2}>{label}</Text>
        {percent !== undefined && (
          <View style={styles.track}>
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        )}
        {detail !== undefined && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {onCancel && <Chip label="Cancel" aria-label={`Cancel: ${label}`} onPress={onCancel} />}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: color.panel,
  },
  texts: { flex: 1, gap: space.xs },
  track: {
    height: 4,
    marginVertical: space.xs,
    borderRadius: 2,
    backgroundColor: color.hairline,
    overflow: 'hidden',
  },
  done: { height: '100%', backgroundColor: ink.accent },
})
