import { CommonActions, useNavigation } from '@react-navigation/native'
import type { RouteName, RouteParams } from '../stacks/routeTypes'

/** Opens a page straight above Projects. On a wide screen it takes the place of whatever was beside the list. */
export function useOpenFromProjects(): <Name extends RouteName>(
  name: Name,
  params?: RouteParams[Name],
) => void {
  const navigation = useNavigation()
  return (name, params) =>
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({
        index: 1,
        routes: [
          { key: routes[0]!.key, name: 'Projects' },
          { name, params },
        ],
      }),
    )
}
