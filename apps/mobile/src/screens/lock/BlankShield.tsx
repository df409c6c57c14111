import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Shield } from '../../components/Mark'
import { color } from '../../styles/tokens'

/** Launch, the cover and Lock all draw the shield in the same spot, so nothing jumps between them. */
export function BlankShield({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.blank}>
      <Shield />
    </View>
  )
}

const styles = StyleSheet.create({
  blank: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.canvas,
  },
})
