import { readMeta, writeMeta } from '../db/meta'
import type { Database } from '../ports/database'
import { FIRST_CLOCK } from './stamp'

/** Where the indexed log ends. Always read from the database, so a failed write leaves nothing behind. */
export type Frontier = {
  /** The latest clock seen. */
  clock: string
  /** Commits with no child: the next commit's parents. */
  tips: string[]
  /** Parents that a finished pull didn't bring. */
  gaps: string[]
}

export function readFrontier(db: Database): Frontier {
  return readMeta<Frontier>(db, 'frontier') ?? { clock: FIRST_CLOCK, tips: [], gaps: [] }
}

export function writeFrontier(db: Database, frontier: Frontier): void {
  writeMeta(db, 'frontier', frontier)
}
