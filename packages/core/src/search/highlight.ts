import { foldTracked, originalPosition, type Folded } from './fold'
import { startsWord } from './words'

export type Range = { start: number; end: number }

/** Text as the user wrote it. Its `ranges` are in order and don't touch. */
export type Highlighted = { text: string; ranges: Range[] }

/** `at` is where its first match is in the whole text. */
export type Snippet = Highlighted & { at: number }

const BEFORE = 24
const AFTER = 96
/** A blank line, or one that starts with markup. Run together, blocks read as noise. */
const NEXT_BLOCK = /\n[ \t\r]*(?:[\n#>|*+-]|```|\d+\. )/

export function highlight(text: string, terms: readonly string[]): Highlighted {
  const folded = foldTracked(text)
  const found: Range[] = []
  for (const term of terms) {
    // A short term is marked inside a word only when no word starts with it.
    const anywhere = term.length === 2 && nextMatch(folded.text, term, 0) < 0
    for (
      let at = nextMatch(folded.text, term, 0, anywhere);
      at >= 0;
      at = nextMatch(folded.text, term, at + 1, anywhere)
    )
      found.push({
        start: originalPosition(folded, at),
        end: originalPosition(folded, at + term.length),
      })
  }
  if (found.length < 2) return { text, ranges: found }
  const ranges: Range[] = []
  for (const range of found.sort((a, b) => a.start - b.start)) {
    const last = ranges.at(-1)
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end)
    else ranges.push(range)
  }
  return { text, ranges }
}

/** One line around the first match of the longest term that the text has. */
export function snippetOf(text: string, folded: Folded, terms: readonly string[]): Snippet | null {
  let match = -1
  let longest = 0
  for (const term of terms) {
    const found = term.length > longest ? nextMatch(folded.text, term, 0) : -1
    if (found < 0) continue
    match = found
    longest = term.length
  }
  if (match < 0) return null

  const at = originalPosition(folded, match)
  const near = text.slice(Math.max(0, at - BEFORE), at)
  const line = near.slice(near.lastIndexOf('\n') + 1)
  const cut = line === near && at > BEFORE
  const before = cut ? `…${line.replace(/^\S* |^[\udc00-\udfff]/, '')}` : line.trimStart()
  const end = at + Math.max(AFTER, longest)
  const rest = text.slice(at, end).replace(/[\ud800-\udbff]$/, '')
  const [block = ''] = rest.split(NEXT_BLOCK, 1)
  const after = block.trimEnd() + (block === rest && end < text.length ? '…' : '')
  const shown = highlight((before + after).replace(/\s\s+|\n/g, ' '), terms)
  return { text: shown.text, ranges: shown.ranges, at }
}

function nextMatch(folded: string, term: string, from: number, anywhere: boolean = false): number {
  let at = folded.indexOf(term, from)
  if (anywhere || term.length > 2) return at
  while (at >= 0 && !startsWord(folded, at)) at = folded.indexOf(term, at + 1)
  return at
}
