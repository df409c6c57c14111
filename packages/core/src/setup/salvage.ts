import type { AbsorbSource } from '../absorb/source'
import { chunksIn } from '../db/chunks'
import { commitsAfter, type StoredCommit } from '../db/commits'
import { readSealedChunk, type ChunkHome } from '../files/chunks'
import type { RetainedVault } from '../files/retained'
import { reviewContents } from '../files/review'
import { hasCode } from '../lib/errors'
import type { Database } from '../ports/database'

const PAGE = 200
const ALL = -1
/** This many unreadable rows in a row are taken for the end of the table. */
const LONGEST_DAMAGE = 5000

/** Reads round the damaged pages, since the newest commits are the ones that may exist nowhere else. */
export function salvageCommits(db: Database): AbsorbSource['eachCommitPage'] {
  function read(seq: number, limit: number): StoredCommit[] | null {
    try {
      return commitsAfter(db, seq, limit)
    } catch (error) {
      if (!hasCode(error, 'databaseDamaged')) throw error
      return limit > 1 ? read(seq, Math.ceil(limit / 8)) : null
    }
  }

  return async (visit) => {
    for (let seq = 0, skipped = 0; skipped < LONGEST_DAMAGE;) {
      const page = read(seq, skipped > 0 ? 1 : PAGE)
      if (page?.length === 0) return
      skipped = page ? 0 : skipped + 1
      seq = Math.max(seq + 1, page?.at(-1)!.seq ?? 0)
      if (page) await visit(page, 0)
    }
  }
}

/** The list of chunks may be what is damaged, so the disk is asked for those that `target` wants. */
export function salvageChunks(home: ChunkHome, target: RetainedVault): AbsorbSource['eachChunk'] {
  return async (visit) => {
    await reviewContents(target)
    const wanted = chunksIn(target.db, 'wanted', ALL)
    for (const [position, chunk] of wanted.entries()) {
      const bytes = await readSealedChunk(home, chunk)
      if (bytes) await visit({ ...chunk, bytes }, (position + 1) / wanted.length)
    }
  }
}
