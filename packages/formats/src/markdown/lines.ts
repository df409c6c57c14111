/** A line taken apart. The parts, joined in this order, are the line. */
export type LineParts = {
  /** Indentation and quote marks. */
  lead: string
  /** A bullet or a number, with its spaces. */
  bullet: string
  /** A checklist item's box, with its space. */
  box: string
  content: string
}

const PARTS = /^([ \t>]*)(?:((?:[-*+]|\d{1,9}[.)])[ \t]+)(\[[ xX]\](?:\s|$))?)?/
const FENCE = /^(`{3,}(?=[^`]*$)|~{3,})(.*)/

export const HEADING = /^#{1,6}(?:[ \t]+|$)/

export function splitLine(line: string): LineParts {
  const [marks, lead = '', bullet = '', box = ''] = PARTS.exec(line)!
  return { lead, bullet, box, content: line.slice(marks.length) }
}

/** The line that opened the code block that these lines end inside, if they do. */
export function openFence(lines: readonly string[]): string | null {
  let open: { line: string; fence: string } | null = null
  for (const line of lines) {
    if (!line.includes('```') && !line.includes('~~~')) continue
    const [, fence, after] = FENCE.exec(splitLine(line).content) ?? []
    if (!fence) continue
    if (!open) open = { line, fence }
    else if (fence.startsWith(open.fence) && !after?.trim()) open = null
  }
  return open?.line ?? null
}

export function lineStart(text: string, position: number): number {
  return position === 0 ? 0 : text.lastIndexOf('\n', position - 1) + 1
}

export function lineEnd(text: string, position: number): number {
  const end = text.indexOf('\n', position)
  return end < 0 ? text.length : end
}
