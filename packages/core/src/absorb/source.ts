import type { VaultKey } from '../crypto/vaultKey'
import { chunksHere } from '../db/chunks'
import { commitsAfter, lastSeq } from '../db/commits'
import { draftNames, readDraft } from '../db/drafts'
import { readSealedChunk, type ChunkHome } from '../files/chunks'
import type { Database } from '../ports/database'
import type { SealedCommit, SealedRecord } from '../ports/syncStore'

/** `done` is the share of all commits, or of all chunks, that has been handed over with this one. */
export type Visitor<Part> = (part: Part, done: number) => Promise<void>

/** Another vault's contents, sealed under `key`. */
export type AbsorbSource = {
  key: VaultKey
  eachCommitPage(visit: Visitor<SealedCommit[]>): Promise<void>
  eachChunk(visit: Visitor<SealedRecord>): Promise<void>
  drafts(): { name: string; sealed: string }[]
}

const PAGE = 200

export async function eachCommitPage(db: Database, visit: Visitor<SealedCommit[]>): Promise<void> {
  for (let seq = 0; seq < lastSeq(db);) {
    const page = commitsAfter(db, seq, PAGE)
    seq = page.at(-1)!.seq
    await visit(page, seq / lastSeq(db))
  }
}

export function localSource(vault: ChunkHome & { key: VaultKey }): AbsorbSource {
  const { db, key } = vault
  return {
    key,
    eachCommitPage: (visit) => eachCommitPage(db, visit),
    async eachChunk(visit) {
      const chunks = chunksHere(db)
      for (const [position, chunk] of chunks.entries()) {
        // A chunk that has vanished from the disk is reported like one that won't open.
        const bytes = (await readSealedChunk(vault, chunk)) ?? new Uint8Array()
        await visit({ ...chunk, bytes }, (position + 1) / chunks.length)
      }
    },
    drafts: () => draftNames(db).map((name) => ({ name, sealed: readDraft(db, name)! })),
  }
}
