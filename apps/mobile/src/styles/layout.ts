import { useWindowDimensions, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, space } from './tokens'

/** Whether Projects is a column beside the open screen. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideFrom
}

/** From the bottom of the screen to the bottom of a floating bar. */
export function useBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.lg)
}

/** For the content of anything that scrolls: a readable column that ends clear of a floating bar. */
export function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: useBarOffset() + size.bar + space.xl,
  }
}
