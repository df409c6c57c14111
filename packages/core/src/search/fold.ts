/** From `folded` on, the folded text runs in step with the original from `original` on. */
type Shift = { folded: number; original: number }

export type Folded = { text: string; shifts: Shift[] }

/** A character that may need folding, with the parts of a decomposed Hangul or kana syllable. */
const UNUSUAL =
  /(?:[\ud800-\udbff][\udc00-\udfff]|[\u0080-\u4dff\ua000-\uffff])[\u1160-\u11ff\uff9e\uff9f]*(?:\u3099|\u309a)?/g
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and emoji variation. */
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\ufe0f/g
/** Letters that Unicode doesn't take apart. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
}

const known = new Map<string, string>()

function foldCharacter(character: string): string {
  let folded = known.get(character)
  if (folded === undefined) {
    const bare = character.normalize('NFKD').toLowerCase().replace(ACCENTS, '').normalize('NFC')
    known.set(character, (folded = PLAIN[bare] ?? bare))
  }
  return folded
}

/** Without case, accents or width. */
export function fold(text: string): string {
  return text.replace(UNUSUAL, foldCharacter).toLowerCase()
}

/** The same, with what it takes to find the way back. */
export function foldTracked(original: string): Folded {
  const shifts: Shift[] = []
  let growth = 0
  const text = original.replace(UNUSUAL, (character: string, at: number) => {
    const folded = foldCharacter(character)
    if (folded.length !== character.length) {
      const end = at + character.length
      growth += folded.length - character.length
      shifts.push({ folded: end + growth, original: end })
    }
    return folded
  })
  return { text: text.toLowerCase(), shifts }
}

export function originalPosition({ shifts }: Folded, position: number): number {
  let low = 0
  for (let high = shifts.length; low < high;) {
    const middle = (low + high) >> 1
    if (shifts[middle]!.folded <= position) low = middle + 1
    else high = middle
  }
  const { folded, original } = shifts[low - 1] ?? { folded: 0, original: 0 }
  return Math.min(original + position - folded, shifts[low]?.original ?? Infinity)
}
