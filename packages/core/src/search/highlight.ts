import { plainLines } from '@mortise/formats/markdown/plain'
import { foldTracked, originalPosition, type Folded } from './fold'
import { startsWord } from './words'

export type Range = { start: number; end: number }

/** Text as the user wrote it. Its `ranges` are in order and don't touch. */
export type Highlighted = { text: string; ranges: Range[] }

/** `at` is where its first match is in the whole text. */
export type Snippet = Highlighted & { at: number }

const BEFORE = 24
const AFTER = 96
/** Enough on either side to hold the marks that pair with those near the match. */
const AROUND = 200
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
  const at = firstMatch(folded, terms)
  if (at < 0) return null
  const near = text.slice(Math.max(0, at - AROUND), at)
  const [rest = ''] = text.slice(at, at + AROUND).split(NEXT_BLOCK, 1)
  const written = (near.slice(near.lastIndexOf('\n') + 1) + rest).replace(/\s+/g, ' ').trim()
  // A match in a link's address is there only as it was written.
  for (const line of [...plainLines(written, 1), written]) {
    const found = firstMatch(foldTracked(line), terms)
    if (found >= 0) return { ...highlight(cutAround(line, found), terms), at }
  }
  return null
}

function firstMatch(folded: Folded, terms: readonly string[]): number {
  let match = -1
  let longest = 0
  for (const term of terms) {
    const found = term.length > longest ? nextMatch(folded.text, term, 0) : -1
    if (found < 0) continue
    match = found
    longest = term.length
  }
  return match < 0 ? match : originalPosition(folded, match)
}

function cutAround(line: string, at: number): string {
  const before = line.slice(Math.max(0, at - BEFORE), at)
  const after = line.slice(at, at + AFTER).replace(/[\ud800-\udbff]$/, '')
  return (
    (at > BEFORE ? `…${before.replace(/^\S* |^[\udc00-\udfff]/, '')}` : before) +
    (at + AFTER < line.length ? `${after.trimEnd()}…` : after)
  )
}

function nextMatch(folded: string, term: string, from: number, anywhere: boolean = false): number {
  let at = folded.indexOf(term, from)
  if (anywhere || term.length > 2) return at
  while (at >= 0 && !startsWord(folded, at)) at = folded.indexOf(term, at + 1)
  return at
}
