import { MortiseError } from '@mortise/core/lib/errors'
import type { Crypto } from '@mortise/core/ports/crypto'
import type { DeviceInfo } from '@mortise/core/ports/device'
import type { KeyStore } from '@mortise/core/ports/keyStore'
import type { KeychainModule } from '../../modules/keychain'

const keyName = (keyId: string): string => `key.${keyId}`
const itemName = (name: string): string => `item.${name}`

export function createKeyStore(
  keychain: KeychainModule,
  system: DeviceInfo['system'],
  crypto: Crypto,
): KeyStore {
  const syncs = system === 'ios'

  function explain(): never {
    const place = syncs ? 'The keychain' : 'This device’s key storage'
    throw new MortiseError(
      'keychain',
      `${place} can’t be reached. Unlock this device and try again.`,
    )
  }

  async function find(keyId: string): Promise<string | null> {
    const name = keyName(keyId)
    return (await keychain.read('device', name)) ?? (syncs ? keychain.read('synced', name) : null)
  }

  async function get(keyId: string): Promise<Uint8Array | null> {
    const key = await find(keyId)
    if (key === null) return null
    await keychain.add('device', keyName(keyId), key)
    return crypto.fromBase64(key)
  }

  async function create(keyId: string, key: Uint8Array): Promise<void> {
    // Whichever copy exists decides, so that the two can never differ.
    const value = (await find(keyId)) ?? crypto.toBase64(key)
    if (syncs) await keychain.add('synced', keyName(keyId), value)
    await keychain.add('device', keyName(keyId), value)
  }

  async function forget(keyId: string, scope: 'device' | 'everywhere'): Promise<void> {
    if (syncs && scope === 'everywhere') await keychain.remove('synced', keyName(keyId))
    await keychain.remove('device', keyName(keyId))
  }

  return {
    get: (keyId) => get(keyId).catch(explain),
    exists: (keyId) => find(keyId).then((key) => key !== null, explain),
    create: (keyId, key) => create(keyId, key).catch(explain),
    forget: (keyId, scope) => forget(keyId, scope).catch(explain),
    getDeviceItem: (name) => keychain.read('device', itemName(name)).catch(explain),
    setDeviceItem: (name, value) =>
      value === null
        ? keychain.remove('device', itemName(name)).catch(explain)
        : keychain.replace('device', itemName(name), value).catch(explain),
  }
}
