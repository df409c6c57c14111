import { conflictLines, findConflicts } from '@mortise/formats/markdown/conflicts'
import { findHunks, type Hunk } from './hunks'

export type MergedText = { text: string; conflicted: boolean }

type Change = Hunk & { byEarlier: boolean }

/** Lines of the base, and the changes to them that have to be decided together. */
type Region = { start: number; end: number; changes: Change[] }

type MarkConflict = (first: string[], second: string[]) => string[]

/** Blank lines, fences and rules are shared by chance, not because two passages are the same. */
const SAYS_SOMETHING = /[^\s`~|:=*>_-]/

/** A three-way line merge. Whatever either side wrote is in the result: a conflict keeps both blocks. */
export function mergeLines(base: string, earlier: string, later: string): string {
  if (earlier === later || later === base) return earlier
  if (earlier === base) return later
  const original = unitsOf(base)
  const changes = [
    ...findHunks(original, unitsOf(earlier)).map((hunk) => ({ ...hunk, byEarlier: true })),
    ...findHunks(original, unitsOf(later)).map((hunk) => ({ ...hunk, byEarlier: false })),
  ].sort((a, b) => a.start - b.start || a.end - b.end)

  const regions = regionsOf(changes)

  function assemble(disputed: ReadonlySet<Region>): string {
    const mark = conflictMarker([earlier, later])
    const parts: string[][] = []
    let done = 0
    for (const region of regions) {
      const agreed = disputed.has(region) ? null : agreement(original, region)
      parts.push(original.slice(done, region.start), agreed ?? bothSides(original, region, mark))
      done = region.end
    }
    return [...parts, original.slice(done)].flat().join('\n')
  }

  const merged = assemble(new Set())
  const lost = keptByBothYetLost(earlier, later, merged)
  if (lost.size === 0) return merged
  const linesIn = ({ start, end }: Hunk | Region): string[] =>
    original.slice(start, end).flatMap((unit) => unit.split('\n'))
  // A copy that was rewritten where it stood, as by a tick, lives on.
  const rewrites = changes.filter(({ start, end, lines }) => lines.length === end - start)
  for (const line of rewrites.flatMap(linesIn)) lost.delete(line)
  const disputed = new Set<Region>()
  for (const region of regions)
    for (const line of linesIn(region)) if (lost.delete(line)) disputed.add(region)
  return assemble(disputed)
}

/** A line was there twice, as after two moves, and each side took out a different copy. */
function keptByBothYetLost(earlier: string, later: string, merged: string): Set<string> {
  const [inLater, inMerged] = [new Set(later.split('\n')), new Set(merged.split('\n'))]
  const lost = earlier.split('\n').filter((line) => inLater.has(line) && !inMerged.has(line))
  return new Set(lost.filter((line) => SAYS_SOMETHING.test(line)))
}

/** Lines, with each unsettled conflict as one, so that a later merge can't pull its markers apart. */
function unitsOf(text: string): string[] {
  if (text === '') return []
  const lines = text.split('\n')
  const parts: string[][] = []
  let done = 0
  for (const { start, end } of findConflicts(text)) {
    if (start < done) continue
    parts.push(lines.slice(done, start), [lines.slice(start, end + 1).join('\n')])
    done = end + 1
  }
  return parts.flat().concat(lines.slice(done))
}

function regionsOf(changes: readonly Change[]): Region[] {
  const regions: Region[] = []
  for (const change of changes) {
    const last = regions.at(-1)
    if (last && belongsTo(last, change)) {
      last.changes.push(change)
      last.end = Math.max(last.end, change.end)
    } else regions.push({ start: change.start, end: change.end, changes: [change] })
  }
  return regions
}

/** Changes that only touch, such as ticks on neighbouring items, are independent. */
function belongsTo(region: Region, change: Change): boolean {
  if (change.start !== region.end) return change.start < region.end
  const written = new Set(change.lines)
  return region.changes.some(
    (other) =>
      other.end === change.start &&
      (other.start === change.end ||
        other.lines.some((line) => written.has(line) && SAYS_SOMETHING.test(line))),
  )
}

function agreement(original: string[], region: Region): string[] | null {
  if (region.changes.length === 1) return region.changes[0]!.lines
  const base = original.slice(region.start, region.end)
  const first = sideOf(original, region, true)
  const second = sideOf(original, region, false)

  const inStep =
    first.length === base.length &&
    second.length === base.length &&
    base.every((line, at) => first[at] === line || second[at] === line || first[at] === second[at])
  return inStep ? base.map((line, at) => (first[at] === line ? second[at]! : first[at]!)) : null
}

function bothSides(original: string[], region: Region, mark: MarkConflict): string[] {
  const first = sideOf(original, region, true)
  const second = sideOf(original, region, false)
  const parts: string[][] = []
  let done = 0
  for (const { start, end, lines } of disagreements(first, second)) {
    parts.push(first.slice(done, start), mark(first.slice(start, end), lines))
    done = end
  }
  return [...parts, first.slice(done)].flat()
}

function sideOf(original: string[], { start, end, changes }: Region, earlier: boolean): string[] {
  const parts: string[][] = []
  let done = start
  for (const change of changes) {
    if (change.byEarlier !== earlier) continue
    parts.push(original.slice(done, change.start), change.lines)
    done = change.end
  }
  return [...parts, original.slice(done, end)].flat()
}

/** Where two blocks differ. Splitting at every blank line would shuffle their paragraphs together. */
function disagreements(first: string[], second: string[]): Hunk[] {
  const joined: Hunk[] = []
  for (const hunk of findHunks(first, second)) {
    const last = joined.at(-1)
    const between = first.slice(last?.end, hunk.start)
    if (!last || between.some((line) => SAYS_SOMETHING.test(line))) joined.push(hunk)
    else {
      for (const line of between.concat(hunk.lines)) last.lines.push(line)
      last.end = hunk.end
    }
  }
  return joined
}

/** A conflict's id comes from its text, so that it is the same on every device and in every merge. */
function conflictMarker(texts: readonly string[]): MarkConflict {
  const taken = new Set(texts.flatMap(findConflicts).map((conflict) => conflict.id))
  return (first, second) => {
    if (offers(first, second)) return first
    if (offers(second, first)) return second
    const text = first.concat(second).join('\n')
    if (text.trim() === '') return first.length > second.length ? first : second
    let id = shortHash(text)
    while (taken.has(id)) id += taken.size.toString(36)
    taken.add(id)
    return conflictLines(id, first, second)
  }
}

/** Whether one block is a conflict that has the other as a version already, as when a third device agrees with the first. */
function offers(block: readonly string[], other: readonly string[]): boolean {
  if (block.length !== 1) return false
  const lines = block[0]!.split('\n')
  return findConflicts(block[0]!)
    .flatMap(({ start, middle, end }) => [
      lines.slice(start + 1, middle),
      lines.slice(middle + 1, end),
    ])
    .some((version) => version.join('\n') === other.join('\n'))
}

function shortHash(text: string): string {
  let hash = 7
  for (let at = 0; at < text.length; at++) hash = (hash * 8191 + text.charCodeAt(at)) % 1_679_609
  return hash.toString(36)
}
