import type { Routes } from '../../stacks/routeTypes'
import { SyncScreen } from './SyncScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sync: undefined
    }
  }
}

export const syncRoutes: Routes = {
  Sync: { screen: SyncScreen, as: 'page' },
}
