import type { Routes } from '../../stacks/routeTypes'
import { SecretEditor } from './SecretEditor'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SecretEditor: { projectId: string; secretId?: string }
    }
  }
}

export const secretsRoutes: Routes = {
  SecretEditor: { screen: SecretEditor, as: 'modal' },
}
