import { MARK } from '../checks/plaintext'
import { must } from '../violation'
import type { Version } from './saves'

/** Every line that a simulated user types is unique, so it can be followed through any merge. */
export const isTyped = (line: string): boolean => line.includes(MARK)

export const hasMarkers = (text: string): boolean =>
  text.split('\n').some((line) => line !== '' && !isTyped(line))

const linesOf = (text: unknown): string[] => String(text).split('\n').filter(isTyped)

function withAncestors(versions: readonly Version[]): Version[] {
  const found = new Set(versions)
  for (const { replaces } of found) for (const earlier of replaces) found.add(earlier)
  return Array.from(found)
}

/** What any three-way merge owes its writers, however it lines their texts up. */
export function mustMergeFairly(heads: readonly Version[], merged: string): void {
  const history = withAncestors(heads)
  const offered = new Set(heads.flatMap(({ value }) => linesOf(value)))
  const shown = linesOf(merged)
  const merge = `merging ${JSON.stringify(heads.map(({ value }) => value))} into ${JSON.stringify(merged)}`
  for (const line of shown) must(offered.has(line), `The line “${line}” was made up by ${merge}`)

  for (const line of offered) {
    const has = ({ value }: Version): boolean => linesOf(value).includes(line)
    const additions = history.filter((version) => has(version) && !version.replaces.some(has))
    const removals = history.filter((version) => !has(version) && version.replaces.some(has))
    const knows = (later: Version, earlier: Version): boolean =>
      withAncestors([later]).includes(earlier)
    const wanted = additions.some((added) => removals.every((removed) => knows(added, removed)))
    const unwanted =
      additions.length === 1 &&
      removals.length > 0 &&
      removals.every((removed) => !history.some((kept) => has(kept) && knows(kept, removed)))
    must(!wanted || shown.includes(line), `The line “${line}” was lost by ${merge}`)
    must(
      !unwanted || hasMarkers(merged) || !shown.includes(line),
      `The removed line “${line}” came back without a conflict by ${merge}`,
    )
  }
}
