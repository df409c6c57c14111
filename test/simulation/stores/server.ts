import { createEmitter } from '@mortise/core/lib/emitter'
import type { SyncStore } from '@mortise/core/ports/syncStore'
import { createServerVault } from '@mortise/core/server/enrol'
import { createServerStore } from '@mortise/core/server/store'
import { startServer } from '@mortise/server/server'
import { readSettings } from '@mortise/server/settings'
import { ports, setupToken } from '../../server/clients'
import { createScratchDatabase } from '../../server/scratchDatabase'
import type { StoreKind } from './store'

/** A real server on a database of its own, beside the one that the address names. */
export async function startServerStores(databaseUrl: string): Promise<StoreKind> {
  const database = await createScratchDatabase(databaseUrl)
  const settings = readSettings({
    DATABASE_URL: database.url,
    SETUP_TOKEN: setupToken,
    PORT: '0',
    ATTEMPTS_PER_MINUTE: '1000000',
    REQUESTS_PER_MINUTE: '1000000',
  })
  const { address, stop } = await startServer(settings, () => {})
  const empty = await database.dump()

  return {
    async create() {
      await database.restore(empty)
      const link = await createServerVault(ports, { address, setupToken })
      const store = withInstantHints(createServerStore(ports, link))
      return {
        connect: () => ({ store }),
        async mark() {
          const dump = await database.dump()
          return async () => {
            await database.restore(dump)
            return 'store rolled back'
          }
        },
      }
    },
    async close() {
      await stop()
      await database.drop()
    },
  }
}

/** The server's own hints come in real time, which no seed could replay. */
function withInstantHints(store: SyncStore): SyncStore {
  const hints = createEmitter()
  return {
    ...store,
    watch: hints.subscribe,
    async push(commits, records) {
      await store.push(commits, records)
      hints.emit()
    },
  }
}
