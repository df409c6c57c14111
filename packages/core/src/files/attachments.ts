import { bytesSource } from '@mortise/formats/source'
import { checkpoint, type JobOptions, partOf } from '../lib/job'
import { countOf } from '../lib/words'
import { createItem, type Edit } from '../log/edits'
import type { Receipt } from '../log/writer'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { streamContents } from './read'
import { createRecent } from './recent'
import { runImport, stageFile } from './stage'
import { requireContent } from './stored'

export type NewAttachment = OutsideFile | { name: string; bytes: Uint8Array }

/** Edits that refer to the new attachments, to be saved in the same commit. */
export type Alongside = { summary: string; edits(attachmentIds: string[]): Edit[] }

/** The images of notes and covers. `files.arrival` and `files.onArrival` cover them too. */
export type Attachments = {
  /** A `data:` URI. Throws `notArrived` while the image is still on its way. */
  dataUri(id: string): Promise<string>
}

const CACHED_CHARACTERS = 12 * 1024 * 1024

/** Adds all of them in one commit, or none. Files are released either way. */
export function addAttachments(
  context: VaultContext,
  projectId: string,
  images: readonly NewAttachment[],
  { alongside, ...job }: JobOptions & { alongside?: Alongside } = {},
): Promise<{ receipt: Receipt | null; ids: string[] }> {
  const files = images.map(asFile)
  return runImport(context, files, async (vault, ids) => {
    context.log.items.get('project', projectId)
    const edits: Edit[] = []
    for (const [position, id] of ids.entries()) {
      const part = partOf(job, position / ids.length, (position + 1) / ids.length)
      const content = await stageFile(vault, id, files[position]!, part)
      edits.push(createItem({ entity: 'attachment', id, projectId }, { content }))
    }
    checkpoint(job, 1)
    const summary = alongside?.summary ?? `Added ${countOf(ids.length, 'image')}`
    edits.push(...(alongside?.edits(ids) ?? []))
    return { receipt: await vault.logFor(vault.key).commit(summary, edits), ids }
  })
}

function asFile(image: NewAttachment): OutsideFile {
  if ('read' in image) return image
  return { ...bytesSource(image.bytes), name: image.name, uri: '', release: async () => {} }
}

export function createAttachments(context: VaultContext): Attachments {
  const recent = createRecent<string>(context, CACHED_CHARACTERS)
  return {
    async dataUri(id) {
      const { size, mime } = requireContent(context.log, id)
      return recent(id, async () => {
        const bytes = new Uint8Array(size)
        await streamContents(context, id, (piece, offset) => bytes.set(piece, offset))
        return `data:${mime};base64,${context.platform.crypto.toBase64(bytes)}`
      })
    },
  }
}
