import { useWindowDimensions, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, space } from './tokens'

/** Whether Projects is a column beside the open screen. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideFrom
}

/** A phone on its side, where every line of height counts. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions()
  return width > height && height < size.tallFrom
}

/** As wide as a phone, once that leaves a full column beside it. */
export function useSidebarWidth(): number {
  const spare = useWindowDimensions().width - size.readable
  return Math.min(Math.max(spare, size.sidebar), size.roomySidebar)
}

/** Lines a header or a strip up with the content under it. */
export const column: ViewStyle = { width: '100%', maxWidth: size.readable, alignSelf: 'center' }

/** From the bottom of the screen to the bottom of a floating bar. */
export function useBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.lg)
}

/** For the content of anything that scrolls: a readable column that ends clear of a floating bar. */
export function useContentStyle(): ViewStyle {
  return {
    ...column,
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: useBarOffset() + size.bar + space.xl,
  }
}
