import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { getRequestListener } from '@hono/node-server'
import { watchChanges } from './changes'
import { openDatabase } from './db/open'
import { createApi } from './http/api'
import type { Log } from './log'
import type { Settings } from './settings'
import { startSweeper } from './sweeper'

const GRACE_MS = 10_000

const timeouts = {
  /** Time for the largest commit to arrive over a slow link. */
  requestTimeout: 40 * 60_000,
  /** Longer than a proxy keeps an idle connection, so that it never reuses one that is closing. */
  keepAliveTimeout: 130_000,
}

export type RunningServer = {
  address: string
  /** Takes no more requests, and lets those under way finish. */
  stop(): Promise<void>
}

export async function startServer(settings: Settings, log: Log): Promise<RunningServer> {
  const db = await openDatabase(settings.DATABASE_URL)
  const stopping = new AbortController()
  const changes = watchChanges(db, stopping.signal)
  const sweeper = startSweeper(db, log)
  const api = createApi({ db, settings, log, changes, sweeper, stopping: stopping.signal })
  const server = createServer(timeouts, getRequestListener(api.fetch))

  async function shutDown(): Promise<void> {
    stopping.abort()
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS)
    await new Promise((closed) => server.close(closed))
    clearTimeout(deadline)
    await sweeper.stop()
    await db.destroy()
  }

  try {
    await once(server.listen(settings.PORT, settings.HOST), 'listening')
  } catch (error) {
    await shutDown()
    throw error
  }
  const { address: host, family, port } = server.address() as AddressInfo
  let stopped: Promise<void> | undefined
  return {
    address: `http://${family === 'IPv6' ? `[${host}]` : host}:${port}`,
    stop: () => (stopped ??= shutDown()),
  }
}
