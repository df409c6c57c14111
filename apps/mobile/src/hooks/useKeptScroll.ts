import type { Cell } from '@mortise/core/lib/observable'
import { useCallback, useRef } from 'react'
import type { FlatList, ScrollViewProps } from 'react-native'

type List = Pick<FlatList, 'scrollToOffset'>

/** To spread on a `FlatList`. */
export type KeptScroll = Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> & {
  ref: (list: List | null) => void
}

/** Starts a list where the last one with the same `offset` was left. */
export function useKeptScroll(offset: Cell<number>): KeptScroll {
  const list = useRef<List>(null)
  const goal = useRef(0)
  const reached = useRef(0)
  return {
    ref: useCallback(
      (mounted) => {
        list.current = mounted
        goal.current = offset.get()
        reached.current = 0
      },
      [offset],
    ),
    // A virtualised list grows as it is scrolled, so getting far down takes several steps.
    onContentSizeChange() {
      if (goal.current > 0) list.current?.scrollToOffset({ offset: goal.current, animated: false })
    },
    onScroll({ nativeEvent }) {
      const { y } = nativeEvent.contentOffset
      // It has arrived, or the user has turned back.
      if (y > goal.current - 1 || y < reached.current) goal.current = 0
      reached.current = y
      if (goal.current === 0) offset.set(y)
    },
  }
}
