import type { KeychainModule, KeychainScope } from '@mortise/mobile/modules/keychain'

export type KeychainStandIn = KeychainModule & { locked: boolean }

/** `synced` is shared by the devices of one account. Android has none. */
export function createKeychainModule(synced: Map<string, string> | null): KeychainStandIn {
  const scopes = { device: new Map<string, string>(), synced }
  function itemsOf(scope: KeychainScope): Map<string, string> {
    const items = scopes[scope]
    if (module.locked) throw new Error('The keychain answered -25308')
    if (!items) throw new Error('Android has no synced keychain')
    return items
  }
  const module: KeychainStandIn = {
    locked: false,
    read: async (scope, name) => itemsOf(scope).get(name) ?? null,
    async add(scope, name, value) {
      if (!itemsOf(scope).has(name)) itemsOf(scope).set(name, value)
    },
    replace: async (scope, name, value) => void itemsOf(scope).set(name, value),
    remove: async (scope, name) => void itemsOf(scope).delete(name),
  }
  return module
}
