import { readDeviceRow, writeDeviceRow } from '../db/deviceDatabase'
import { createEmitter } from '../lib/emitter'
import type { Platform } from '../ports/platform'
import type { VaultHeader } from '../ports/syncStore'
import type { ServerChoice, StoreLink } from '../sync/places'
import type { EraseScope, EraseShortfall } from './types'

/** A sealed notice of a move, which has yet to reach the store that the vault left. */
export type Farewell = { link: StoreLink; header: VaultHeader; notice: string }

export type VaultRecord = {
  /** The name of its database. */
  database: string
  header: VaultHeader
  link: StoreLink | null
  /** Where it synced before, latest first, and where copies may still be. */
  formerLinks?: StoreLink[]
  farewells?: Farewell[]
  /** It was made elsewhere, so its history has to be fetched. */
  joined: boolean
  damaged?: true
}

/** A vault to make the current one. Its key must be in the keychain by then. */
export type Adoption = Omit<VaultRecord, 'database' | 'damaged'>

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
  eraseShortfall: EraseShortfall | null
  /** A checked backup is still to be added. `home` is the vault to open for it, failing any other. */
  restoring: { size: number; home: Adoption | null } | null
  /** The id under which this device last gave a server its name. */
  namedAs: string | null
}

export type Registry = {
  get(): DeviceRecord
  /** All or nothing, and on disk when it returns. */
  update(changes: Partial<DeviceRecord>): void
  subscribe(listener: () => void): () => void
}

export const NO_VAULTS: DeviceRecord = {
  current: null,
  joining: [],
  setAside: [],
  erasing: null,
  erased: false,
  eraseShortfall: null,
  restoring: null,
  namedAs: null,
}

export function createRegistry({ databases, reportError }: Platform): Registry {
  const updates = createEmitter()
  let record: DeviceRecord | undefined
  const get = (): DeviceRecord => (record ??= readDeviceRow<DeviceRecord>(databases) ?? NO_VAULTS)
  return {
    get,
    subscribe: updates.subscribe,
    update(changes) {
      const next = { ...get(), ...changes }
      writeDeviceRow(databases, next, reportError)
      record = next
      updates.emit()
    },
  }
}

export function allVaults({ current, joining, setAside }: DeviceRecord): VaultRecord[] {
  return [...(current ? [current] : []), ...joining, ...setAside]
}

/** Latest first. */
export function allLinks({ link, formerLinks = [] }: VaultRecord): StoreLink[] {
  return link ? [link, ...formerLinks] : formerLinks
}

/** The servers whose tokens the vault has a use for. */
export function serversOf(vault: VaultRecord | null): ServerChoice[] {
  if (!vault) return []
  const links = [...allLinks(vault), ...(vault.farewells ?? []).map(({ link }) => link)]
  return links.map(({ choice }) => choice).filter((choice) => choice.kind === 'server')
}
