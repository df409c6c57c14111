import type { Routes } from '../../stacks/routeTypes'
import { CompareScreen } from './CompareScreen'
import { EnvironmentEditor } from './EnvironmentEditor'
import { EnvironmentsScreen } from './EnvironmentsScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Environments: { projectId: string }
      EnvironmentEditor: { projectId: string; position?: number }
      CompareEnvironments: { projectId: string }
    }
  }
}

export const environmentsRoutes: Routes = {
  Environments: { screen: EnvironmentsScreen, as: 'page' },
  EnvironmentEditor: { screen: EnvironmentEditor, as: 'smallModal' },
  CompareEnvironments: { screen: CompareScreen, as: 'page' },
}
