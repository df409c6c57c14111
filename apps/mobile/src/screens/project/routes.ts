import type { Routes } from '../../stacks/routeTypes'
import { EditProjectScreen } from './EditProjectScreen'
import { NewProjectScreen, RenameProjectScreen } from './ProjectEditors'
import { ProjectScreen } from './ProjectScreen'
import type { TabName } from './tabs'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Project: { projectId: string; screen?: TabName }
      NewProject: undefined
      RenameProject: { projectId: string }
      EditProject: { projectId: string }
    }
  }
}

export const projectRoutes: Routes = {
  Project: { screen: ProjectScreen, as: 'page' },
  NewProject: { screen: NewProjectScreen, as: 'smallModal' },
  RenameProject: { screen: RenameProjectScreen, as: 'smallModal' },
  EditProject: { screen: EditProjectScreen, as: 'modal' },
}
