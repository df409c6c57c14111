import type { Routes } from '../../stacks/routeTypes'
import { ExpiringScreen } from './ExpiringScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Expiring: undefined
    }
  }
}

export const expiringRoutes: Routes = {
  Expiring: { screen: ExpiringScreen, as: 'page' },
}
