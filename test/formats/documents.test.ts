import { detectType } from '@mortise/formats/detect'
import { specimenHtml } from '@mortise/formats/html/specimen'
import { fontOf, zipOf } from './made'
import { open, strictSource } from './open'
import { sample } from './samples'

const detect = (name, content) => detectType(strictSource(content), name)
const links = (...targets) =>
  targets.map((target, id) => `<Relationship Id="r${id}" Target="${target}"/>`).join('')

test.each([
  ['%PDF-1.7\n', 'application/pdf'],
  ['\xff\xd8\xff\xe0\0\x10JFIF', 'image/jpeg'],
  ['RIFF\n\0\0\0WEBPVP8 ', 'image/webp'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['<?xml version="1.0"?><!-- <a> --><svg/>', 'image/svg+xml'],
  ['ID3\x04\0\0', 'audio/mpeg'],
  ['RIFF\0\0\0\0WAVEfmt ', 'audio/wav'],
  ['\0\0\0\x20ftypM4A ', 'audio/mp4'],
  ['\0\0\0\x20ftypisom', 'video/mp4'],
  ['\0\0\0\x14ftypqt  ', 'video/quicktime'],
  ['BMW_KEY=1', 'text/plain'],
  ['OTTO=true', 'text/plain'],
  ['[default]\nregion=eu', 'text/plain'],
  ['{"a":1}\n{"a":2}\n', 'text/plain'],
  ['', 'text/plain'],
  ['\0\x01\x02', 'application/octet-stream'],
])('%j is %s', async (start, mime) => {
  expect((await detect('file', Buffer.from(start, 'latin1'))).mime).toBe(mime)
})

test.each(['json', 'p12', 'p8', 'cer', 'mobileprovision', 'zip', 'sqlite', 'ttf', 'docx'])(
  'an empty .%s is a damaged one',
  async (extension) => {
    await expect(open(`a.${extension}`, '')).rejects.toMatchObject({ code: 'corrupt' })
  },
)

test('a .env that holds a certificate stays text', async () => {
  const pem = Buffer.from(sample('rsa.pem').bytes).toString()
  expect((await detect('.env.production', `CERT="${pem}"`)).mime).toBe('text/plain')
})

test('an iWork file gives its picture, and its name says which app made it', async () => {
  const bytes = zipOf({ 'Index/Document.iwa': '', 'preview.jpg': Uint8Array.of(255, 216, 255) })
  expect((await detect('Talk.key', bytes)).mime).toBe('application/vnd.apple.keynote')
  expect((await open('Talk.key', bytes)).image).toBe('data:image/jpeg;base64,/9j/')
})

test('a Word file gives its paragraphs, up to a stated length', async () => {
  const paragraph = '<w:p><w:t>R&amp;D</w:t><w:tab/><w:t>caf&#xE9;</w:t></w:p>'
  const read = (times) => open('a', zipOf({ 'word/document.xml': paragraph.repeat(times) }))
  expect(await read(2)).toMatchObject({
    sections: [{ text: 'R&D\tcafé\nR&D\tcafé' }],
    notice: null,
  })
  expect((await read(20_000)).notice).toContain('only part')
})

test('slides come in the order shown', async () => {
  const { sections } = await open(
    'a',
    zipOf({
      'ppt/presentation.xml': '<p:sldId r:id="r1"/><p:sldId r:id="r0"/>',
      'ppt/_rels/presentation.xml.rels': links('slides/slide1.xml', 'slides/slide2.xml'),
      'ppt/slides/slide1.xml': '<a:t>End</a:t>',
      'ppt/slides/slide2.xml': '<a:t>Start</a:t>',
    }),
  )
  expect(sections).toEqual([
    { title: 'Slide 1', text: 'Start' },
    { title: 'Slide 2', text: 'End' },
  ])
})

test('sheets come as rows under their names', async () => {
  const { sections } = await open(
    'a',
    zipOf({
      'xl/workbook.xml': '<sheet name="Hosts" r:id="r0"/>',
      'xl/_rels/workbook.xml.rels': links('/xl/worksheets/sheet1.xml'),
      'xl/sharedStrings.xml': '<si><t>db</t></si><si><r><t>a</t></r><r><t>pi</t></r></si>',
      'xl/worksheets/sheet1.xml':
        '<row><c t="s"><v>1</v></c><c><v>443</v></c></row><row><c t="s"><v>0</v></c></row>',
    }),
  )
  expect(sections).toEqual([{ title: 'Hosts', text: 'api\t443\ndb' }])
})

test('a font gives its names and a specimen drawn from its own outlines', async () => {
  const font = await open('a', fontOf('Tenon Sans', 'a'))
  expect(font.name).toBe('Tenon Sans Bold')
  expect(font.details).toContainEqual({ label: 'Glyphs', value: '2' })
  expect(specimenHtml(font)).toMatch(/aria-label="abcdefg"[^>]*><path d="M0 0L250-700L500 0/)
  const icons = await open('a', fontOf('Icons', '\ue001'))
  expect(icons.specimen.lines).toMatchObject([[{ text: '\ue001', width: 600 }]])
})
