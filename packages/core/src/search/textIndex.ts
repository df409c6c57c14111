import { fold } from './fold'
import { partRunOn } from './runOn'
import { corrections } from './typos'
import { createVocabulary, type Vocabulary } from './vocabulary'
import { wordsOf } from './words'

/** A match in `name` outranks one in `text`. Between equal matches, a higher `rank` (0 to 127) wins. */
export type Indexed = { name: string; text: string; rank: number }

/** `terms` are the folded words that were looked for, with typos corrected. */
export type Matches<Entry> = { best: Entry[]; total: number; terms: string[] }

export type TextIndex<Entry> = {
  /** Null takes it out. */
  set(id: string, entry: Entry | null): void
  /** Entries that have every word of the query. */
  find(query: string, limit: number, isShown: (entry: Entry) => boolean): Matches<Entry>
  /** With spaces between the indexed words that it runs together. */
  part(word: string): string
}

const WHOLE_WORD = 3
const WORD_START = 2
const INSIDE_A_WORD = 1
const IN_NAME = 3
const RANKS = 128
const SLOTS = 2 ** 24
const MOST_TERMS = 32

export function createTextIndex<Entry extends Indexed>(): TextIndex<Entry> {
  const vocabulary = createVocabulary()
  const slots = new Map<string, number>()
  const entries: (Entry | null)[] = []

  function file({ name, text }: Indexed, slot: number, change: Vocabulary['add']): void {
    for (const word of wordsOf(fold(name))) change(word, 'inName', slot)
    if (text) for (const word of wordsOf(fold(text))) change(word, 'inText', slot)
  }

  return {
    set(id, entry) {
      const slot = slots.get(id) ?? entries.length
      const old = entries[slot]
      if (!old && !entry) return
      slots.set(id, slot)
      entries[slot] = entry
      if (old?.name === entry?.name && old?.text === entry?.text) return
      if (old) file(old, slot, vocabulary.remove)
      if (entry) file(entry, slot, vocabulary.add)
    },

    find(query, limit, isShown) {
      const typed = wordsOf(fold(query)).slice(0, MOST_TERMS)
      const { matched, scores, terms } = score(vocabulary, typed, entries.length)
      // Packed into numbers, which the engine sorts without calling back.
      const order = new Float64Array(matched.length)
      let total = 0
      for (let at = 0; at < matched.length; at++) {
        const slot = matched[at]!
        const entry = entries[slot]!
        if (isShown(entry))
          order[total++] = (scores[slot]! * RANKS + entry.rank + 1) * SLOTS - 1 - slot
      }
      order.subarray(0, total).sort()
      const best: Entry[] = []
      for (let at = total - 1; at >= 0 && best.length < limit; at--)
        best.push(entries[SLOTS - 1 - (order[at]! % SLOTS)]!)
      return { best, total, terms }
    },

    part: (word) => partRunOn(vocabulary, fold(word)),
  }
}

/** An entry's score is the sum of its best match for each term. */
function score(
  vocabulary: Vocabulary,
  typed: readonly string[],
  size: number,
): { matched: number[]; scores: Uint8Array; terms: string[] } {
  const counts = new Uint8Array(size * 2)
  const termsMet = counts.subarray(0, size)
  const scores = counts.subarray(size)
  const terms: string[] = []
  let matched: number[] = []

  for (let round = 0; round < typed.length && (round === 0 || matched.length > 0); round++) {
    const term = typed[round]!
    let words = term.length === 1 ? vocabulary.startingWith(term) : vocabulary.containing(term)
    if (words.length > 0) terms.push(term)
    else {
      words = corrections(vocabulary, term)
      for (const word of words) terms.push(word.text)
    }

    const byPoints: number[][][] = [[], [], [], [], [], [], []]
    for (const { text, inName, inText } of words) {
      const fit =
        text.length === term.length
          ? WHOLE_WORD
          : text.startsWith(term)
            ? WORD_START
            : INSIDE_A_WORD
      if (inName.length > 0) byPoints[fit + IN_NAME]!.push(inName)
      // Two letters are inside some word of almost any note.
      if (fit !== INSIDE_A_WORD || term.length > 2) byPoints[fit]!.push(inText)
    }

    matched = []
    for (let points = byPoints.length - 1; points > 0; points--) {
      for (const holders of byPoints[points]!) {
        for (let at = 0; at < holders.length; at++) {
          const slot = holders[at]!
          if (termsMet[slot] !== round) continue
          termsMet[slot] = round + 1
          scores[slot]! += points
          matched.push(slot)
        }
      }
    }
  }
  return { matched, scores, terms }
}
