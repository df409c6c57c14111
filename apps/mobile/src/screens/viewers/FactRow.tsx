import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useCopy } from '../../hooks/useCopy'
import { clipped } from '../../lib/wording'
import { space } from '../../styles/tokens'

export type Fact = {
  label: string
  value: string
  mono?: boolean
  /** The label goes without saying, as in a list of like things. */
  bare?: boolean
}

/** A file can put any amount in a field. All of it is copied, but a native text view would stall. */
const SHOWN_AT_MOST = 4000

/** A decoded field. Tapping it copies the value. */
export function FactRow({ label, value, mono, bare }: Fact): ReactNode {
  const copy = useCopy()
  return (
    <Touchable accessibilityHint="Copies it" onPress={() => copy(label, value)} style={styles.row}>
      <View style={styles.texts}>
        {!bare && (
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
        )}
        <Text variant={mono ? 'mono' : 'label'} style={mono && styles.code}>
          {clipped(value, SHOWN_AT_MOST)}
        </Text>
      </View>
      <Icon icon={Copy} size={16} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  code: { fontSize: 14, lineHeight: 20, writingDirection: 'ltr' },
})
