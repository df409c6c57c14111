import { attachmentIds } from '@mortise/formats/markdown/attachments'
import { outlastLock } from '../files/retained'
import { reviewContents } from '../files/review'
import { MortiseError } from '../lib/errors'
import { setFields } from '../log/edits'
import { titleOf, type Item } from '../log/item'
import type { VaultContext } from '../vault/context'

/** A picture outlives its place in a note, so that History can bring it back. */
export type UnusedPictures = {
  /** Those that neither the project's notes nor its cover show, newest first. */
  unusedPictures(projectId: string): Item<'attachment'>[]
  /** Nothing undoes it, so there is no receipt. */
  removePicture(id: string): Promise<void>
}

const NOTES_AT_ONCE = 50

export function createUnusedPictures(
  context: VaultContext,
  shownIn: (projectId: string) => string[],
): UnusedPictures {
  const { log, platform } = context

  /** Across the vault, since text can be pasted into another project. */
  async function refuseIfShown(id: string): Promise<void> {
    for (const ids = log.items.ids('note'); ids.length > 0; await platform.clock.breathe()) {
      const note = log.items
        .manyFull('note', ids.splice(0, NOTES_AT_ONCE))
        .find(({ values }) => attachmentIds(values.text).includes(id))
      if (!note) continue
      const project = titleOf(log.items.get('project', note.projectId))
      throw new MortiseError(
        'invalid',
        `“${titleOf(note)}” in ${project} still shows this picture.`,
      )
    }
  }

  return {
    unusedPictures(projectId) {
      const used = new Set([
        ...shownIn(projectId),
        log.items.get('project', projectId).values.cover,
      ])
      return log.items
        .list('attachment', projectId)
        .filter(({ id, values }) => !values.removed && !used.has(id))
        .reverse()
    },

    async removePicture(id) {
      await refuseIfShown(id)
      await outlastLock(context, async (vault) => {
        await log.commit('Removed a picture permanently', [
          setFields(log.items.get('attachment', id), { removed: true }),
        ])
        await reviewContents(vault)
      })
    },
  }
}
