import { findConflicts, settleConflict } from '@mortise/formats/markdown/conflicts'
import { expectSave } from '../attempt'
import { editing } from '../model/intents'
import { hasMarkers, isTyped } from '../model/lines'
import { create, set } from '../model/saves'
import { nowOrLater, type Action, type Turn } from '../turn'
import { mustEqual } from '../violation'

/** Adds, rewrites and removes lines, inside conflicts too, and leaves their markers alone. */
function retyped({ random, text }: Turn, before: string): string {
  const lines = before.split('\n')
  for (let edits = random.between(1, 3); edits > 0; edits--) {
    const at = random.between(0, lines.length)
    const removed = isTyped(lines[at] ?? '') && random.chance(0.4) ? 1 : 0
    const added = Array.from({ length: random.between(1 - removed, 2) }, () =>
      random.chance(0.1) ? '' : text(),
    )
    lines.splice(at, removed, ...added)
  }
  return lines.join('\n')
}

export const createNote: Action = {
  name: 'create note',
  weight: 1,
  despiteGaps: true,
  async play(turn) {
    const project = turn.random.pick(turn.view.live('project'))
    if (!project) return
    const lines = Array.from({ length: turn.random.between(0, 8) }, turn.text)
    const values = { title: turn.text(), text: lines.join('\n') }
    const intents = create({ entity: 'note', projectId: project.id }, values)
    await expectSave(turn, intents, (vault) => vault.notes.create(project.id, values))
  },
}

const edit: Action = {
  name: 'edit note',
  weight: 12,
  async play(turn) {
    const note = turn.random.pick(turn.view.live('note').slice(0, 2))
    if (!note) return
    const opened = turn.vault.notes.open(note.id)
    const values = {
      title: turn.random.chance(0.15) ? turn.text() : opened.values.title,
      text: retyped(turn, opened.values.text),
    }
    const intents = editing(turn.view, set(note, values))
    await nowOrLater(turn, (now) =>
      expectSave(now, intents, (vault) => vault.notes.save(opened, values)),
    )
  },
}

const settle: Action = {
  name: 'settle note conflict',
  weight: 6,
  async play(turn) {
    const { random, view } = turn
    const note = view.live('note').find((each) => hasMarkers(String(view.shown(each, 'text'))))
    if (!note) return
    const before = String(view.shown(note, 'text'))
    const { id } = random.pick(findConflicts(before))!
    const choice = { id, keep: random.pick(['this', 'that', 'both']) }
    const text = settleConflict(before, choice)
    const typedIn = (each: string): string[] => each.split('\n').filter(isTyped)
    if (choice.keep === 'both') mustEqual('Keeping both', typedIn(text), typedIn(before))
    await expectSave(turn, set(note, { text }), (vault) => vault.notes.settle(note.id, choice))
  },
}

export const noteActions = [createNote, edit, settle]
