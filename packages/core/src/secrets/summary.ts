import { fieldRule } from '../entities/entities'
import type { FieldWrite } from '../log/edits'

/** What a save did, for History and the Undo banner. It never holds a value or a note. */
export function saveSummary(name: string, writes: readonly FieldWrite[]): string {
  const renamed = writes.find(({ field }) => field === 'name')?.value
  const others = writes.filter(({ field }) => field !== 'name')
  const labels = others.map(({ field }) => fieldRule('secret', field)!.label.toLowerCase())
  const fields = labels.join(', ').replace(/, (?=[^,]*$)/, ' and ')
  if (renamed !== undefined)
    return `Renamed ${name} to ${renamed}${fields && ` and changed its ${fields}`}`
  if (others.length === 1 && others[0]!.field === 'environment')
    return `Moved ${name} to ${others[0]!.value ?? 'Shared'}`
  return `Changed the ${fields} of ${name}`
}
