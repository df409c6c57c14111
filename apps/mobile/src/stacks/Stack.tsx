import {
  DarkTheme,
  NavigationContainer,
  type InitialState,
  type NavigationState,
  type Route,
} from '@react-navigation/native'
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack'
import type { ComponentType, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { SheetHost } from '../components/overlays/SheetHost'
import { ToastHost } from '../components/overlays/ToastHost'
import { useIsWide, useSidebarWidth } from '../styles/layout'
import { ModalPane, PagePane, SidePane } from './panes'
import type { Presentation, RouteName, Routes } from './routeTypes'

type Props = {
  routes: Routes
  first: RouteName
  initialState?: InitialState
  onStateChange?: (state: NavigationState | undefined) => void
  /** The column of a wide screen, given the route that was opened from it. */
  sidebar?: (opened: Route<string> | undefined) => ReactNode
  /** Mounted once beside the screens, with navigation and toasts at hand. */
  watcher?: ReactNode
}

const { Navigator, Screen } = createNativeStackNavigator()

/** Clear, since panes paint their own ground and the sidebar has to show through a modal's scrim. */
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: 'transparent' } }

/** One navigator fills the window at every size, so rotating remounts nothing. Pages leave room for the sidebar. */
export function Stack({ routes, first, sidebar, watcher, ...container }: Props): ReactNode {
  const wide = useIsWide()
  const sidebarWidth = useSidebarWidth()
  const still = useReducedMotion()
  const split = wide && sidebar !== undefined

  function optionsFor(as: Presentation): NativeStackNavigationOptions {
    const motion = as === 'page' ? 'default' : 'slide_from_bottom'
    return {
      headerShown: false,
      presentation: as === 'page' ? 'card' : 'transparentModal',
      animation: still ? 'none' : wide ? 'fade' : motion,
      animationDuration: 220,
    }
  }

  return (
    <NavigationContainer {...container} theme={THEME} documentTitle={{ enabled: false }}>
      <ToastHost sidebar={split ? sidebarWidth : 0}>
        <SheetHost>
          <Navigator
            initialRouteName={first}
            layout={({ state, descriptors, children }) => (
              <View style={styles.fill}>
                {split && (
                  <SidePane
                    covered={
                      descriptors[state.routes[state.index]!.key]!.options.presentation !== 'card'
                    }
                  >
                    {sidebar(state.routes[1])}
                  </SidePane>
                )}
                {children}
              </View>
            )}
          >
            {Object.entries(routes).map(([name, { screen, as }]) => (
              <Screen
                key={name}
                name={name}
                component={screen as ComponentType}
                options={optionsFor(as)}
                layout={({ children }) =>
                  as === 'page' ? (
                    <PagePane split={split}>{children}</PagePane>
                  ) : (
                    <ModalPane as={as}>{children}</ModalPane>
                  )
                }
              />
            ))}
          </Navigator>
          {watcher}
        </SheetHost>
      </ToastHost>
    </NavigationContainer>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
