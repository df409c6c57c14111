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
  return {
    ref: useCallback(
      (mounted) => {
        list.current = mounted
        goal.current = offset.get()
      },
      [offset],
    ),
    // A virtualised list grows as it is scrolled, so getting far down takes several steps.
    onContentSizeChange() {
      if (goal.current > 0) list.current?.scrollToOffset({ offset: goal.current, animated: false })
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const atEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1
      if (!atEnd) goal.current = 0
      offset.set(contentOffset.y)
    },
  }
}
