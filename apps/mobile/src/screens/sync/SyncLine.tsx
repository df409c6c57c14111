import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useApp, useObserved } from '../../hooks/useApp'
import { syncLook } from './looks'

export function SyncLine({ onPress }: { onPress: () => void }): ReactNode {
  const status = useObserved(useApp().sync.status)
  return (
    <Touchable
      aria-label={`Sync status: ${status.label}`}
      feedback="fade"
      onPress={onPress}
      style={styles.line}
    >
      <Icon {...syncLook(status)} size={16} />
      <Text variant="subtitle" tone="secondary" style={styles.label}>
        {status.label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, flexGrow: 1, flexBasis: 160 },
  label: { flex: 1 },
})
