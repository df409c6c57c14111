/** A note that hasn't been saved yet has no id. */
export type NoteAddress = { projectId: string; noteId?: string }

/** `at` is where the cursor was. */
export type PlaceInNote = NoteAddress & { at: number }

export function draftName(of: 'note' | 'sketch', { projectId, noteId }: NoteAddress): string {
  return `${of}:${noteId ?? projectId}`
}
