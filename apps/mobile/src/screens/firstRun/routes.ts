import type { Routes } from '../../stacks/routeTypes'
import { FirstRunScreen } from './FirstRunScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      FirstRun: undefined
    }
  }
}

export const firstRunRoutes: Routes = {
  FirstRun: { screen: FirstRunScreen, as: 'page' },
}
