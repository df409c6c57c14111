import type { VaultKey } from '../crypto/vaultKey'
import { createEmitter } from '../lib/emitter'
import type { Clock } from '../ports/clock'
import type { Crypto } from '../ports/crypto'
import type { Database } from '../ports/database'
import { createIndexer, type Indexer } from './indexer'
import { createItems, type Items } from './items'
import { createValues, type Target, type Values } from './values'
import { createWriter, type Writer } from './writer'

/** `items` includes each touched item's project. `local` is a commit written here. */
export type LogChange = { items: readonly Target[]; local: boolean }

export type Log = {
  commit: Writer
  items: Items
  values: Values
  index: Indexer
  subscribe(listener: (change: LogChange) => void): () => void
}

export type LogParts = {
  db: Database
  key: VaultKey
  crypto: Crypto
  clock: Clock
  device: { id: string; name: string }
}

export function openLog(parts: LogParts): Log {
  const changes = createEmitter<LogChange>()
  const values = createValues(parts.db, parts.key)
  return {
    values,
    items: createItems(parts.db, parts.key, values, parts.clock),
    commit: createWriter({
      ...parts,
      values,
      announce: (items) => changes.emit({ items, local: true }),
    }),
    index: createIndexer({
      ...parts,
      values,
      announce: (items) => changes.emit({ items, local: false }),
    }),
    subscribe: changes.subscribe,
  }
}
