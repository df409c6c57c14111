import { readDeviceRow, writeDeviceRow } from '../db/deviceDatabase'
import type { Platform } from '../ports/platform'
import type { VaultHeader } from '../ports/syncStore'
import type { StoreLink } from '../sync/stores'
import type { EraseScope } from './types'

export type VaultRecord = {
  /** The name of its database. */
  database: string
  header: VaultHeader
  link: StoreLink | null
  /** Where it synced until sync was turned off, and where a copy may still be. */
  formerLink?: StoreLink
  /** It was made elsewhere, so its history has to be fetched. */
  joined: boolean
  damaged?: true
}

/** Which vaults are on this device, and what was under way when the app last stopped. */
export type DeviceRecord = {
  current: VaultRecord | null
  /** Earlier vaults whose contents are still to be added to the current one. */
  joining: VaultRecord[]
  /** Earlier vaults that hold something that wouldn't open. They stay until an erase. */
  setAside: VaultRecord[]
  erasing: { scope: EraseScope; storePending: boolean } | null
  /** The user erased this device, and hasn't asked to set it up again. */
  erased: boolean
}

export type Registry = {
  get(): DeviceRecord
  /** All or nothing, and on disk when it returns. */
  update(changes: Partial<DeviceRecord>): void
}

export const NO_VAULTS: DeviceRecord = {
  current: null,
  joining: [],
  setAside: [],
  erasing: null,
  erased: false,
}

export function createRegistry({ databases, reportError }: Platform): Registry {
  let record: DeviceRecord | undefined
  const get = (): DeviceRecord => (record ??= readDeviceRow<DeviceRecord>(databases) ?? NO_VAULTS)
  return {
    get,
    update(changes) {
      const next = { ...get(), ...changes }
      writeDeviceRow(databases, next, reportError)
      record = next
    },
  }
}

export function allVaults({ current, joining, setAside }: DeviceRecord): VaultRecord[] {
  return [...(current ? [current] : []), ...joining, ...setAside]
}
