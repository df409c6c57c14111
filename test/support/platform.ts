import type { Clock } from '@mortise/core/ports/clock'
import type { Platform } from '@mortise/core/ports/platform'
import type { StandIns } from '@mortise/dev/standIns/device'
import { nodeCrypto } from '@mortise/node/crypto'
import { createMemoryDatabases } from '@mortise/node/databases'

/** Real ciphers and real SQLite, with a user who dismisses every picker. */
export function createTestPlatform(name: string, standIns: StandIns, clock: Clock): Platform {
  return {
    ...standIns,
    clock,
    device: { name, system: 'ios' },
    crypto: nodeCrypto,
    databases: createMemoryDatabases(),
    fetch: () => Promise.reject(new TypeError('This device was given no server')),
    pickers: { documents: async () => [], photos: async () => [] },
    sharing: { shareFile: async () => true, openUrl: async () => {}, takeIncoming: async () => [] },
    images: { toJpeg: async (file) => file },
    camera: { request: async () => false, scanPages: null },
    reminders: {
      request: async () => true,
      openSettings: async () => {},
      replaceAll: async () => {},
    },
    reportError(error) {
      throw error
    },
  }
}
