import { createContext, useCallback, useEffect, useRef, useState, type ReactNode } from 'react'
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

/** A centred editor says how far it is from the bottom of the window, so that toasts show inside it. */
export const ToastFloorContext = createContext<((floor: number | null) => void) | null>(null)

const GLANCE_MS = 3000
const DECIDE_MS = 8000
/** The library's strip takes touches across its whole width, so it is no wider than it must be. */
const MAX_WIDTH = 480

/** Toasts are centred on what lies right of the `sidebar`, as the tab bar under them is. */
export function ToastHost({
  sidebar = 0,
  children,
}: {
  sidebar?: number
  children: ReactNode
}): ReactNode {
  const insets = useSafeAreaInsets()
  const [floor, setFloor] = useState<number | null>(null)
  const left = floor === null ? sidebar : 0
  const spare = useWindowDimensions().width - left - insets.left - insets.right - MAX_WIDTH
  const margin = Math.max(0, spare / 2)
  const [{ toast, count }, setLatest] = useState({ toast: null as Toast | null, count: 0 })
  const show = useCallback<ShowToast>(
    (next) => setLatest((last) => ({ toast: next, count: last.count + 1 })),
    [],
  )

  return (
    <ToastContext value={show}>
      <ToastFloorContext value={setFloor}>{children}</ToastFloorContext>
      <TopLayer modal={false}>
        <View
          style={[styles.area, { left: left + insets.left + margin, right: insets.right + margin }]}
        >
          {toast && <OneToast key={count} toast={toast} floor={floor ?? 0} />}
        </View>
      </TopLayer>
    </ToastContext>
  )
}

/** Each has a container of its own, since the library loses one of two changes made in the same frame. */
function OneToast({ toast, floor }: { toast: Toast; floor: number }): ReactNode {
  const container = useRef<Toasts>(null)
  useEffect(() => {
    const duration = toast.action || toast.tone === 'danger' ? DECIDE_MS : GLANCE_MS
    container.current?.show(toast.message, { duration })
  }, [toast])

  return (
    <Toasts
      ref={container}
      offsetBottom={Math.max(floor + useBarOffset() + size.bar, useUnavoidedKeyboard()) + space.md}
      animationDuration={useReducedMotion() ? 0 : 180}
      // On iOS the swipe takes over at the first point of movement, which would swallow taps on Undo.
      swipeEnabled={false}
      renderToast={({ open, onHide }) => <Banner {...toast} open={open} onHide={onHide} />}
    />
  )
}

/** The library avoids a keyboard only on iOS, and only one that it has seen open. */
function useUnavoidedKeyboard(): number {
  const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0))
  const [avoided, setAvoided] = useState(false)
  if (Platform.OS === 'ios' && height === 0 && !avoided) setAvoided(true)
  return avoided ? 0 : height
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
