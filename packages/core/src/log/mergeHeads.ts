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
  const known = new Map<string, MergedText>()

  function mergeAll(stamps: readonly Stamp[]): MergedText {
    if (stamps.length === 0) return { text: '', conflicted: false }
    const name = stamps.join()
    let merged = known.get(name)
    if (merged) return merged
    merged = { text: versions.text(stamps[0]!), conflicted: false }
    for (let index = 1; index < stamps.length; index++) {
      const base = mergeAll(nearestAncestors(versions, stamps.slice(0, index), stamps[index]!))
      const next = mergeLines(base.text, merged.text, versions.text(stamps[index]!))
      merged = { text: next.text, conflicted: merged.conflicted || next.conflicted }
    }
    known.set(name, merged)
    return merged
  }

  return mergeAll(heads)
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
