import { straightenInCode } from './typing'

const field = (before, after = '') => ({
  text: before + after,
  selection: { start: before.length, end: before.length },
})

test.each([
  ['echo ', 'echo “', 'echo "'],
  ["echo 'a", "echo 'a’", "echo 'a'"],
  ['git push -', 'git push —', 'git push --'],
])('in a code block, %j then %j gives %j', (before, typed, meant) => {
  expect(straightenInCode(field(`~~~\n${before}`, '\n~~~'), `~~~\n${typed}\n~~~`)).toEqual(
    field(`~~~\n${meant}`, '\n~~~'),
  )
})

test.each([
  ['prose', 'It', 'It’'],
  ['prose below a code block', '~~~\nls\n~~~\nIt', '~~~\nls\n~~~\nIt’'],
  ['a paste', '~~~\n', '~~~\necho “a”'],
  ['a long dash that was meant', '~~~\n# ', '~~~\n# —'],
  ['a deletion', '~~~\n“a', '~~~\n“'],
  ['a deleted hyphen', '~~~\n—-', '~~~\n—'],
])('%s stands as typed', (_what, before, typed) => {
  expect(straightenInCode(field(before), typed)).toBeNull()
})
