import { LCS, type ILCSResult } from 'node-diff3'

/** Lines `start` up to `end` of the old text give way to `lines`. */
export type Hunk = { start: number; end: number; lines: string[] }

/** The places of the same line in two texts. */
type Pair = { a: number; b: number }

/** Among repeated lines the cost of an exact diff is quadratic, so it sees this many at a time. */
const WINDOW = 128

/** What turns one text into the other, in order. */
export function findHunks(before: readonly string[], after: readonly string[]): Hunk[] {
  const inBefore = new Set(before)
  const inAfter = new Set(after)
  const pairs = pairAmong(
    before,
    after,
    (line) => inBefore.has(line) && inAfter.has(line),
    pairLines,
  )
  pairs.push({ a: before.length, b: after.length })
  const hunks: Hunk[] = []
  let start = 0
  let next = 0
  for (const { a, b } of pairs) {
    if (a > start || b > next) hunks.push({ start, end: a, lines: after.slice(next, b) })
    start = a + 1
    next = b + 1
  }
  return hunks
}

/** Lines that each text has once are paired first, so that blank lines and table rules can't mislead. */
function pairLines(left: string[], right: string[]): Pair[] {
  const [onceLeft, onceRight] = [uniqueness(left), uniqueness(right)]
  const anchors = pairAmong(
    left,
    right,
    (line) => onceLeft.get(line)! && onceRight.get(line)!,
    longestCommon,
  )
  const pairs: Pair[] = []
  let a = 0
  let b = 0

  function pairUpTo(end: Pair): void {
    while (a < end.a && b < end.b && left[a] === right[b]) pairs.push({ a: a++, b: b++ })
    let { a: lastA, b: lastB } = end
    for (; lastA > a && lastB > b && left[lastA - 1] === right[lastB - 1]; lastA--) lastB--
    while (a < lastA && b < lastB) {
      if (left[a] === right[b]) pairs.push({ a: a++, b: b++ })
      else pairWindow(Math.min(lastA, a + WINDOW), Math.min(lastB, b + WINDOW))
    }
    while (lastA < end.a) pairs.push({ a: lastA++, b: lastB++ })
    a = end.a + 1
    b = end.b + 1
  }

  function pairWindow(endA: number, endB: number): void {
    const found = longestCommon(left.slice(a, endA), right.slice(b, endB))
    // Pairs near a window's edge were chosen without seeing what follows.
    if (endA - a === WINDOW || endB - b === WINDOW) found.length = Math.ceil(found.length * 0.75)
    for (const pair of found) pairs.push({ a: a + pair.a, b: b + pair.b })
    a = found.length > 0 ? pairs.at(-1)!.a + 1 : endA
    b = found.length > 0 ? pairs.at(-1)!.b + 1 : endB
  }

  for (const anchor of anchors) {
    pairUpTo(anchor)
    pairs.push(anchor)
  }
  pairUpTo({ a: left.length, b: right.length })
  return pairs
}

/** Pairs only the wanted lines, and gives their places in the whole texts. */
function pairAmong(
  left: readonly string[],
  right: readonly string[],
  isWanted: (line: string) => boolean,
  pair: (left: string[], right: string[]) => Pair[],
): Pair[] {
  const placesIn = (lines: readonly string[]): number[] =>
    lines.map((_, at) => at).filter((at) => isWanted(lines[at]!))
  const [inLeft, inRight] = [placesIn(left), placesIn(right)]
  return pair(
    inLeft.map((at) => left[at]!),
    inRight.map((at) => right[at]!),
  ).map(({ a, b }) => ({ a: inLeft[a]!, b: inRight[b]! }))
}

function uniqueness(lines: readonly string[]): Map<string, boolean> {
  const once = new Map<string, boolean>()
  for (const line of lines) once.set(line, !once.has(line))
  return once
}

function longestCommon(left: string[], right: string[]): Pair[] {
  const pairs: Pair[] = []
  for (let link: ILCSResult = LCS(left, right); link.chain; link = link.chain)
    pairs.push({ a: link.buffer1index, b: link.buffer2index })
  return pairs.reverse()
}
