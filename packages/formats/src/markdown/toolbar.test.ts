import {
  cycleHeading,
  insertAttachments,
  insertTable,
  toggleChecklist,
  toggleCodeBlock,
  toggleQuote,
} from './toolbar'
import { continueOnReturn } from './typing'

const field = (marked) => ({
  text: marked.replace(/[‹›]/g, ''),
  selection: { start: marked.indexOf('‹'), end: marked.indexOf('›') - 1 },
})
const shown = ({ text, selection: { start, end } }) =>
  `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`
const addPhoto = (editing) => insertAttachments(editing, [{ id: '1', label: 'Photo' }])

test.each([
  ['‹›', '# ‹›', cycleHeading],
  ['a\n‹›b', 'a\n\n![Photo](attachment:1)\n\n‹›b', addPhoto],
  ['‹›\nb', '# ‹›\nb', cycleHeading],
  ['# Ti‹›tle', '## Ti‹›tle', cycleHeading],
  ['#‹›## Title', '‹›Title', cycleHeading],
  ['‹a\n\n  - b\n›c', '‹- [ ] a\n\n  - [ ] b›\nc', toggleChecklist],
  ['- [x] a‹›', 'a‹›', toggleChecklist],
  ['a‹a\n\nb›b', '‹> aa\n> \n> bb›', toggleQuote],
  ['> a‹›', 'a‹›', toggleQuote],
  ['‹›', '```\n‹›\n```\n', toggleCodeBlock],
  ['a\n‹x ``` y›\nb', 'a\n````\n‹x ``` y›\n````\nb', toggleCodeBlock],
  ['a\n```sh\n‹ls›\n```\nb', 'a\n‹ls›\nb', toggleCodeBlock],
  ['```\na\n‹b›\n```', '```\na\n‹b›\n```', toggleCodeBlock],
  ['a‹›a\nb', 'aa\n\n| ‹Name› | Value |\n| --- | --- |\n|  |  |\n\nb', insertTable],
  ['‹a,b\n1|2›', '| a | b |\n| --- | --- |\n| 1\\|2 |  |\n\n‹›', insertTable],
  ['‹kept› too\nb', 'kept too\n\n![Photo](attachment:1)\n\n‹›b', addPhoto],
])('%j becomes %j', (before, after, action) => {
  expect(shown(action(field(before)))).toBe(after)
})

test.each([
  ['- a‹›', '- a\n- ‹›'],
  ['  9. a‹›b', '  9. a\n  10. ‹›b'],
  ['- [x] a‹›\nb', '- [x] a\n- [ ] ‹›\nb'],
  ['> - a‹›', '> - a\n> - ‹›'],
  ['- a\n- [ ] ‹›', '- a\n\n‹›'],
  ['> a\n> ‹›', '> a\n\n‹›'],
  ['> - a\n> - ‹›', '> - a\n>\n> ‹›'],
  ['‹›- a', null],
  ['plain‹›', null],
  ['* * *‹›', null],
  ['```yaml\n- a‹›', null],
])('Return at %j gives %j', (before, after) => {
  const result = continueOnReturn(field(before), before.replace('‹›', '\n'))
  expect(result && shown(result)).toBe(after)
})

test('a paste stands as it is', () => {
  expect(continueOnReturn(field('- a‹›'), '- a\nb')).toBeNull()
})
