import { useMemo, type ReactNode } from 'react'
import { FlatList, StyleSheet, Text as Run, View } from 'react-native'
import { Text } from '../../components/Text'
import { clipped } from '../../lib/wording'
import { useContentStyle } from '../../styles/layout'
import { color, ink, radius, space } from '../../styles/tokens'

const LINE_AT_MOST = 600
/** Not a line of base64, which ends at its equals signs. */
const KEY = /^[\w.-]+(?==[^=])|^ {2}"[^"]*"(?=:)/

/** A file of any length, under a header that scrolls with it. */
export function ExportText({ text, header }: { text: string; header: ReactNode }): ReactNode {
  const lines = useMemo(() => text.split('\n').slice(0, -1), [text])
  return (
    <FlatList
      data={lines}
      renderItem={({ item: line, index }) => {
        const shown = clipped(line, LINE_AT_MOST)
        const key = KEY.exec(shown)?.[0] ?? ''
        return (
          <View
            style={[
              styles.line,
              key !== '' && styles.entry,
              index === 0 && styles.first,
              index === lines.length - 1 && styles.last,
            ]}
          >
            <Text variant="mono" style={styles.text}>
              <Run style={styles.key}>{key}</Run>
              {shown.slice(key.length) || ' '}
            </Text>
          </View>
        )
      }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      initialNumToRender={40}
      maxToRenderPerBatch={40}
      windowSize={7}
      contentContainerStyle={useContentStyle()}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginTop: space.sm, marginBottom: space.md },
  line: { paddingHorizontal: space.lg, backgroundColor: color.panel },
  entry: { paddingTop: 6 },
  first: {
    paddingTop: space.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  text: { fontSize: 13, lineHeight: 18, writingDirection: 'ltr' },
  key: { color: ink.accent },
})
