import { findHunks } from './hunks'

/** `line` counts from 1: in the old text for a removed line, and otherwise in the new one. */
export type DiffLine = { kind: 'same' | 'added' | 'removed'; text: string; line: number }

/** To unfold a row, put its `lines` in its place. */
export type DiffRow = DiffLine | { kind: 'folded'; lines: DiffLine[] }

export type LineDiff = { rows: DiffRow[]; added: number; removed: number }

const CONTEXT = 3

export function diffLines(before: string, after: string): LineDiff {
  const old = linesOf(before)
  const parts: DiffRow[][] = []
  let done = 0
  let added = 0
  let removed = 0

  function addUnchanged(end: number, below: number): void {
    const lines = numbered('same', old.slice(done, end), done + added - removed)
    const above = parts.length === 0 ? 0 : CONTEXT
    const until = lines.length - below
    // A fold of one line would take as much room as the line.
    if (until - above < 2) parts.push(lines)
    else
      parts.push(
        lines.slice(0, above),
        [{ kind: 'folded', lines: lines.slice(above, until) }],
        lines.slice(until),
      )
  }

  for (const { start, end, lines } of findHunks(old, linesOf(after))) {
    addUnchanged(start, CONTEXT)
    parts.push(numbered('removed', old.slice(start, end), start))
    parts.push(numbered('added', lines, start + added - removed))
    added += lines.length
    removed += end - start
    done = end
  }
  addUnchanged(old.length, 0)
  return { rows: parts.flat(), added, removed }
}

function linesOf(text: string): string[] {
  return text === '' ? [] : text.split('\n')
}

function numbered(kind: DiffLine['kind'], lines: readonly string[], above: number): DiffLine[] {
  return lines.map((text, index) => ({ kind, text, line: above + index + 1 }))
}
