import type { Vault } from '@mortise/core/app/vault'
import { hasCode } from '@mortise/core/lib/errors'
import type { Notes, NoteValues, OpenedNote } from '@mortise/core/notes/notes'
import { tickItem, type Tick } from '@mortise/formats/markdown/checklist'
import { settleConflict, type Keep } from '@mortise/formats/markdown/conflicts'
import { useEffect, useRef } from 'react'
import { useDraft } from '../../hooks/useDraft'
import { useQuery } from '../../hooks/useQuery'
import { useFailure } from '../../hooks/useToast'
import { useVault } from '../../hooks/useVault'
import { useUndoBanner, useWrite } from '../../hooks/useWrite'
import { draftName, type NoteAddress } from './place'

type StoredNote = ReturnType<Notes['open']>

/** What was typed, and the version that it was typed over. A new note has none. */
type Unsaved = { values: NoteValues; over: OpenedNote | null }

export type Note = {
  /** Null for a new note, and for one that can't be read. */
  stored: StoredNote | null
  values: NoteValues
  dirty: boolean
  /** The stored note has changed under what is unsaved. */
  overtaken: boolean
  set(changes: Partial<NoteValues>): void
  tick(tick: Tick): void
  settle(choice: { id: string; keep: Keep }): void
  save(onSaved: (id: string) => void): void
  discard(): void
}

const BLANK: NoteValues = { title: '', text: '' }

/** Follows the stored note until something is typed. From then until a save, a draft stands in front of it. */
export function useNote(address: NoteAddress): Note {
  const { projectId, noteId } = address
  const { notes } = useVault()
  const { write } = useWrite()
  const offerUndo = useUndoBanner()
  const showFailure = useFailure()
  const stored = useQuery((vault) => (noteId ? readNote(vault, noteId) : null), [noteId], {
    itemId: noteId,
    entities: ['note'],
  })
  const draft = useDraft<Unsaved | null>({
    name: draftName('note', address),
    start: () => null,
    isDirty: (unsaved) => unsaved !== null,
  })
  const unsaved = draft.state
  const values = unsaved?.values ?? stored?.values ?? BLANK

  // A keyboard's last correction, or a picture that took long, must not bring the draft back.
  const open = useRef(false)
  useEffect(() => {
    open.current = true
    return () => {
      open.current = false
    }
  }, [])

  function set(changes: Partial<NoteValues>): void {
    if (!open.current) return
    draft.update((before) => {
      const over = before ? before.over : stored
      const original = over?.values ?? BLANK
      const next = { ...(before?.values ?? original), ...changes }
      return differ(next, original) ? { values: next, over } : null
    })
  }

  return {
    stored,
    values,
    set,
    dirty: draft.dirty,
    overtaken: Boolean(stored && unsaved?.over && differ(stored.values, unsaved.over.values)),
    tick(tick) {
      // Not through `write`, which would drop a second tick made while the first is saved.
      if (stored && !unsaved) notes.tick(stored.id, tick).then(offerUndo, showFailure)
      else set({ text: tickItem(values.text, tick) })
    },
    settle(choice) {
      if (stored && !unsaved) write(() => notes.settle(stored.id, choice))
      else set({ text: settleConflict(values.text, choice) })
    },
    save(onSaved) {
      if (!unsaved) return
      const { over } = unsaved
      write(
        () => (over ? notes.save(over, values) : notes.create(projectId, values)),
        (saved) => {
          draft.update(() => null)
          onSaved((saved ?? over)!.id)
        },
      )
    },
    discard() {
      open.current = false
      draft.forget()
    },
  }
}

function differ(one: NoteValues, other: NoteValues): boolean {
  return one.title !== other.title || one.text !== other.text
}

/** Throwing would take the editor down, with whatever is typed in it. */
function readNote(vault: Vault, id: string): StoredNote | null {
  try {
    return vault.notes.open(id)
  } catch (error) {
    if (hasCode(error, 'unreadable')) return null
    throw error
  }
}
