import type { Vocabulary } from './vocabulary'

const SHORTEST_WORD = 2
const LONGEST_TERM = 64

/** Parts a term into whole words and the start of one more: “apike” into “api ke”. Otherwise gives it back. */
export function partRunOn(vocabulary: Vocabulary, term: string): string {
  if (term.length > LONGEST_TERM || vocabulary.containing(term).length > 0) return term
  /** By position, how the rest of the term parts. */
  const rests: (string | undefined)[] = []
  for (let start = term.length - 1; start >= 0; start--) {
    if (vocabulary.startingWith(term.slice(start)).length > 0) rests[start] = term.slice(start)
    for (let end = term.length - 1; !rests[start] && end >= start + SHORTEST_WORD; end--) {
      const word = term.slice(start, end)
      if (rests[end] && vocabulary.has(word)) rests[start] = `${word} ${rests[end]}`
    }
  }
  return rests[0] ?? term
}
