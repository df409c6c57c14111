import { createEmitter, type Emitter } from '../lib/emitter'
import { onePer } from '../lib/onePer'
import type { Database } from '../ports/database'

/**
 * Tells the id of a file or image whose chunks have come, gone or been uploaded. By database and
 * not by unlock, so that screens hear of work that began before a lock.
 */
export const chunkNews = onePer<Database, Emitter<string>>(createEmitter)
