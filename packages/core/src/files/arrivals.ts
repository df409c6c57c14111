import { createEmitter, type Emitter } from '../lib/emitter'
import type { Database } from '../ports/database'

// By database and not by unlock, so that screens hear of work that began before a lock.
const emitters = new WeakMap<Database, Emitter<string>>()

/** Tells the id of a file or image whose chunks have come, gone or been uploaded. */
export function arrivals(db: Database): Emitter<string> {
  const emitter = emitters.get(db) ?? createEmitter<string>()
  emitters.set(db, emitter)
  return emitter
}
