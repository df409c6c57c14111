import type { Routes } from '../../stacks/routeTypes'
import { SearchScreen } from './SearchScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Search: undefined
    }
  }
}

export const searchRoutes: Routes = {
  Search: { screen: SearchScreen, as: 'page' },
}
