import { findConflicts } from '@mortise/formats/markdown/conflicts'
import { mergeLines, type MergedText } from '../notes/merge'
import type { Stamp } from './stamp'

/** A version that is missing or unreadable has no text and no parents, so both sides are kept whole. */
export type TextVersions = {
  text(stamp: Stamp): string
  replaces(stamp: Stamp): readonly Stamp[]
}

/** Merges heads in order. The base is their nearest common ancestor; with several, the merge of those. */
export function mergeHeads(versions: TextVersions, heads: readonly Stamp[]): MergedText {
  // Devices that keep crossing share their bases, which would otherwise be merged over and over.
  const known = new Map<string, string>()

  function mergeAll(stamps: readonly Stamp[]): string {
    if (stamps.length === 0) return ''
    const name = stamps.join()
    let merged = known.get(name)
    if (merged !== undefined) return merged
    merged = versions.text(stamps[0]!)
    for (let index = 1; index < stamps.length; index++) {
      const next = versions.text(stamps[index]!)
      if (next === merged) continue
      const base = mergeAll(nearestAncestors(versions, stamps.slice(0, index), stamps[index]!))
      merged = mergeLines(base, merged, next)
    }
    known.set(name, merged)
    return merged
  }

  const text = mergeAll(heads)
  return { text, conflicted: findConflicts(text).length > 0 }
}

const LEFT = 1
const RIGHT = 2
const BEHIND_AN_ANCESTOR = 4

/** A version sorts after all that it replaces, so going newest first settles each one on its first visit. */
function nearestAncestors(versions: TextVersions, left: readonly Stamp[], right: Stamp): Stamp[] {
  const open = new Map<Stamp, number>(left.map((stamp) => [stamp, LEFT]))
  open.set(right, RIGHT)
  const found: Stamp[] = []
  while (Array.from(open.values()).some((marks) => !(marks & BEHIND_AN_ANCESTOR))) {
    const stamp = Array.from(open.keys()).reduce((a, b) => (a > b ? a : b))
    let marks = open.get(stamp)!
    open.delete(stamp)
    if (marks === (LEFT | RIGHT)) {
      found.unshift(stamp)
      marks |= BEHIND_AN_ANCESTOR
    }
    for (const parent of versions.replaces(stamp)) open.set(parent, (open.get(parent) ?? 0) | marks)
  }
  return found
}
