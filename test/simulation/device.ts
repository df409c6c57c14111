import { scryptSync } from 'node:crypto'
import { readDeviceRow } from '@mortise/core/db/deviceDatabase'
import { hasCode } from '@mortise/core/lib/errors'
import type { Crypto } from '@mortise/core/ports/crypto'
import type { Database } from '@mortise/core/ports/database'
import { NO_VAULTS, type DeviceRecord } from '@mortise/core/setup/registry'
import { nodeCrypto } from '@mortise/node/crypto'
import { createMemoryDatabases } from '@mortise/node/databases'
import type { TestDevice } from '../support/device'
import { createRandom, type Random } from './random'
import type { Run } from './run'
import type { StoreConnection } from './stores/store'
import type { OpenScreen } from './turn'
import type { LineFaults } from './wire'

export type Device = TestDevice &
  Pick<StoreConnection, 'upset'> & {
    name: string
    line: LineFaults
    /** Editors and previews that its user has opened and not yet saved. */
    screens: OpenScreen[]
    record(): DeviceRecord
    /** The current vault's, to look into whether or not the app is running. */
    database(): Database
    images(): Uint8Array[]
    /** Frees its databases, which the garbage collector would be slow to do. */
    discard(): void
  }

function seededCrypto(random: Random): Crypto {
  return {
    ...nodeCrypto,
    randomBytes: (length) => new Uint8Array(random.bytes(length)),
    // At its real cost, one backup would take as long as ten runs.
    scrypt: async (password, salt, cost, length) =>
      scryptSync(password, salt, length, { ...cost, N: 2 }),
  }
}

export function createDevice(run: Run, name: string): Device {
  const databases = createMemoryDatabases()
  const { store, upset } = run.store.connect()
  const line = { cut: false, lostAcknowledgements: 0, forgottenPushes: 0 }
  const device = run.world.device(name, {
    databases,
    cloud: run.wire.connect(store, line),
    crypto: seededCrypto(createRandom(`${run.seed} ${name}`)),
    reportError(error) {
      if (!(hasCode(error, 'diskFull') && device.faults.disk.full)) run.unexplained.push(error)
    },
  })

  // One handle for each, so that statements are prepared once.
  const handles = new Map<string, Database>()
  function open(database: string): Database {
    if (!handles.has(database)) handles.set(database, { ...databases.open(database), close() {} })
    return handles.get(database)!
  }
  const record = (): DeviceRecord => readDeviceRow({ ...databases, open }) ?? NO_VAULTS

  return Object.assign(device, {
    name,
    line,
    upset,
    record,
    screens: [],
    database: () => open(record().current!.database),
    images: databases.images,
    discard() {
      const { current } = record()
      if (current) databases.remove(current.database)
    },
  })
}

export const isUnlocked = (device: Device): boolean =>
  !device.dead && device.state.phase === 'unlocked'

/** The stamps of the commits that it shows. This, and new ids, is all that the model is told. */
export function indexedBy(device: Device): string[] {
  return device
    .database()
    .all<{ stamp: string }>('SELECT DISTINCT stamp FROM versions')
    .map(({ stamp }) => stamp)
}

/** In the order they were created. */
export function itemIdsOn(device: Device): string[] {
  return device
    .database()
    .all<{ id: string }>('SELECT id FROM items ORDER BY place')
    .map(({ id }) => id)
}
