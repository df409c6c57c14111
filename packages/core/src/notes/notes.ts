import { attachmentIds } from '@mortise/formats/markdown/attachments'
import { tickItem, type Tick } from '@mortise/formats/markdown/checklist'
import { settleConflict, type Keep } from '@mortise/formats/markdown/conflicts'
import { randomUuid } from '../crypto/ids'
import type { FieldValues, ItemRef } from '../entities/entities'
import type { Attachments } from '../files/attachments'
import { afterSaving, changeFields, createItem, type Base, type Edit } from '../log/edits'
import type { Item } from '../log/item'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'
import { createNoteImages, type NoteImages } from './images'
import { createNotePreview, type NotePreview } from './preview'
import { createUnusedPictures, type UnusedPictures } from './unused'
import { editSummary, excerptOf, titleFrom } from './wording'

export type NoteValues = FieldValues<'note'>

/** What an editor saves against. Plain JSON, so that a draft can hold it. */
export type OpenedNote = ItemRef<'note'> & { values: NoteValues; base: Base }

/** An editor that stays open saves against `opened` next time. */
export type SavedNote = Receipt & { id: string; opened: OpenedNote }

export type NoteRow = Item<'note'> & { excerpt: string; pictures: string[] }

/** A note's `conflicts` include `text` for as long as its text holds one, also after a save. */
export type Notes = NoteImages & UnusedPictures & NoteTexts

type NoteTexts = {
  /** The last edited comes first. */
  list(projectId: string): NoteRow[]
  open(id: string): Item<'note', NoteValues> & OpenedNote
  /** An empty title is taken from the first line, here and in `save`. */
  create(projectId: string, values: Partial<NoteValues>): Promise<SavedNote>
  /** What synced in since `opened` is merged, not overwritten. */
  save(opened: OpenedNote, values: Partial<NoteValues>): Promise<SavedNote | null>
  /** These two change the saved note. An editor applies `tickItem` and `settleConflict` to its own text. */
  tick(id: string, tick: Tick): Promise<Receipt | null>
  settle(id: string, choice: { id: string; keep: Keep }): Promise<Receipt | null>
  preview: NotePreview
}

export function createNotes(context: VaultContext, attachments: Attachments): Notes {
  const { log, platform } = context
  const rows = new WeakMap<Item<'note'>, NoteRow>()

  async function commit(summary: string, from: OpenedNote, edit: Edit): Promise<SavedNote | null> {
    const receipt = await log.commit(summary, [edit])
    if (!receipt) return null
    const { entity, id, projectId } = from
    const opened = { entity, id, projectId, ...afterSaving<'note'>(from, edit, receipt.stamp) }
    return { ...receipt, id, opened: opened as OpenedNote }
  }

  async function rewrite(
    id: string,
    action: string,
    change: (text: string) => string,
  ): Promise<Receipt | null> {
    const opened = log.items.open('note', id)
    const { title, text } = opened.values
    return log.commit(`${action} in ${title}`, [
      changeFields(opened, opened, { text: change(text) }),
    ])
  }

  function list(projectId: string): NoteRow[] {
    const notes = log.items.list('note', projectId)
    const changed = new Map(notes.filter((note) => !rows.has(note)).map((note) => [note.id, note]))
    for (const full of log.items.manyFull('note', Array.from(changed.keys()))) {
      const note = changed.get(full.id)!
      rows.set(note, {
        ...full,
        values: note.values,
        excerpt: excerptOf(full.values),
        pictures: attachmentIds(full.values.text),
      })
    }
    return notes.map((note) => rows.get(note)!).sort((a, b) => b.updatedAt - a.updatedAt)
  }

  return {
    ...createNoteImages(context),
    ...createUnusedPictures(context, (projectId) => list(projectId).flatMap((row) => row.pictures)),
    preview: createNotePreview(platform.crypto, attachments),

    list,
    open: (id) => log.items.open('note', id),

    async create(projectId, { title = '', text = '' }) {
      log.items.get('project', projectId)
      const ref = { entity: 'note', id: randomUuid(platform.crypto), projectId } as const
      const values = titled({ title, text })
      return (await commit(
        `Added ${values.title}`,
        { ...ref, values, base: {} },
        createItem(ref, values),
      ))!
    },

    async save(opened, { title = opened.values.title, text = opened.values.text }) {
      const values = titled({ title, text })
      const edit = changeFields(opened, opened, values)
      return commit(editSummary(edit.fields, opened.values.title, values.title), opened, edit)
    },

    tick: (id, tick) =>
      rewrite(id, tick.checked ? 'Ticked an item' : 'Unticked an item', (text) =>
        tickItem(text, tick),
      ),
    settle: (id, choice) =>
      rewrite(id, 'Settled a conflict', (text) => settleConflict(text, choice)),
  }
}

function titled({ title, text }: NoteValues): NoteValues {
  return { title: title.trim() || titleFrom(text), text }
}
