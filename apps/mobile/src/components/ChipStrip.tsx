import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { space } from '../styles/tokens'

/** One line of chips in a list's header, which scrolls out to the edges of the screen. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { gap: 6, paddingHorizontal: space.lg },
})
