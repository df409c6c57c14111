import { createContext, useCallback, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toasts from 'react-native-toast-notifications'
import { useBarOffset } from '../../styles/layout'
import { size, space } from '../../styles/tokens'
import { Banner, type Toast } from './Banner'
import { TopLayer } from './TopLayer'

export type ShowToast = (toast: Toast) => void

export const ToastContext = createContext<ShowToast | null>(null)

const GLANCE_MS = 3000
const DECIDE_MS = 8000

/** Toasts are centred on what lies right of `left`, as the tab bar under them is. */
export function ToastHost({
  left = 0,
  children,
}: {
  left?: number
  children: ReactNode
}): ReactNode {
  const insets = useSafeAreaInsets()
  const toasts = useRef<Toasts>(null)
  const latest = useRef({ offer: '', news: '' })

  // A toast replaces only the last of its own kind, so that "Copied" doesn't take an Undo away.
  const show = useCallback<ShowToast>((toast) => {
    if (!toasts.current) return
    const kind = toast.action ? 'offer' : 'news'
    const duration = toast.action || toast.tone === 'danger' ? DECIDE_MS : GLANCE_MS
    toasts.current.hide(latest.current[kind])
    latest.current[kind] = toasts.current.show(toast.message, { data: toast, duration })
  }, [])

  return (
    <ToastContext value={show}>
      {children}
      <TopLayer modal={false}>
        <View style={[styles.area, { left: left + insets.left, right: insets.right }]}>
          <Toasts
            ref={toasts}
            offsetBottom={useBarOffset() + size.bar + space.md}
            animationDuration={useReducedMotion() ? 0 : 180}
            // On iOS the swipe takes over at the first point of movement, which would swallow taps on Undo.
            swipeEnabled={false}
            renderToast={({ data, open, onHide }) => (
              <Banner {...(data as Toast)} open={open} onHide={onHide} />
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
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
    // In a browser the toasts are `position: fixed`, which only a transformed parent contains.
    transform: [{ translateX: 0 }],
  },
})
