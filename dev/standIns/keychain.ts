import { MortiseError } from '@mortise/core/lib/errors'
import type { KeyStore } from '@mortise/core/ports/keyStore'

/** The iCloud Keychain's items by key id, shared by every simulated device. */
export type SyncedKeys = Map<string, Uint8Array>

export type KeychainState = {
  deviceKeys: Map<string, Uint8Array>
  deviceItems: Map<string, string>
  /** The synced items that have reached this device. */
  arrived: Set<string>
  /** While set, no further synced item arrives. */
  delayed: boolean
  /** Every call throws, as while the device itself is locked. */
  failing: boolean
}

export function newKeychainState(): KeychainState {
  return {
    deviceKeys: new Map(),
    deviceItems: new Map(),
    arrived: new Set(),
    delayed: false,
    failing: false,
  }
}

export function createKeychain(
  synced: SyncedKeys = new Map(),
  state: KeychainState = newKeychainState(),
  onChange: () => void = () => {},
): KeyStore {
  async function read<Result>(work: () => Result): Promise<Result> {
    if (state.failing) {
      throw new MortiseError(
        'keychain',
        'The keychain can’t be read. Unlock this device and try again.',
      )
    }
    if (!state.delayed) for (const keyId of synced.keys()) state.arrived.add(keyId)
    return work()
  }

  const write = (work: () => void): Promise<void> => read(work).then(() => onChange())

  const find = (keyId: string): Uint8Array | undefined =>
    state.deviceKeys.get(keyId) ?? (state.arrived.has(keyId) ? synced.get(keyId) : undefined)

  return {
    async get(keyId) {
      const key = await read(() => find(keyId))
      if (key && !state.deviceKeys.has(keyId)) await write(() => state.deviceKeys.set(keyId, key))
      return key?.slice() ?? null
    },
    exists: (keyId) => read(() => find(keyId) !== undefined),
    create: (keyId, key) =>
      write(() => {
        if (!synced.has(keyId)) synced.set(keyId, new Uint8Array(key))
        if (!state.deviceKeys.has(keyId)) state.deviceKeys.set(keyId, new Uint8Array(key))
        state.arrived.add(keyId)
      }),
    forget: (keyId, scope) =>
      write(() => {
        state.deviceKeys.delete(keyId)
        if (scope === 'everywhere') synced.delete(keyId)
      }),
    getDeviceItem: (name) => read(() => state.deviceItems.get(name) ?? null),
    setDeviceItem: (name, value) =>
      write(() =>
        value === null ? state.deviceItems.delete(name) : state.deviceItems.set(name, value),
      ),
  }
}
