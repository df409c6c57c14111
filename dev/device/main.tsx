import { createApp } from '@mortise/core/app/createApp'
import { Root } from '@mortise/mobile/src/Root'
import { registerRootComponent } from 'expo'
import initSqlJs from 'sql.js'
import { createBrowserDatabases } from '../browser/databases'
import { VENDOR_PATHS } from '../browser/vendor'
import { loadSample } from '../sample/load'
import { files, hardware, simulator } from './hardware'
import { createPreviewPlatform } from './platform'
import { SafeArea } from './SafeArea'
import { views } from './views/views'

async function launch(): Promise<void> {
  const sqlJs = await initSqlJs({ locateFile: (name) => `${VENDOR_PATHS['sql.js']}/${name}` })
  const databases = createBrowserDatabases(
    sqlJs,
    hardware.installation().databases,
    simulator.noteChange,
  )
  // A kill keeps every finished transaction, as a real disk would.
  window.addEventListener('pagehide', databases.flush)
  hardware.foreground()
  const app = createApp(createPreviewPlatform(databases))
  registerRootComponent(() => (
    <SafeArea id={hardware.id}>
      <Root app={app} views={views} />
    </SafeArea>
  ))
  hardware.process = {
    app,
    flushDatabases: databases.flush,
    loadSample: () => loadSample(app, simulator.clock, files),
  }
}

void launch()
