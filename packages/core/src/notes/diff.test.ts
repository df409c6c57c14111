import fc from 'fast-check'
import { diffLines } from './diff'

test('folds what is far from a change, and numbers the lines', () => {
  const before = Array.from({ length: 20 }, (_, at) => `line ${at + 1}`).join('\n')
  const { rows, ...counts } = diffLines(before, before.replace('line 10', 'ten\nand a half'))
  expect(counts).toEqual({ added: 2, removed: 1 })
  expect(rows.map((row) => `${row.kind[0]}${row.line ?? row.lines.length}`).join(' ')).toBe(
    'f6 s7 s8 s9 r10 a10 a11 s12 s13 s14 f7',
  )
})

test('holds both texts whole', () => {
  const line = fc.oneof({ arbitrary: fc.constantFrom('', '|---|', 'x'), weight: 200 }, fc.string())
  const text = fc.array(line, { maxLength: 400, size: 'max' }).map((lines) => lines.join('\n'))
  fc.assert(
    fc.property(text, text, (before, after) => {
      const lines = diffLines(before, after).rows.flatMap((row) => row.lines ?? row)
      const without = (kind) =>
        lines.flatMap((each) => (each.kind === kind ? [] : each.text)).join('\n')
      expect([without('added'), without('removed')]).toEqual([before, after])
    }),
    { seed: 1 },
  )
})

test('finds a few changes among 5,000 lines that all repeat', () => {
  const lines = fc.sample(fc.constantFrom('', '|---|', '- [ ]'), { numRuns: 5000, seed: 1 })
  const fewer = lines.filter((_, at) => at % 500 !== 7)
  expect(diffLines(lines.join('\n'), fewer.join('\n'))).toMatchObject({ added: 0, removed: 10 })
})
