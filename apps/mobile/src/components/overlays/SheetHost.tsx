import { createContext, useCallback, useRef, useState, type ReactNode } from 'react'
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useProvided } from '../../hooks/useProvided'
import { Sheet } from './Sheet'
import type { CloseSheet } from './sheetBodies'
import { ToastContext } from './ToastHost'

export type ShowSheet = (title: string, body: (close: CloseSheet) => ReactNode) => void

export const SheetContext = createContext<ShowSheet | null>(null)

type Shown = { id: number; title: string; body: ReactNode; close: CloseSheet; open: boolean }

/** Shows one sheet at a time: a new one takes the place of the last, and of any toast. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<Shown | null>(null)
  const { height } = useWindowDimensions()
  const count = useRef(0)
  const toast = useProvided(ToastContext)

  const show = useCallback<ShowSheet>(
    (title, body) => {
      const id = ++count.current
      let closed = false
      const close: CloseSheet = (next) => {
        if (closed) return
        closed = true
        setShown((now) => (now?.id === id ? { ...now, open: false } : now))
        next?.()
      }
      Keyboard.dismiss()
      toast(null)
      setShown({ id, title, body: body(close), close, open: true })
    },
    [toast],
  )

  return (
    <SheetContext value={show}>
      <View aria-hidden={shown?.open} collapsable={false} style={styles.behind}>
        {children}
      </View>
      {shown && (
        <Sheet
          // Rotated while it slides in, a sheet would stop where it was heading, with rows off the screen.
          key={`${shown.id} ${height}`}
          title={shown.title}
          open={shown.open}
          onClose={() => shown.close()}
          onGone={() => setShown((now) => (now?.id === shown.id ? null : now))}
        >
          {shown.body}
        </Sheet>
      )}
    </SheetContext>
  )
}

const styles = StyleSheet.create({ behind: { flex: 1 } })
