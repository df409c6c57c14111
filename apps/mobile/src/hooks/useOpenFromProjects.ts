import { NavigationContainerRefContext } from '@react-navigation/native'
import { use } from 'react'
import type { RouteName, RouteParams } from '../stacks/routeTypes'

type Open = <Name extends RouteName>(name: Name, params?: RouteParams[Name]) => void

/** Opens a page straight above Projects. On a wide screen it takes the place of whatever was beside the list. */
export function useOpenFromProjects(): Open {
  // The root, since `useNavigation` may give a project's tabs.
  const root = use(NavigationContainerRefContext)
  return (name, params) => {
    const key = root?.getRootState()?.routes[0]?.key
    root?.resetRoot({
      index: 1,
      routes: [
        { key, name: 'Projects' },
        { name, params },
      ],
    })
  }
}
