import { useFocusEffect } from '@react-navigation/native'
import { useCallback, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context'
import { ToastFloorContext } from '../components/overlays/ToastHost'
import { useProvided } from '../hooks/useProvided'
import { useIsShort, useIsWide, useSidebarWidth } from '../styles/layout'
import { color, floatingShadow, radius, space } from '../styles/tokens'
import { ScreenBoundary } from './boundaries'
import type { Presentation } from './routeTypes'

type Parent = { children: ReactNode }

const SHEET_HEIGHT = 720
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }

export function SidePane({ covered, children }: Parent & { covered: boolean }): ReactNode {
  const insets = useSafeAreaInsets()
  const width = useSidebarWidth() + insets.left
  return (
    <View
      role="navigation"
      aria-hidden={covered}
      style={[styles.side, { width, zIndex: covered ? 0 : 1 }]}
    >
      <Inside insets={{ ...insets, right: 0 }}>{children}</Inside>
    </View>
  )
}

export function PagePane({ split, children }: Parent & { split: boolean }): ReactNode {
  const insets = useSafeAreaInsets()
  const marginLeft = useSidebarWidth() + insets.left
  return (
    <View role="main" style={[styles.page, split && { marginLeft }]}>
      <Inside insets={split ? { ...insets, left: 0 } : insets}>{children}</Inside>
    </View>
  )
}

export function ModalPane({ as, children }: Parent & { as: Presentation }): ReactNode {
  const insets = useSafeAreaInsets()
  const wide = useIsWide()
  const short = useIsShort()
  const centred = as !== 'fullModal' && wide && !short
  const margin = insets.top + space.xl
  const floor = Math.max(margin, (useWindowDimensions().height - SHEET_HEIGHT) / 2)
  const setToastFloor = useProvided(ToastFloorContext)
  useFocusEffect(
    useCallback(() => {
      if (!centred || as === 'smallModal') return
      setToastFloor(floor)
      return () => setToastFloor(null)
    }, [as, centred, floor, setToastFloor]),
  )
  return (
    <View style={[styles.page, centred && [styles.scrim, { paddingVertical: margin }]]}>
      <View style={[styles.page, centred && [styles.sheet, as === 'smallModal' && styles.small]]}>
        <Inside insets={centred ? NO_INSETS : insets}>{children}</Inside>
      </View>
    </View>
  )
}

/** A screen sees only the insets of the edges that its pane touches. */
function Inside({ insets, children }: Parent & { insets: EdgeInsets }): ReactNode {
  return (
    <SafeAreaInsetsContext value={insets}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </SafeAreaInsetsContext>
  )
}

const styles = StyleSheet.create({
  side: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
    backgroundColor: color.canvas,
  },
  page: { flex: 1, backgroundColor: color.canvas },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: color.scrim },
  sheet: {
    width: 620,
    maxHeight: SHEET_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: color.hairline,
    boxShadow: floatingShadow,
  },
  // Above the middle, where a tablet's keyboard doesn't reach.
  small: { width: 520, maxHeight: 320, marginBottom: 220 },
})
