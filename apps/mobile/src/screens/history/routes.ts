import type { Entity } from '@mortise/core/entities/entities'
import type { Routes } from '../../stacks/routeTypes'
import { AttentionScreen } from '../attention/AttentionScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      History: { projectId: string; itemId?: string }
      Settle: { projectId: string; entity: Entity; id: string }
      Attention: undefined
      RecentlyDeleted: undefined
    }
  }
}

export const historyRoutes: Routes = {
  Attention: { screen: AttentionScreen, as: 'page' },
}
