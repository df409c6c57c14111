import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useApp, useObserved } from '../../hooks/useApp'
import { SYNC_LOOKS } from './looks'

export function SyncLine({ onPress }: { onPress: () => void }): ReactNode {
  const { state, label } = useObserved(useApp().sync.status)
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      feedback="fade"
      onPress={onPress}
      style={styles.line}
    >
      <Icon {...SYNC_LOOKS[state]} size={16} />
      <Text variant="subtitle" tone="secondary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, flexGrow: 1, flexBasis: 160 },
  label: { flex: 1 },
})
