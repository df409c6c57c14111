import { useIsFocused } from '@react-navigation/native'
import { createContext, useLayoutEffect, useRef } from 'react'
import type { Action } from '../../components/Button'
import { useProvided } from '../../hooks/useProvided'

export type TabBar = {
  add: Action
  /** While the tab shows a `FloatingBar` of its own, as for a selection. */
  hidden?: boolean
}

export const TabBarContext = createContext<((bar: TabBar) => void) | null>(null)

/** Sets the floating bar for as long as the calling tab is the open one. */
export function useTabBar({ add: { label, onPress }, hidden }: TabBar): void {
  const setBar = useProvided(TabBarContext)
  const focused = useIsFocused()
  const latest = useRef(onPress)
  useLayoutEffect(() => {
    latest.current = onPress
  })
  useLayoutEffect(() => {
    if (focused) setBar({ add: { label, onPress: () => latest.current() }, hidden })
  }, [focused, label, hidden, setBar])
}
