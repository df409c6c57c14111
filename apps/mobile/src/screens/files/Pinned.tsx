import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useContentStyle } from '../../styles/layout'
import { space } from '../../styles/tokens'

/** Stays in sight above a list or a preview, and scrolls by itself rather than crowd that out. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.strip}
      contentContainerStyle={[useContentStyle(), styles.content]}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  content: { gap: space.sm, paddingBottom: space.sm },
})
