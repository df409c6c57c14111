import type { Routes } from '../../stacks/routeTypes'
import { LinkEditor } from './LinkEditor'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LinkEditor: { projectId: string; linkId?: string }
    }
  }
}

export const linksRoutes: Routes = {
  LinkEditor: { screen: LinkEditor, as: 'modal' },
}
