import { backupRoutes, restoreRoutes } from '../screens/backup/routes'
import { eraseRoutes } from '../screens/erase/routes'
import { expiringRoutes } from '../screens/expiring/routes'
import { filesRoutes } from '../screens/files/routes'
import { firstRunRoutes } from '../screens/firstRun/routes'
import { historyRoutes } from '../screens/history/routes'
import { linksRoutes } from '../screens/links/routes'
import { notesRoutes } from '../screens/notes/routes'
import { projectRoutes } from '../screens/project/routes'
import { projectsRoutes } from '../screens/projects/routes'
import { searchRoutes } from '../screens/search/routes'
import { secretsRoutes } from '../screens/secrets/routes'
import { connectRoutes, serverRoutes } from '../screens/server/routes'
import { settingsRoutes } from '../screens/settings/routes'
import { syncRoutes } from '../screens/sync/routes'
import type { Routes } from './routeTypes'

/** Before there is a vault to unlock. */
export const ROUTES_WITHOUT_VAULT: Routes = {
  ...connectRoutes,
  ...firstRunRoutes,
  ...restoreRoutes,
}

export const ROUTES_IN_VAULT: Routes = {
  ...expiringRoutes,
  ...searchRoutes,
  ...linksRoutes,
  ...backupRoutes,
  ...eraseRoutes,
  ...filesRoutes,
  ...historyRoutes,
  ...notesRoutes,
  ...projectRoutes,
  ...projectsRoutes,
  ...secretsRoutes,
  ...serverRoutes,
  ...settingsRoutes,
  ...syncRoutes,
}
