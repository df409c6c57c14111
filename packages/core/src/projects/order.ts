import { fold } from '../search/fold'

/** Blind to case and accents, with "App 2" before "App 10". Hermes builds a collator for every `localeCompare`. */
export function sortByName<Thing>(
  things: readonly Thing[],
  nameOf: (thing: Thing) => string,
): Thing[] {
  return things
    .map((thing) => ({ thing, key: fold(nameOf(thing)).replace(/\d+/g, padded) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ thing }) => thing)
}

function padded(digits: string): string {
  return digits.padStart(20, '0')
}
