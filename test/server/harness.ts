import { setTimeout as sleep } from 'node:timers/promises'
import { startServer, type RunningServer } from '@mortise/server/server'
import { readSettings } from '@mortise/server/settings'
import { setupToken } from './clients'
import { createScratchDatabase, type ScratchDatabase } from './scratchDatabase'

type Site = {
  database: ScratchDatabase
  /** An instance that is already running. */
  address: string
  logged: string[]
  /** Starts another instance on the same database. */
  start(settings?: Record<string, string>): Promise<RunningServer>
}

/** A group of tests with a server and a database of its own. It is skipped without DATABASE_URL. */
export function describeServer(name: string, tests: (site: Site) => void): void {
  const { DATABASE_URL } = process.env
  const group = DATABASE_URL ? describe : describe.skip

  group(name, () => {
    const running: RunningServer[] = []
    const site = { logged: [] as string[], start } as Site

    async function start(settings: Record<string, string> = {}): Promise<RunningServer> {
      const server = await startServer(
        readSettings({
          DATABASE_URL: site.database.url,
          SETUP_TOKEN: setupToken,
          PORT: '0',
          ATTEMPTS_PER_MINUTE: '1000',
          ...settings,
        }),
        (event, details) => site.logged.push(JSON.stringify({ event, ...details })),
      )
      running.push(server)
      return server
    }

    beforeAll(async () => {
      site.database = await createScratchDatabase(DATABASE_URL!)
      site.address = (await start()).address
    })
    afterAll(async () => {
      await Promise.all(running.map((server) => server.stop()))
      await site.database.drop()
    })
    tests(site)
  })
}

export async function until(holds: () => boolean | Promise<boolean>): Promise<void> {
  for (let tries = 0; !(await holds()); tries++) {
    if (tries === 1000) throw new Error(`Never came true: ${holds}`)
    await sleep(20)
  }
}

export function untilBlocked(database: ScratchDatabase, statements: number): Promise<void> {
  return until(async () => {
    const waiting = await database.query(
      "select 1 from performance_schema.data_locks where object_schema = database() and lock_status = 'WAITING'",
    )
    return waiting.length >= statements
  })
}
