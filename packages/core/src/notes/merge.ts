import { merge } from 'node-diff3'

export type MergedText = { text: string; conflicted: boolean }

/** A three-way line merge. A conflict keeps both blocks, between markers. */
export function mergeLines(base: string, earlier: string, later: string): MergedText {
  const merged = merge(earlier.split('\n'), base.split('\n'), later.split('\n'))
  return { text: merged.result.join('\n'), conflicted: merged.conflict }
}
