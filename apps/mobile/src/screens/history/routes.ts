import type { Entity } from '@mortise/core/entities/entities'
import type { Routes } from '../../stacks/routeTypes'
import { AttentionScreen } from '../attention/AttentionScreen'
import { SettleScreen } from '../attention/SettleScreen'
import { DeletedFilesScreen } from '../trash/DeletedFilesScreen'
import { RecentlyDeletedScreen } from '../trash/RecentlyDeletedScreen'
import { ChangeScreen } from './ChangeScreen'
import { HistoryScreen } from './HistoryScreen'
import { RestoreProjectScreen } from './RestoreProjectScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      History: { projectId: string; itemId?: string }
      Change: { projectId: string; commitId: string; itemId?: string }
      RestoreProject: { projectId: string; commitId: string }
      Settle: { projectId: string; entity: Entity; id: string }
      Attention: undefined
      RecentlyDeleted: undefined
      DeletedFiles: { projectId: string }
    }
  }
}

export const historyRoutes: Routes = {
  History: { screen: HistoryScreen, as: 'page' },
  Change: { screen: ChangeScreen, as: 'page' },
  RestoreProject: { screen: RestoreProjectScreen, as: 'page' },
  Settle: { screen: SettleScreen, as: 'page' },
  Attention: { screen: AttentionScreen, as: 'page' },
  RecentlyDeleted: { screen: RecentlyDeletedScreen, as: 'page' },
  DeletedFiles: { screen: DeletedFilesScreen, as: 'page' },
}
