import type { Routes } from '../../stacks/routeTypes'
import { ProjectsScreen } from './ProjectsScreen'
import { TagsScreen } from './TagsScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Projects: undefined
      Tags: undefined
    }
  }
}

export const projectsRoutes: Routes = {
  Projects: { screen: ProjectsScreen, as: 'page' },
  Tags: { screen: TagsScreen, as: 'modal' },
}
