import { createContext, useEffect, useRef, useState, type ReactNode } from 'react'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toasts from 'react-native-toast-notifications'
import { useBarOffset } from '../../styles/layout'
import { size, space } from '../../styles/tokens'
import { Banner, type Toast } from './Banner'
import { TopLayer } from './TopLayer'

/** A toast takes the place of the last one, and null takes that away. */
export type ShowToast = (toast: Toast | null) => void

export const ToastContext = createContext<ShowToast | null>(null)

const GLANCE_MS = 3000
const DECIDE_MS = 8000
/** The library's strip takes touches across its whole width, so it is no wider than it must be. */
const MAX_WIDTH = 480

/** Toasts are centred on what lies right of `left`, as the tab bar under them is. */
export function ToastHost({
  left = 0,
  children,
}: {
  left?: number
  children: ReactNode
}): ReactNode {
  const insets = useSafeAreaInsets()
  const spare = useWindowDimensions().width - left - insets.left - insets.right - MAX_WIDTH
  const margin = Math.max(0, spare / 2)
  const toasts = useRef<Toasts>(null)
  const [toast, show] = useState<Toast | null>(null)
  const aboveBar = useBarOffset() + size.bar
  // The library lifts its toasts over the keyboard on iOS only.
  const keyboard = useKeyboardState(({ isVisible, height }) =>
    isVisible && Platform.OS === 'android' ? height : 0,
  )

  useEffect(() => {
    const host = toasts.current
    if (!host || !toast) return
    const duration = toast.action || toast.tone === 'danger' ? DECIDE_MS : GLANCE_MS
    const id = host.show(toast.message, { data: toast, duration })
    return () => host.hide(id)
  }, [toast])

  return (
    <ToastContext value={show}>
      {children}
      <TopLayer modal={false}>
        <View
          style={[styles.area, { left: left + insets.left + margin, right: insets.right + margin }]}
        >
          <Toasts
            ref={toasts}
            offsetBottom={Math.max(aboveBar, keyboard) + space.md}
            animationDuration={useReducedMotion() ? 0 : 180}
            // On iOS the swipe takes over at the first point of movement, which would swallow taps on Undo.
            swipeEnabled={false}
            // `hide` misses a toast that was shown in the same frame.
            renderToast={({ data, open, onHide }) => (
              <>{toast && data === toast && <Banner {...toast} open={open} onHide={onHide} />}</>
            )}
          />
        </View>
      </TopLayer>
    </ToastContext>
  )
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    pointerEvents: 'box-none',
    // In a browser the toasts are `position: fixed`, which only a transformed parent contains.
    transform: [{ translateX: 0 }],
  },
})
