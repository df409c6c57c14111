import type { ServerAccess } from '@mortise/core/server/access'
import type { Routes } from '../../stacks/routeTypes'
import { ConnectScreen } from './ConnectScreen'
import { DevicesScreen } from './DevicesScreen'
import { PairScreen } from './PairScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `vaultId` is the vault that it was opened from, which joining another one replaces. */
      ConnectServer: { by: ServerAccess['by']; vaultId: string | null }
      Devices: undefined
      PairDevice: undefined
    }
  }
}

/** These need no vault. */
export const connectRoutes: Routes = {
  ConnectServer: { screen: ConnectScreen, as: 'modal' },
}

export const serverRoutes: Routes = {
  ...connectRoutes,
  Devices: { screen: DevicesScreen, as: 'page' },
  PairDevice: { screen: PairScreen, as: 'modal' },
}
