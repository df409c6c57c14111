import type { Routes } from '../../stacks/routeTypes'
import { EraseScreen } from './EraseScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Erase: undefined
    }
  }
}

export const eraseRoutes: Routes = {
  Erase: { screen: EraseScreen, as: 'page' },
}
