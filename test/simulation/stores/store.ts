import type { SyncStore } from '@mortise/core/ports/syncStore'
import type { Random } from '../random'

export type StoreConnection = {
  store: SyncStore
  /** Turns on faults that only this kind of store has, and names them. */
  upset?(random: Random): string
}

/** One run's store, empty at first. */
export type SimulatedStore = {
  connect(): StoreConnection
  /** Notes this moment. What it returns makes the store forget what it can since, and names that. */
  mark(): Promise<() => Promise<string>>
}

export type StoreKind = { create(): Promise<SimulatedStore>; close?(): Promise<void> }
