import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { space } from '../../styles/tokens'

/** Gives a view the rest of the screen above the home bar, with any controls under the thumb. */
export function Stage({
  children,
  controls,
}: {
  children: ReactNode
  controls?: ReactNode
}): ReactNode {
  return (
    <View style={[styles.stage, { marginBottom: useSafeAreaInsets().bottom }]}>
      {children}
      {controls && <View style={styles.controls}>{controls}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
  },
})
