export { countOf } from '@mortise/formats/words'

/** "2030-12-31", on the local calendar. */
export function localDay(at: number): string {
  return new Date(at - new Date(at).getTimezoneOffset() * 60_000).toISOString().slice(0, 10)
}

/** "Changed the value and note of A", or with a new name "Renamed A to B and changed its value". */
export function changeSummary(name: string, newName: unknown, parts: readonly string[]): string {
  const listed = parts.join(', ').replace(/, (?=[^,]*$)/, ' and ')
  if (newName === undefined) return `Changed the ${listed} of ${name}`
  return `Renamed ${name} to ${newName}${listed && ` and changed its ${listed}`}`
}
