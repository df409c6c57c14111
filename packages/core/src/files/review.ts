import { addChunks, changedContents, clearChangedContents, doomChunks } from '../db/chunks'
import { hasCode } from '../lib/errors'
import type { VaultContext } from '../vault/context'
import { chunkKeys, deleteItemChunks } from './chunks'
import type { RetainedVault } from './retained'
import { storedItems } from './stored'

const SLICE = 200

/** Acts on what the log now says: wants the chunks of new files, and deletes removed contents. */
export async function reviewContents(vault: RetainedVault): Promise<void> {
  const { db } = vault
  for (let ids = changedContents(db, SLICE); ids.length > 0; ids = changedContents(db, SLICE)) {
    const items = storedItems(vault.logFor(vault.key), ids)
    const removed = items.filter((item) => item.values.removed).map((item) => item.id)
    db.transaction(() => {
      for (const { id, values } of items)
        addChunks(db, chunkKeys(id, values.content.size), 'wanted')
      for (const id of ids) {
        if (removed.includes(id)) doomChunks(db, id)
        else clearChangedContents(db, id)
      }
    })
    for (const id of removed) {
      await deleteItemChunks(vault, id)
      clearChangedContents(db, id)
    }
    if (ids.length === SLICE) await vault.platform.clock.breathe()
  }
}

/** Apart from the lane, so that contents leave the disk even while the store can't be reached. */
export function keepReviewing(context: VaultContext): void {
  let locked = false
  function review(): void {
    reviewContents(context).catch((error: unknown) => {
      // The work stays queued, and the lane shows a full disk in the sync status.
      if (!locked && !hasCode(error, 'diskFull')) context.platform.reportError(error)
    })
  }
  const stop = context.log.subscribe(({ items }) => {
    if (items.some(({ entity }) => entity === 'file' || entity === 'attachment')) review()
  })
  context.onLock(() => {
    locked = true
    stop()
  })
  review()
}
