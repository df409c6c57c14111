import { fieldRule } from '../entities/entities'
import { changeSummary } from '../lib/words'
import type { FieldWrite } from '../log/edits'

/** What a save did, for History and the Undo banner. It never holds a value or a note. */
export function saveSummary(name: string, writes: readonly FieldWrite[]): string {
  const renamed = writes.find(({ field }) => field === 'name')?.value
  const others = writes.filter(({ field }) => field !== 'name')
  const labels = others.map(({ field }) => fieldRule('secret', field)!.label.toLowerCase())
  if (renamed === undefined && others.length === 1 && others[0]!.field === 'environment')
    return `Moved ${name} to ${others[0]!.value ?? 'Shared'}`
  return changeSummary(name, renamed, labels)
}
