import type { Routes } from '../../stacks/routeTypes'
import { SettingsScreen } from './SettingsScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined
    }
  }
}

export const settingsRoutes: Routes = {
  Settings: { screen: SettingsScreen, as: 'page' },
}
