import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Pill } from '../../components/Pill'
import { Text } from '../../components/Text'
import { color, radius, space } from '../../styles/tokens'

export type VersionHeading = {
  /** Tells a screen reader which of the cards its buttons belong to. */
  name: string
  title: string
  caption?: string
  /** Marks the version that the vault shows now. */
  current?: boolean
}

/** Lays `VersionCard`s side by side where they fit, and otherwise one under another. */
export function Versions({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.versions}>{children}</View>
}

export function VersionCard({
  name,
  title,
  caption,
  current,
  narrow,
  children,
}: VersionHeading & { narrow?: boolean; children: ReactNode }): ReactNode {
  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.card, narrow && styles.narrow, current && styles.current]}
    >
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          )}
        </View>
        {current && <Pill label="Current" tone="accent" />}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.panel,
  },
  narrow: { flexBasis: 150 },
  current: { borderColor: color.accentFill },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  titles: { flex: 1, minHeight: 20, justifyContent: 'center' },
})
