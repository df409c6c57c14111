import type { Routes } from '../../stacks/routeTypes'
import { ExportScreen } from './ExportScreen'
import { RestoreScreen } from './RestoreScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ExportBackup: undefined
      RestoreBackup: undefined
    }
  }
}

/** These need no vault. */
export const restoreRoutes: Routes = {
  RestoreBackup: { screen: RestoreScreen, as: 'modal' },
}

export const backupRoutes: Routes = {
  ...restoreRoutes,
  ExportBackup: { screen: ExportScreen, as: 'modal' },
}
