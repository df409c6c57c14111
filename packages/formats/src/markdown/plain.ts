import { HEADING, lineEnd, splitLine } from './lines'

const NOT_PROSE = /^(?:```|~~~|<{7} |={7} |>{7} |[\s|:=*_-]*$)/
const LONGEST = 400

/** The first lines that say something, without their Markdown. It reads no further, and loads no parser. */
export function plainLines(text: string, count: number): string[] {
  const found: string[] = []
  for (let start = 0; start < text.length && found.length < count;) {
    const end = lineEnd(text, start)
    const line = text.slice(start, Math.min(end, start + LONGEST)).trim()
    const plain = NOT_PROSE.test(line) ? '' : withoutMarks(line)
    if (plain) found.push(plain)
    start = end + 1
  }
  return found
}

function withoutMarks(line: string): string {
  const content = splitLine(line).content.replace(HEADING, '')
  const cells = content.startsWith('|')
    ? content.split('|').filter((cell) => cell.trim())
    : [content]
  return cells
    .join(' · ')
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/(^|\W)(\*{1,3}|_{1,3}|~~|`+)(\S(?:.*?\S)??)\2(?!\w)/g, '$1$3')
    .replace(/\s+/g, ' ')
    .trim()
}
