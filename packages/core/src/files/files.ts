import type { ByteSource } from '@mortise/formats/source'
import { MortiseError } from '../lib/errors'
import type { JobOptions } from '../lib/job'
import { changeFields, setDeleted, setFields, type Base, type Baseline } from '../log/edits'
import { titleOf, type FullItem, type Item } from '../log/item'
import type { Receipt } from '../log/writer'
import type { OutsideFile } from '../ports/disk'
import { sortByName } from '../projects/order'
import { forgetPassword, rememberedPassword } from '../signing/identity'
import type { VaultContext } from '../vault/context'
import { addFiles, type AddedFiles, type AddOptions } from './add'
import { chunkNews } from './chunkNews'
import { createCopies } from './copies'
import { createImports, type Imports } from './imports'
import { createIncoming, type Incoming } from './incoming'
import { createChunkLane } from './lane'
import { createSources } from './read'
import { outlastLock } from './retained'
import { keepReviewing, reviewContents } from './review'
import { arrivalOf, type Arrival } from './stored'
import { wholeText } from './text'
import { createViewer, type FileView, type ViewOptions } from './view'

export type VaultFile = Item<'file'>

/** Deleting and restoring go through `trash`, as for every item. */
export type Files = {
  /** By name. */
  list(projectId: string): VaultFile[]
  get(id: string): VaultFile
  open(id: string): FullItem<'file'> & { base: Base }
  /** One commit for all that could be read. Takes the files over, and releases them however it ends. */
  add(projectId: string, files: readonly OutsideFile[], job?: AddOptions): Promise<AddedFiles>
  /** `add`, in a list that screens can show. */
  imports: Imports
  incoming: Incoming
  rename(id: string, from: Baseline<'file'>, name: string): Promise<Receipt | null>
  /** False when the user dismissed the sheet. */
  share(id: string, job?: JobOptions): Promise<boolean>
  /** For a deleted file, or one of a deleted project. Nothing undoes it, so there is no receipt. */
  removeContents(id: string): Promise<void>
  /** All that the viewer shows, or why it can't. Close the result when the viewer closes. */
  view(id: string, options?: ViewOptions): Promise<FileView>
  /** All of a file for which `isCopyableText` holds. */
  text(id: string): Promise<string>
  remembersPassword(id: string): boolean
  /** A password that was remembered stays in History, like any earlier value. */
  forgetPassword(id: string): Promise<Receipt | null>
  source(id: string): ByteSource
  arrival(id: string): Arrival
  /** Tells the id whose `arrival` may have changed without a commit. */
  onArrival(listener: (id: string) => void): () => void
}

/** Once for each unlock, since it also starts the transfer of chunks. */
export function createFiles(context: VaultContext): Files {
  const { log, platform } = context
  const get = (id: string): VaultFile => log.items.get('file', id)
  const source = createSources(context)
  const copyOut = createCopies(context)
  keepReviewing(context)
  context.sync.addLane(createChunkLane(context))

  return {
    list: (projectId) => sortByName(log.items.list('file', projectId), titleOf),
    get,
    open: (id) => log.items.open('file', id),
    add: (projectId, files, job) => addFiles(context, projectId, files, job),
    imports: createImports(context),
    incoming: createIncoming(context),
    rename: async (id, from, name) =>
      log.commit(`Renamed ${from.values.name} to ${name.trim()}`, [
        changeFields(get(id), from, { name }),
      ]),

    async share(id, job) {
      const { release, ...file } = await copyOut(id, titleOf(get(id)), job)
      job?.onProgress?.(1)
      return platform.sharing.shareFile(file).finally(release)
    },

    async removeContents(id) {
      const file = get(id)
      if (file.values.removed) return
      const project = log.items.get('project', file.projectId)
      if (!file.deleted && !project.deleted)
        throw new MortiseError('invalid', 'Delete the file before removing its contents.')
      await outlastLock(context, async (vault) => {
        // Deleted again, or the marker would count as an edit after its deletion.
        await log.commit(`Removed the contents of ${titleOf(file)} permanently`, [
          setFields(file, { removed: true }),
          setDeleted(file, true),
          ...(project.deleted && !project.editedAfterDelete ? [setDeleted(project, true)] : []),
        ])
        await reviewContents(vault)
      })
    },

    view: createViewer(context, source, copyOut),
    text: async (id) => wholeText(source(id)),
    remembersPassword: (id) => rememberedPassword(context, id) !== null,
    forgetPassword: (id) => forgetPassword(context, id),
    source,
    arrival: (id) => arrivalOf(context, id),
    onArrival(listener) {
      const stop = chunkNews(context.db).subscribe(listener)
      context.onLock(stop)
      return stop
    },
  }
}
