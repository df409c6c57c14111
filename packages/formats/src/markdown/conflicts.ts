/** Two versions of a passage. The numbers are the lines of its three markers, from 0. */
export type TextConflict = { id: string; start: number; middle: number; end: number }

export type Keep = 'this' | 'that' | 'both'

// The words and the id set these apart from a heading's underline or a pasted git conflict.
const START = '<<<<<<< Changed on two devices'
const MIDDLE = '======= The other version'
const END = '>>>>>>> End of both versions'
const MARKER = new RegExp(`^(${START}|${MIDDLE}|${END}) \\(([a-z\\d]+)\\)\\s*$`)

export function conflictLines(
  id: string,
  first: readonly string[],
  second: readonly string[],
): string[] {
  return [`${START} (${id})`, ...first, `${MIDDLE} (${id})`, ...second, `${END} (${id})`]
}

/** In order. With three devices, one can lie inside another. An incomplete set of markers is plain text. */
export function findConflicts(text: string): TextConflict[] {
  if (!text.includes(START)) return []
  const found: TextConflict[] = []
  const open: Omit<TextConflict, 'end'>[] = []
  text.split('\n').forEach((content, line) => {
    const [, marker, id] = MARKER.exec(content) ?? []
    if (!id) return
    if (marker === START) return void open.push({ id, start: line, middle: -1 })
    const depth = open.findLastIndex(
      (each) => each.id === id && each.middle < 0 === (marker === MIDDLE),
    )
    if (depth < 0) return
    open.length = depth + 1
    if (marker === MIDDLE) open[depth]!.middle = line
    else found.push({ ...open.pop()!, end: line })
  })
  return found.sort((a, b) => a.start - b.start)
}

/** The text is unchanged when it no longer has that conflict. */
export function settleConflict(text: string, { id, keep }: { id: string; keep: Keep }): string {
  const conflict = findConflicts(text).find((each) => each.id === id)
  if (!conflict) return text
  const { start, middle, end } = conflict
  const lines = text.split('\n')
  return [
    ...lines.slice(0, start),
    ...(keep === 'that' ? [] : lines.slice(start + 1, middle)),
    ...(keep === 'this' ? [] : lines.slice(middle + 1, end)),
    ...lines.slice(end + 1),
  ].join('\n')
}
