import { hash } from 'node:crypto'
import { COPY_SCRIPT } from '@mortise/formats/html/copying'
import { htmlPage } from '@mortise/formats/html/page'
import { tableHtml } from '@mortise/formats/html/table'
import { textHtml } from '@mortise/formats/html/text'
import { treeHtml } from '@mortise/formats/html/tree'
import { LIMITS, SHOWN } from '@mortise/formats/limits'
import { open, openSample } from './open'

const pairs = ({ tree }) => tree.entries.map(([key, { text }]) => `${key}=${text}`)
const xmlPair = (key, text) => `<key>${key}</key><string>${text}</string>`

/** Each object is an array of the indexes of other objects. */
function binaryPlist(arrays) {
  const objects = arrays.map((refs) => Buffer.from([0xa0 + refs.length, ...refs]))
  let end = 8
  const offsets = objects.map(({ length }) => (end += length) - length)
  const trailer = Buffer.alloc(32)
  Object.assign(trailer, { 6: 1, 7: 1, 15: objects.length, 31: end })
  return Buffer.concat([Buffer.from('bplist00'), ...objects, Buffer.from(offsets), trailer])
}

describe('JSON', () => {
  test('keeps numbers as written, each value of a repeated key, and any key', async () => {
    const json = '{"a":1.10,"a":1e400,"a":null,"__proto__":"x","isLosslessNumber":true}'
    expect(pairs(await open('a', json))).toEqual([
      'a=1.10',
      'a=1e400',
      'a=null',
      '__proto__=x',
      'isLosslessNumber=true',
    ])
  })

  test('allows the comments and trailing commas of settings files', async () => {
    const json = '// top\n{ "url": "https://a/*b*/", /* "x": [ */ "n": 1, // end\n}'
    expect(pairs(await open('tsconfig.json', json))).toEqual(['url=https://a/*b*/', 'n=1'])
  })

  test.each(['{\n"token":\n hunter2}', '[1,\n2,\n/ 3]', '[\n\n,]'])(
    'names the line of the mistake in %j',
    async (json) => {
      await expect(open('a.json', json)).rejects.toMatchObject({
        code: 'corrupt',
        message: 'Line 3 isn’t valid JSON.',
      })
    },
  )

  test('folds a private key away', async () => {
    const html = treeHtml(await open('a.json', '{"key":"-----BEGIN PRIVATE KEY-----\\nMIG"}'))
    expect(html).toContain('<details><summary><b>key</b>: <i>Private key, hidden</i></summary>')
  })
})

describe('property lists', () => {
  test('dates and data have kinds of their own', async () => {
    const values = Object.fromEntries((await openSample('binary.plist')).tree.entries)
    expect(values).toMatchObject({ Saved: { kind: 'date' }, Blob: { kind: 'data' } })
  })

  test('OpenStep text opens', async () => {
    expect(pairs(await open('a.plist', '{ name = "a b"; }'))).toEqual(['name=a b'])
  })

  test('cyclic and exploding binary lists are refused', async () => {
    const doubling = (levels) => [...Array.from({ length: levels }, (_, n) => [n + 1, n + 1]), []]
    expect((await open('a', binaryPlist(doubling(10)))).tree.entries).toHaveLength(2)
    await expect(open('a', binaryPlist(doubling(60)))).rejects.toMatchObject({ code: 'limit' })
    await expect(open('a', binaryPlist([[1], [0]]))).rejects.toMatchObject({ code: 'corrupt' })
  })

  test('entities are never expanded', async () => {
    const xml = '<!DOCTYPE plist [<!ENTITY a "aaaa">]><plist><string>&a;</string></plist>'
    await expect(open('a.plist', xml)).rejects.toMatchObject({ code: 'corrupt' })
  })
})

test.each([
  ['a.json', '{"default":"a","404":"b","200":"c"}'],
  ['a.plist', '{ default = a; 404 = b; 200 = c; }'],
  [
    'a.plist',
    `<plist><dict>${xmlPair('default', 'a')}${xmlPair(404, 'b')}${xmlPair(200, 'c')}</dict></plist>`,
  ],
])('keys that look like numbers keep their place in %s', async (name, text) => {
  expect(pairs(await open(name, text))).toEqual(['default=a', '404=b', '200=c'])
})

test.each(['a.json', 'a.csv', 'a.crt', 'a.pdf'])('an empty %s says so', async (name) => {
  await expect(open(name, '')).rejects.toThrow('It is empty.')
})

test('a CSV in Excel’s Windows encoding says how to save it instead', async () => {
  const csv = Buffer.from('Name;Preis\r\nCafé;3,50\r\n', 'latin1')
  await expect(open('a.csv', csv)).rejects.toThrow('In Excel, save it as “CSV UTF-8”')
})

test.each([
  ['json', (n) => '['.repeat(n) + ']'.repeat(n)],
  ['plist', (n) => `<plist>${'<array>'.repeat(n)}${'</array>'.repeat(n)}</plist>`],
])('%s nests up to the limit', async (type, nested) => {
  expect((await open(`a.${type}`, nested(LIMITS.nesting))).type).toBe(type)
  for (const depth of [LIMITS.nesting + 1, 30_000]) {
    await expect(open(`a.${type}`, nested(depth))).rejects.toMatchObject({ code: 'limit' })
  }
})

test.each([
  ['decimal commas', 'a;b\n1,5;2,5\n3,5;4', { delimiter: ';' }],
  ['tabs', 'a, x\tb\n1, 2\t3', { columns: ['a, x', 'b'] }],
  ['semicolons only inside quotes', 'a,"b;c"\n1,"2;3"', { columns: ['a', 'b;c'] }],
  ['a separator line', 'sep=^\r\na^b\r\n1^2', { columns: ['a', 'b'] }],
  ['a title', 'Report,\n\na,b\n1,2\n,\n', { titles: ['Report'], rows: [['1', '2']] }],
  ['spaces after commas', 'a, b\n1, "x, ""y"""', { columns: ['a', 'b'], rows: [['1', 'x, "y"']] }],
  ['a comma ending every row', 'a,b,\n1,,', { columns: ['a', 'b'], rows: [['1', '']] }],
  ['one column', 'a\n007', { columns: ['a'], rows: [['007']] }],
  [
    'mixed line ends',
    'a,b\r\n1,2\n3,4\r',
    {
      rows: [
        ['1', '2'],
        ['3', '4'],
      ],
    },
  ],
  ['an open quote', 'a,b\n1,"2\n3,4', { notice: expect.stringContaining('quotation mark') }],
])('CSV with %s', async (_, text, expected) => {
  expect(await open('a.csv', text)).toMatchObject(expected)
})

describe('long files show a stated first part', () => {
  const value = 'é,]😀'.repeat(20)

  test.each([
    ['a.json', `{"list":[${`{"k":"${value}"},`.repeat(20_000)}0]}`],
    [
      'a.plist',
      `<plist><array>${`<dict><key>k</key><string>${value}</string></dict>`.repeat(20_000)}`,
    ],
  ])('%s', async (name, text) => {
    const html = treeHtml(await open(name, text))
    expect(html.includes('Showing the first 1 MB')).toBe(true)
    expect(html.split(value).length).toBeGreaterThan(4000)
  })

  test('many values and many rows', async () => {
    const tree = treeHtml(await open('a.json', `[${'1,'.repeat(50_000)}1]`))
    expect(tree.includes('Showing the first 20,000 values.')).toBe(true)
    const table = tableHtml(await open('a.csv', 'a,b\n'.repeat(50_000)))
    expect(table.includes('Showing the first 10,000 rows and 2 columns.')).toBe(true)
  })

  test.each(['utf8', 'utf16le'])('%s text is cut between characters', async (encoding) => {
    for (const lead of ['', 'a', 'ab', 'abc']) {
      const bytes = Buffer.from(`\ufeff${lead}${'😀'.repeat(SHOWN.textBytes / 4)}`, encoding)
      const { text, notice } = await open('a.txt', bytes)
      expect([text.slice(-2), notice]).toEqual(['😀', 'Showing the first 1 MB of this file.'])
    }
  })
})

test('a file’s content stays text in every page', async () => {
  const markup = "</div><script>alert(1)</script><img src='x'>"
  const pages = [
    treeHtml(await open('a.json', JSON.stringify({ [markup]: [markup] }))),
    tableHtml(await open('a.csv', `${markup}\n${markup},b\n${markup},2`)),
    textHtml(await open('a.txt', markup)),
  ]
  for (const html of pages) {
    expect(html).toContain('&lt;script&gt;')
    expect(html).toContain("default-src 'none'")
    expect(html).toContain(`script-src 'sha256-${hash('sha256', COPY_SCRIPT, 'base64')}'"`)
    expect(html.replace(`<script>${COPY_SCRIPT}`, '')).not.toMatch(/<script|<img|href/)
  }
})

test('a page allows only the script that it was given, and follows the text size', () => {
  const html = htmlPage({ title: 'a', body: '', textScale: 2, script: { nonce: 'ab', code: '1' } })
  expect(html).toMatch(
    /script-src \S+ 'nonce-ab'".*font-size:32px.*<script nonce="ab">1<\/script>/s,
  )
})

test.each([
  ['XML', `<plist><dict>${xmlPair('__proto__', 'a')}</dict></plist>`],
  ['OpenStep', '{ __proto__ = a; }'],
  [
    'binary',
    Buffer.from(
      'YnBsaXN0MDDRAQJZX19wcm90b19fUWEICxUAAAAAAAABAQAAAAAAAAADAAAAAAAAAAAAAAAAAAAAFw==',
      'base64',
    ),
  ],
])('a __proto__ key in a property list (%s) is named as the cause', async (_, plist) => {
  await expect(open('a.plist', plist)).rejects.toMatchObject({
    code: 'unsupported',
    message: expect.stringContaining('a key named __proto__'),
  })
})
