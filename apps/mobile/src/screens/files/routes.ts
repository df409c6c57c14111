import type { Routes } from '../../stacks/routeTypes'
import { ViewerScreen } from '../viewers/ViewerScreen'
import { IncomingScreen } from './IncomingScreen'
import { RenameFileScreen } from './RenameFileScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ViewFile: { projectId: string; fileId: string }
      RenameFile: { projectId: string; fileId: string }
      IncomingFiles: undefined
    }
  }
}

export const filesRoutes: Routes = {
  ViewFile: { screen: ViewerScreen, as: 'page' },
  RenameFile: { screen: RenameFileScreen, as: 'smallModal' },
  IncomingFiles: { screen: IncomingScreen, as: 'modal' },
}
