const SPACED = 'a-z0-9\\u00df-\\u00f6\\u00f8-\\u0dff\\u0f00-\\u1fff'
/** Thai, Lao, symbols, kana, Han, Hangul, and everything outside the basic plane, such as emoji. */
const UNSPACED = '\\u0e00-\\u0eff\\u2600-\\u27bf\\u3005\\u3040-\\u9fff\\uac00-\\udfff'

const WORD = new RegExp(`[${SPACED}]+`, 'g')
const RUN = new RegExp(`[${UNSPACED}]+`, 'g')
const LETTER = new RegExp(`[${SPACED}]`)

/** The distinct words of folded text. Where a script has no spaces, every character starts a word of two. */
export function wordsOf(folded: string): string[] {
  const words = new Set(folded.match(WORD))
  for (const run of folded.match(RUN) ?? []) {
    Array.from(run).forEach((character, at, all) => words.add(character + (all[at + 1] ?? '')))
  }
  return Array.from(words)
}

export function startsWord(folded: string, position: number): boolean {
  return !LETTER.test(folded.charAt(position - 1)) || !LETTER.test(folded.charAt(position))
}
