import { findConflicts, settleConflict } from '@mortise/formats/markdown/conflicts'
import fc from 'fast-check'
import { mergeHeads } from '../log/mergeHeads'
import { mergeLines } from './merge'

const text = (lines) => lines.replaceAll(',', '\n')
const merge = (...texts) => mergeLines(...texts.map(text))
const outline = (merged) =>
  merged.replace(/^([<=>])\1{6} .* \(\w+\)$/gm, '$1').replaceAll('\n', ',')

function settleAll(merged, keep) {
  const [conflict] = findConflicts(merged)
  return conflict ? settleAll(settleConflict(merged, { id: conflict.id, keep }), keep) : merged
}

test.each([
  ['distant edits', 'a,b,c', 'A,b,c', 'a,b,C', 'A,b,C'],
  ['neighbouring edits', 'a,b,c', 'A,b,c', 'a,B,c', 'A,B,c'],
  ['overlapping runs of the same edits', 'a,b,c', 'A,B,c', 'a,B,C', 'A,B,C'],
  ['an edit and an addition below it', 'a,b', 'a,B', 'a,b,c', 'a,B,c'],
  ['the same addition', 'a,b', 'A,b,c', 'a,b,c', 'A,b,c'],
  ['two edits of a line', 'a,b,c', 'a,x,c', 'a,y,c', 'a,<,x,=,y,>,c'],
  ['an edit of a deleted line', 'a,b,c', 'a,c', 'a,B,c', 'a,<,=,B,>,c'],
  ['blocks that share lines', 'a', 'a,s,x,m,p,e', 'a,s,y,m,q,e', 'a,s,<,x,=,y,>,m,<,p,=,q,>,e'],
  ['blocks that share only a blank line', 'a', 'a,x,,p', 'a,y,,q', 'a,<,x,,p,=,y,,q,>'],
  ['blank lines alone', 'a', 'a,', 'a,,', 'a,,'],
  ['deletions of one copy each', 'k,a,b,k', 'a,b,k', 'k,a,b', '<,=,k,>,a,b'],
  ['deletions of the same copy', 'k,a,b,k', 'a,b,k,c', 'a,b,k', 'a,b,k,c'],
  ['ticks on one copy each', 'k,a,k', 'K,a,k', 'k,a,K', 'K,a,K'],
  ['texts with no base', '', 'a,,x', 'a,,y', 'a,,<,x,=,y,>'],
])('merges %s', (_name, base, earlier, later, expected) => {
  expect(outline(merge(base, earlier, later))).toBe(expected)
})

const PASTED = '<<<<<<< HEAD,ours,=======,theirs,>>>>>>> main'

test('a pasted git conflict and a heading’s underline are only text', () => {
  expect(findConflicts(text(PASTED))).toEqual([])
  const merged = merge('a', PASTED, 'Title,=======,more')
  expect(settleAll(merged, 'this')).toBe(text(PASTED))
  expect(settleAll(merged, 'that')).toBe(text('Title,=======,more'))
})

test('a third version goes around the conflict, unless it is one of the two', () => {
  const two = merge('a', 'x', 'y')
  expect(outline(merge('a', two, 'z'))).toBe('<,<,x,=,y,>,=,z,>')
  expect(merge('a', two, 'x')).toBe(two)
})

const filler = fc.constantFrom('', '', '|---|', '```', 'same', '__proto__', ...PASTED.split(','))

test('either side comes back whole from a merge with no base', () => {
  const side = fc.array(filler.filter(Boolean), { minLength: 1, maxLength: 12 })
  fc.assert(
    fc.property(side, side, (one, other) => {
      const merged = mergeLines('', one.join('\n'), other.join('\n'))
      expect(settleAll(merged, 'this')).toBe(one.join('\n'))
      expect(settleAll(merged, 'that')).toBe(other.join('\n'))
    }),
    { numRuns: 500, seed: 1 },
  )
})

const step = fc.record({
  device: fc.nat(3),
  // Hearing of any earlier version, not only the latest, is what makes devices cross.
  hears: fc.array(fc.nat(5), { maxLength: 3 }),
  at: fc.nat(40),
  cut: fc.constantFrom(0, 0, 1, 2),
  move: fc.boolean(),
  padding: fc.array(filler, { maxLength: 3 }),
  keep: fc.constantFrom(null, null, 'both', 'this', 'that'),
})

test('a line is lost only if someone who saw it took it out', () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 3, maxLength: 24, size: 'max' }), (steps) => {
      const all = new Map([['100', { text: text('Title,=======,,same,'), replaces: [] }]])
      const versions = { text: (id) => all.get(id).text, replaces: (id) => all.get(id).replaces }
      const held = Array.from({ length: 4 }, () => new Set(['100']))
      const headsOf = (ids) =>
        ids.filter((id) => !ids.flatMap(versions.replaces).includes(id)).sort()
      const owed = new Set()

      for (const { device, hears, at, cut, move, padding, keep } of steps) {
        const heard = new Set(hears.map((back) => String(100 + Math.max(0, all.size - 1 - back))))
        for (const id of heard) {
          held[device].add(id)
          for (const parent of versions.replaces(id)) heard.add(parent)
        }
        const replaces = headsOf([...held[device]])
        const shown = mergeHeads(versions, replaces).text
        const lines = (keep ? settleAll(shown, keep) : shown).split('\n')
        const id = String(100 + all.size)
        const taken = lines.splice(at % (lines.length + 1), cut, `line ${id}`, ...padding)
        if (move) lines.push(...taken)
        for (const line of shown.split('\n')) if (!lines.includes(line)) owed.delete(line)
        const typedOver = !move && taken.length === 1 + padding.length
        if (typedOver) for (const line of taken) owed.delete(line)
        owed.add(`line ${id}`)
        all.set(id, { text: lines.join('\n'), replaces })
        held[device].add(id)
      }

      const merged = mergeHeads(versions, headsOf([...all.keys()]))
      const lines = settleAll(merged.text, 'both').split('\n')
      expect([...owed].filter((line) => !lines.includes(line))).toEqual([])
    }),
    { numRuns: 500, seed: 1 },
  )
})
