/** A keychain that can't be read throws `MortiseError` with `keychain`. Null only ever means absent. */
export interface KeyStore {
  /** Looks in the device-only copy, then in the synced item, and keeps a device-only copy of it. */
  get(keyId: string): Promise<Uint8Array | null>
  exists(keyId: string): Promise<boolean>
  /** Writes the synced item and the device-only copy, and overwrites neither. */
  create(keyId: string, key: Uint8Array): Promise<void>
  /** `everywhere` deletes the synced item too, which deletes it on every device. */
  forget(keyId: string, scope: 'device' | 'everywhere'): Promise<void>
  /** Items that never leave this device, such as its id and its server token. */
  getDeviceItem(name: string): Promise<string | null>
  setDeviceItem(name: string, value: string | null): Promise<void>
}
