import type { Routes } from '../../stacks/routeTypes'
import { ExportScreen } from './ExportScreen'
import { ImportScreen } from './ImportScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EnvImport: { projectId: string }
      EnvExport: { projectId: string; secretIds?: string[] }
    }
  }
}

export const envRoutes: Routes = {
  EnvImport: { screen: ImportScreen, as: 'modal' },
  EnvExport: { screen: ExportScreen, as: 'modal' },
}
