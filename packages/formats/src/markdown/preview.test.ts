import fc from 'fast-check'
import { tickItem } from './checklist'
import { conflictLines } from './conflicts'
import { readPreviewMessage } from './messages'
import { previewHtml } from './preview'

const body = (...lines) =>
  /<main>(.*)<\/main>/s.exec(
    previewHtml(lines.flat().join('\n'), { images: new Map(), nonce: 'n' }),
  )[1]
const all = (html, pattern) => Array.from(html.matchAll(pattern), (match) => match[1])

test('HTML stays text, and nothing remote is referred to', () => {
  const html = body(
    '<script>alert(1)</script> <b onclick=x>',
    '![chart](https://example.org/a.png) [site](https://example.org/"x) [mail](mailto:a@example.org) deploy.sh',
    '- [ ] "><i>',
    '```"><u>',
    '</code>',
  )
  expect(html).not.toMatch(/<(script|b|i|u|img)\b|\s(href|src)=/)
  expect(html).toContain('aren’t loaded')
  expect(all(html, /data-url="(.*?)"/g)).toEqual([
    'https://example.org/a.png',
    'https://example.org/%22x',
  ])
})

test('a checkbox knows its line, also below and inside a conflict', () => {
  const html = body(
    '- [ ] a\r',
    '```',
    '- [ ] code',
    '```',
    conflictLines('k', ['> 1. [x] b'], []),
    '- [ ]',
  )
  expect(all(html, /data-line="(\d+)"/g)).toEqual(['0', '5', '8'])
})

test('a conflict inside a code block or a table leaves code as code and rows as rows', () => {
  const code = body('```sh', 'a', conflictLines('k', ['# x'], ['# y']), '```', 'after')
  expect(all(code, /<code>(.*?)<\/code>/gs)).toEqual(['a', '# x', '# y'])
  expect(all(code, /data-keep="(\w+)"/g)).toEqual(['this', 'that', 'both'])
  const table = body('| h |', '| --- |', conflictLines('k', ['| x |'], ['| y |']), '| z |')
  expect(all(table, /<td[^>]*>(.*?)</g)).toEqual(['x', 'y', 'z'])
})

test('every box that is drawn ticks its own line', () => {
  const piece = fc.constantFrom(
    '- ',
    '1. ',
    '[ ] ',
    '- [ ] ',
    '> ',
    '  ',
    '\t',
    '\n',
    '\n',
    '\r\n',
    'a',
    '```',
    '|',
    '===',
  )
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 25, size: 'max' }), (pieces) => {
      const text = pieces.join('')
      for (const [, line, label] of body(text).matchAll(/data-line="(\d+)" data-label="(.*?)"/g)) {
        const ticked = tickItem(text, {
          line: Number(line),
          label: label.replaceAll('&gt;', '>'),
          checked: true,
        })
        expect(all(body(ticked), /data-line="(\d+)"[^>]* checked/g)).toEqual([line])
      }
    }),
    { numRuns: 1000, seed: 1 },
  )
})

test('a tick from a stale preview follows its item, or does nothing', () => {
  const tick = { line: 0, label: 'b', checked: true }
  expect(tickItem('- [ ] a\n- [ ] b', tick)).toBe('- [ ] a\n- [x] b')
  expect(tickItem('- [ ] a', tick)).toBe('- [ ] a')
})

test.each([
  'not JSON',
  'null',
  '{"type":"link","url":"javascript:alert(1)"}',
  '{"type":"tick","line":-1,"label":"a","checked":true}',
  '{"type":"settle","id":"k","keep":"none"}',
  '{"type":"scroll","y":"1)"}',
])('the message %s is ignored', (json) => {
  expect(readPreviewMessage(json)).toBeNull()
})

test.each([
  { type: 'link', url: 'https://example.org/a' },
  { type: 'tick', line: 0, label: 'a', checked: false },
  { type: 'settle', id: 'k', keep: 'both' },
  { type: 'copy', text: 'ls' },
  { type: 'scroll', y: 40 },
])('a $type message is read', (message) => {
  expect(readPreviewMessage(JSON.stringify(message))).toEqual(message)
})
