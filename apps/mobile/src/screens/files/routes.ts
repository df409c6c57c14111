import type { Routes } from '../../stacks/routeTypes'
import { FileViewer } from '../viewers/FileViewer'
import { IncomingScreen } from './IncomingScreen'
import { RenameFileScreen } from './RenameFileScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      FileViewer: { projectId: string; fileId: string }
      RenameFile: { projectId: string; fileId: string }
      IncomingFiles: undefined
    }
  }
}

export const filesRoutes: Routes = {
  FileViewer: { screen: FileViewer, as: 'page' },
  RenameFile: { screen: RenameFileScreen, as: 'smallModal' },
  IncomingFiles: { screen: IncomingScreen, as: 'modal' },
}
