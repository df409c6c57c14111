import { readDeviceRow, writeDeviceRow } from '../db/deviceDatabase'
import { createEmitter } from '../lib/emitter'
import type { Platform } from '../ports/platform'
import type { VaultHeader } from '../ports/syncStore'
import { isSameStore, type ServerChoice, type StoreLink } from '../sync/places'
import { isSameVault } from '../sync/stores'
import type { EraseScope, Shortfall } from './types'

/** A store, and the vault that it holds a copy of. */
export type Holding = {
  link: StoreLink
  header: VaultHeader
  /** A sealed notice of a move, which has yet to reach this store. */
  farewell?: string
}

export type VaultRecord = {
  /** The name of its database. */
  database: string
  header: VaultHeader
  link: StoreLink | null
  /** Where it, or a vault that was added to it, synced before. Latest first. */
  left?: Holding[]
  /** It was made elsewhere, so its history has to be fetched. */
  joined: boolean
  damaged?: true
}

/** A vault to make the current one. Its key must be in the keychain by then. */
export type Adoption = Pick<VaultRecord, 'header' | 'link' | 'joined'>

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
  shortfall: Shortfall | null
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
  shortfall: null,
  restoring: null,
  namedAs: null,
}

export function createRegistry({ databases, reportError }: Platform): Registry {
  const updates = createEmitter()
  let record: DeviceRecord | undefined
  const get = (): DeviceRecord =>
    (record ??= { ...NO_VAULTS, ...readDeviceRow<DeviceRecord>(databases) })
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
export function holdingsOf(vault: VaultRecord | null): Holding[] {
  if (!vault) return []
  const { link, header, left = [] } = vault
  return link ? [{ link, header }, ...left] : left
}

/** Without those that hold a vault which was added to this one. */
export function ownLinks(vault: VaultRecord): StoreLink[] {
  return holdingsOf(vault)
    .filter(({ header }) => isSameVault(header, vault.header))
    .map(({ link }) => link)
}

/** The stores that stay behind when the vault goes on to `next`. The latest gets the `farewell`. */
export function leftFor(
  vault: VaultRecord | null,
  next: StoreLink | null,
  farewell?: string,
): Holding[] {
  const holdings = [...holdingsOf(vault)]
  if (farewell) holdings[0] = { ...holdings[0]!, farewell }
  return holdings.filter(({ link }) => !next || !isSameStore(link, next))
}

export function withStoresOf(added: VaultRecord, vault: VaultRecord): VaultRecord {
  const further = holdingsOf(added).filter(
    ({ link }) => !holdingsOf(vault).some((known) => isSameStore(known.link, link)),
  )
  return { ...vault, left: [...(vault.left ?? []), ...further] }
}

/** The servers whose tokens the vault has a use for. */
export function serversOf(vault: VaultRecord | null): ServerChoice[] {
  return holdingsOf(vault)
    .map(({ link }) => link.choice)
    .filter((choice) => choice.kind === 'server')
}
