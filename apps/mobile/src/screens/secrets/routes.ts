import type { Routes } from '../../stacks/routeTypes'
import { envRoutes } from '../env/routes'
import { environmentsRoutes } from '../environments/routes'
import { GeneratorScreen } from './GeneratorScreen'
import { RotateScreen } from './RotateScreen'
import { SecretEditor } from './SecretEditor'
import { TransferScreen } from './TransferScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SecretEditor: {
        projectId: string
        secretId?: string
        /** Starts a new secret named like another, in the environment at that position. */
        gap?: { likeId: string; position: number }
      }
      RotateSecret: { projectId: string; secretId: string }
      Generator: { editorKey: string }
      TransferSecrets: { projectId: string; secretIds: string[] }
    }
  }
}

export const secretsRoutes: Routes = {
  SecretEditor: { screen: SecretEditor, as: 'modal' },
  RotateSecret: { screen: RotateScreen, as: 'modal' },
  Generator: { screen: GeneratorScreen, as: 'modal' },
  TransferSecrets: { screen: TransferScreen, as: 'modal' },
  ...envRoutes,
  ...environmentsRoutes,
}
