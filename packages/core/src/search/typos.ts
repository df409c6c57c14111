import Fuse from 'fuse.js'
import type { Vocabulary, Word } from './vocabulary'

const SHORTEST = 4
/** The longest pattern that Fuse matches in one piece. */
const LONGEST = 32
const SHORTLIST = 12
const CORRECTIONS = 4

/** The words that a term found nowhere may have been meant as. Numbers and emoji are never guessed at. */
export function corrections(vocabulary: Vocabulary, term: string): Word[] {
  if (term.length < SHORTEST || term.length > LONGEST || /^[\d\ud800-\udfff]+$/.test(term))
    return []
  // One slip, even two letters swapped, leaves whole what is on one side of the middle letter.
  const middle = term.length >> 1
  const nearby = vocabulary
    .startingWith(term.slice(0, middle))
    .concat(vocabulary.containing(term.slice(Math.min(middle + 1, term.length - 2))))
    .concat(term.length === SHORTEST ? vocabulary.startingWith(term[0]! + term[2]!) : [])
  const shortlist = Array.from(new Set(nearby.filter((word) => isOneSlipAway(term, word.text))))
  if (shortlist.length <= CORRECTIONS) return shortlist

  const gap = (word: Word): number => Math.abs(word.text.length - term.length)
  shortlist.sort(
    (a, b) => Math.sign(b.inName.length) - Math.sign(a.inName.length) || gap(a) - gap(b),
  )
  const texts = shortlist.slice(0, SHORTLIST).map((word) => word.text)
  return new Fuse(texts, { isCaseSensitive: true, ignoreFieldNorm: true, threshold: 0.5 })
    .search(term, { limit: CORRECTIONS })
    .map(({ refIndex }) => shortlist[refIndex]!)
}

/** Whether the word starts with the term but for one letter that is wrong, extra, missing or swapped. */
function isOneSlipAway(term: string, word: string): boolean {
  if (word.length < term.length - 1) return false
  let at = 0
  while (at < term.length && term[at] === word[at]) at++
  const rest = term.slice(at + 1)
  return (
    word.startsWith(rest, at + 1) ||
    word.startsWith(rest, at) ||
    (term[at] === word[at + 1] &&
      (word.startsWith(rest, at + 2) ||
        (rest[0] === word[at] && word.startsWith(rest.slice(1), at + 2))))
  )
}
