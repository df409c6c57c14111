import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsShort, useIsWide } from '../styles/layout'
import { color, space } from '../styles/tokens'
import { Text } from './Text'

type Props = {
  picture: ReactNode
  title: string
  message: string
  /** Buttons, the main one first. */
  actions?: ReactNode
  /** A main button before those. Where the screen is short, it stays put while the rest scrolls. */
  pinned?: ReactNode
  children?: ReactNode
}

/** On a shorter phone the picture gives way, so that the main button is in sight. */
const ROOM_FOR_ALL = 700
const ROOM_FOR_MESSAGE = 360

/** A whole screen with one message and the ways on from it. On a phone on its side, those sit beside it. */
export function Interstitial({
  picture,
  title,
  message,
  actions,
  pinned,
  children,
}: Props): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets()
  const { height, fontScale } = useWindowDimensions()
  const wide = useIsWide()
  const sideways = useIsShort()
  const cramped = height / fontScale < (children && !sideways ? ROOM_FOR_ALL : ROOM_FOR_MESSAGE)
  const footer = height / fontScale < ROOM_FOR_ALL && pinned
  const [footerHeight, setFooterHeight] = useState(0)
  // As tall as the screen, so that the message stays in sight however long the other half is.
  const inSight = {
    alignSelf: 'flex-start',
    minHeight: height - top - (footer ? footerHeight : bottom) - space.xl - space.lg,
  } as const
  return (
    <View style={[styles.screen, { marginTop: top, marginLeft: left, marginRight: right }]}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          sideways && styles.sideways,
          { paddingBottom: (footer ? 0 : bottom) + space.lg },
        ]}
      >
        <View style={[styles.part, sideways ? [styles.half, inSight] : !wide && styles.grow]}>
          {!cramped && <View style={styles.picture}>{picture}</View>}
          <Text role="heading" variant="title" centered>
            {title}
          </Text>
          <Text variant="body" tone="secondary" centered>
            {message}
          </Text>
        </View>
        <View style={[styles.part, sideways && styles.half]}>
          {children && <View style={styles.children}>{children}</View>}
          {!footer && pinned}
          {!(footer && sideways) && actions}
        </View>
      </ScrollView>
      {footer && (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}
        >
          <View style={[styles.part, styles.half]}>{footer}</View>
          {sideways && actions}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.canvas },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.xl,
  },
  footer: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.xl,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: color.hairline,
  },
  sideways: { flexDirection: 'row' },
  part: { width: '100%', maxWidth: 420, justifyContent: 'center', gap: space.sm },
  half: { flex: 1 },
  grow: { flexGrow: 1 },
  picture: { alignItems: 'center', marginBottom: space.xl },
  children: { gap: space.md, marginBottom: space.md },
})
