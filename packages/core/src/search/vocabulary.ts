/** A word, and the slots of the entries that have it in a name and in running text. */
export type Word = { text: string; inName: number[]; inText: number[] }

export type Place = 'inName' | 'inText'

/** Every distinct word, filed under each pair of letters in it, so that no lookup reads them all. */
export type Vocabulary = {
  add(text: string, place: Place, slot: number): void
  remove(text: string, place: Place, slot: number): void
  has(text: string): boolean
  containing(part: string): Word[]
  startingWith(part: string): Word[]
}

/** At position 0 the pair is the start of the word and its first letter. Two pairs may share a number. */
function pairAt(text: string, position: number): number {
  return (position === 0 ? 0 : text.charCodeAt(position - 1) << 13) ^ text.charCodeAt(position)
}

function takeOut<Member>(list: Member[], member: Member): void {
  const at = list.lastIndexOf(member)
  if (at < 0) return
  list[at] = list[list.length - 1]!
  list.pop()
}

export function createVocabulary(): Vocabulary {
  const words = new Map<string, Word>()
  const byPair = new Map<number, Word[]>()

  function learn(text: string): Word {
    const word = { text, inName: [], inText: [] }
    words.set(text, word)
    for (let at = 0; at < text.length; at++) {
      const filed = byPair.get(pairAt(text, at))
      if (!filed) byPair.set(pairAt(text, at), [word])
      else if (filed[filed.length - 1] !== word) filed.push(word)
    }
    return word
  }

  function underRarestPair(part: string, from: number): Word[] {
    let rarest: Word[] | undefined
    for (let at = from; at < part.length; at++) {
      const filed = byPair.get(pairAt(part, at)) ?? []
      if (!rarest || filed.length < rarest.length) rarest = filed
    }
    return rarest ?? []
  }

  return {
    add: (text, place, slot) => void (words.get(text) ?? learn(text))[place].push(slot),
    remove(text, place, slot) {
      const word = words.get(text)!
      takeOut(word[place], slot)
      if (word.inName.length + word.inText.length > 0) return
      words.delete(text)
      for (let at = 0; at < text.length; at++) takeOut(byPair.get(pairAt(text, at))!, word)
    },
    has: (text) => words.has(text),
    containing: (part) => underRarestPair(part, 1).filter((word) => word.text.includes(part)),
    startingWith: (part) => underRarestPair(part, 0).filter((word) => word.text.startsWith(part)),
  }
}
