import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { FullWindowOverlay } from 'react-native-screens'

type Props = {
  /** Keeps a screen reader inside the layer. */
  modal: boolean
  children: ReactNode
}

/** Draws over every screen. iOS presents modal screens above the root view, so there it takes the window's own top layer. */
export function TopLayer({ modal, children }: Props): ReactNode {
  if (Platform.OS !== 'ios') return <View style={styles.layer}>{children}</View>
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={modal}>
      <GestureHandlerRootView style={styles.layer}>{children}</GestureHandlerRootView>
    </FullWindowOverlay>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
})
