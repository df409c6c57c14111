import type { Restored } from '@mortise/core/backup/restore'
import { countOf } from '@mortise/core/lib/words'

const COUNTED = ['project', 'secret', 'note', 'file', 'link']

type Description = { title: string; message: string; whole: boolean }

export function describeRestore({ report, lacking, resumed }: Restored): Description {
  const { items, commits, chunks, healed, unopened } = report
  const unreadable = unopened.commits + unopened.chunks
  const newItems = COUNTED.flatMap((noun) => (items[noun] ? [countOf(items[noun], noun)] : []))
  const history = `${countOf(commits, 'change')} of history`
  const added = newItems.length > 0 ? `${newItems.join(', ')} and ${history}` : history
  const gains = [
    commits > 0 && `Added ${added}.`,
    chunks > 0 && !items.file && 'Brought back the contents of files or images.',
    healed > 0 && `Repaired ${countOf(healed, 'unreadable change')}.`,
  ].filter(Boolean)
  const gaps = [
    lacking > 0 && `The backup was made without the contents of ${countOf(lacking, 'file')}.`,
    unreadable > 0 && `${countOf(unreadable, 'record')} in the backup couldn’t be read.`,
  ].filter(Boolean)
  // The counts of a resumed restore would leave out all that was added before.
  const outcome = resumed
    ? 'It was interrupted, and has now finished.'
    : gains.join(' ') || 'Your vault already has everything that this backup can add.'
  return {
    title: resumed || gains.length > 0 ? 'Backup restored' : 'Nothing to add',
    message: [outcome, ...gaps].join(' '),
    whole: gaps.length === 0,
  }
}

/** Empty when it lacks nothing. */
export function listLacking(files: number, changes: number): string {
  const parts = [changes > 0 && countOf(changes, 'change'), files > 0 && countOf(files, 'file')]
  return parts.filter(Boolean).join(' and ')
}
