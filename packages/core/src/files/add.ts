import { readSigningSummary } from '@mortise/formats/signing/summary'
import { MAX_NAME_LENGTH } from '../entities/file'
import { MortiseError } from '../lib/errors'
import { checkpoint, type JobOptions, partOf, pauseFor } from '../lib/job'
import { countOf } from '../lib/words'
import { createItem, type Edit } from '../log/edits'
import type { Receipt } from '../log/writer'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { discardStaged } from './chunks'
import { MAX_FILE_SIZE, runImport, stageFile, strictSource } from './stage'

export type AddedFiles = {
  /** Null when no file could be added. */
  receipt: Receipt | null
  added: { id: string; name: string }[]
  failed: { name: string; code: string; message: string }[]
}

export type AddOptions = JobOptions & {
  /** Tells which file is being read now. */
  onFile?: (name: string, position: number) => void
}

const ONE_FILE_FAILURES = ['tooLarge', 'sourceUnreadable', 'diskFull']

export function addFiles(
  context: VaultContext,
  projectId: string,
  files: readonly OutsideFile[],
  job: AddOptions = {},
): Promise<AddedFiles> {
  const { crypto, clock } = context.platform
  const weightOf = (file: OutsideFile): number => (file.size > MAX_FILE_SIZE ? 1 : file.size + 1)
  const total = files.reduce((sum, file) => sum + weightOf(file), 0)

  return runImport(context, files, async (vault, ids) => {
    context.log.items.get('project', projectId)
    const added: AddedFiles['added'] = []
    const failed: AddedFiles['failed'] = []
    const edits: Edit[] = []
    let done = 0
    for (const [position, file] of files.entries()) {
      const id = ids[position]!
      const name = usableName(file.name)
      const part = partOf(job, done / total, (done += weightOf(file)) / total)
      job.onFile?.(name, position)
      try {
        const content = await stageFile(vault, id, file, part)
        const pause = pauseFor(clock, { signal: job.signal })
        const signing = await readSigningSummary(strictSource(file), content.type, crypto, pause)
        edits.push(createItem({ entity: 'file', id, projectId }, { name, content, signing }))
        added.push({ id, name })
      } catch (error) {
        if (!(error instanceof MortiseError) || !ONE_FILE_FAILURES.includes(error.code)) throw error
        failed.push({ name, code: error.code, message: error.message })
        // At once, so that the space is free for the other files and for the commit.
        await discardStaged(vault, [id])
      }
    }
    checkpoint(job, 1)
    const what = added.length === 1 ? added[0]!.name : countOf(added.length, 'file')
    return { receipt: await vault.logFor(vault.key).commit(`Added ${what}`, edits), added, failed }
  })
}

/** A name that is too long loses its middle, which keeps its extension. */
function usableName(given: string): string {
  const name = given.trim() || 'Untitled'
  if (name.length <= MAX_NAME_LENGTH) return name
  const characters = Array.from(name)
  return `${characters.slice(0, 100).join('')}…${characters.slice(-20).join('')}`
}
