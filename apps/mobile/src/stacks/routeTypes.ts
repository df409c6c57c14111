import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'

/** Each feature's `routes.ts` adds its own. They outlive a lock, so they hold ids and never content. */
export type RouteParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name]
}

export type RouteName = keyof RouteParams

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>

/**
 * A `page` is pushed, and holds a `Screen`. The others hold an `EditorFrame`: on a wide screen a
 * `modal` is a centred sheet, a `smallModal` is one for a field or two, and a `fullModal` takes the
 * window. A modal opens only other modals, since iOS would push a page behind it.
 */
export type Presentation = 'page' | 'smallModal' | 'modal' | 'fullModal'

export type Routes = {
  [Name in RouteName]?: { screen: ComponentType<ScreenProps<Name>>; as: Presentation }
}
