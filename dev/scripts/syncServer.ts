import { startServer, type RunningServer } from '@mortise/server/server'
import { readSettings } from '@mortise/server/settings'
import { TEST_SETUP_TOKEN } from '../page/syncServer'

/** On loopback whatever the environment says, since its set-up token is public. */
export function startSyncServer(options: {
  databaseUrl: string
  port: string
  previewOrigin: string
}): Promise<RunningServer> {
  const settings = readSettings({
    DATABASE_URL: options.databaseUrl,
    PORT: options.port,
    ALLOWED_ORIGIN: options.previewOrigin,
    SETUP_TOKEN: TEST_SETUP_TOKEN,
  })
  return startServer(settings, (event, details) => {
    if (event !== 'request' || Number(details?.status) >= 500) console.error(event, details)
  })
}
