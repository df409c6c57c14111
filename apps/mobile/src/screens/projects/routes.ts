import type { Routes } from '../../stacks/routeTypes'
import { ProjectsScreen } from './ProjectsScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Projects: undefined
    }
  }
}

export const projectsRoutes: Routes = {
  Projects: { screen: ProjectsScreen, as: 'page' },
}
