import { MARKER, reveals } from './marker'

const TEXTS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-16LE': (text) => Buffer.from(text, 'utf16le'),
  'UTF-16BE': (text) => Buffer.from(text, 'utf16le').swap16(),
  capitals: (text) => Buffer.from(text.toUpperCase()),
}

test.each(Object.keys(TEXTS))('the search finds %s in each encoding and alignment', (name) => {
  const encoded = (text) =>
    ['', '#', '##'].flatMap((before) => {
      const bytes = Buffer.concat([Buffer.from(before), TEXTS[name](`<${text}>`)])
      const texts = ['hex', 'base64', 'base64url'].map((encoding) => bytes.toString(encoding))
      return [bytes, JSON.stringify(bytes), ...texts]
    })
  expect(encoded(MARKER).filter((value) => !reveals(value))).toEqual([])
  expect(encoded(MARKER.replace('c', 'k')).filter((value) => reveals(value))).toEqual([])
})

test('the search looks into names, maps and the causes of errors', () => {
  expect(reveals([{ [MARKER]: 1 }])).toBe(true)
  expect(reveals(new Map([['name', new Set([MARKER])]]))).toBe(true)
  expect(reveals(new Error('Outer', { cause: new Error(MARKER) }))).toBe(true)
})
