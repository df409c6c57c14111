import fc from 'fast-check'
import { splitAddress } from './address'
import { recogniseLink, repositoryName, repositoryPage } from './recognise'

test.each([
  ['https://github.com/o/r', 'https://github.com/o/r'],
  [' github.com/o/r/\n', 'https://github.com/o/r/'],
  ['git@github.com:o/r.git', 'https://github.com/o/r'],
  ['ssh://git@github.com/o/r.git', 'https://github.com/o/r'],
  ['HTTPS://www.GitHub.com/o/r/pull/7?w=1#top', 'https://www.GitHub.com/o/r/pull/7?w=1#top'],
])('%j is a repository', (typed, href) => {
  expect(recogniseLink(typed)).toEqual({ kind: 'repo', label: 'o/r', href })
})

test.each([
  ['https://apps.apple.com/fr/app/caf%C3%A9-finder/id123', 'appStore', 'Café Finder'],
  ['itunes.apple.com/app/id123', 'appStore', 'App Store'],
  ['https://apps.apple.com/us/developer?x=/app/', 'web', 'apps.apple.com/us/developer'],
  ['https://apps.apple.com.example.org/app/x', 'web', 'apps.apple.com.example.org/app/x'],
  ['https://notgithub.com/o/r', 'web', 'notgithub.com/o/r'],
  ['https://gіthub.com/o/r', 'web', 'gіthub.com/o/r'],
  ['https://github.com@example.org/o/r', 'web', 'example.org/o/r'],
  ['https://github.com/o/r/../../x/y', 'web', 'github.com/o/r/../../x/y'],
  ['https://github.com/settings/tokens', 'web', 'github.com/settings/tokens'],
  ['https://me:hunter2@www.example.org/?token=abc', 'web', 'example.org'],
  ['localhost:3000/100%', 'web', 'localhost:3000/100%'],
])('%s is %s and opens', (typed, kind, label) => {
  expect(recogniseLink(typed)).toEqual({ kind, label, href: expect.stringMatching(/^https?:\/\//) })
})

test.each([
  'javascript:alert(1)',
  'javascript:1',
  'javascript://github.com/o/r',
  'ftp://github.com/o/r',
  'file:///notes.txt',
  'mailto:me@example.org',
  'github.com@example.org/o/r',
  'https://example.org\\@github.com/o/r',
  'https://git\nhub.com/o/r',
  'https://example.org/\u202egpj.exe',
  'two words',
  '',
])('%j does not open', (typed) => {
  expect(recogniseLink(typed)).toMatchObject({ kind: 'web', href: null })
})

test('reads the host that a browser would', () => {
  const piece = fc.constantFrom(
    'github.com',
    'example.org',
    '@',
    ':',
    '/',
    '\\',
    '?',
    '#',
    '.',
    ' ',
  )
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 7 }), (pieces) => {
      const { href } = recogniseLink(`https://${pieces.join('')}`)
      fc.pre(href !== null)
      expect(splitAddress(href).host).toBe(new URL(href).hostname)
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test('a clone address of another host is named, though it does not open', () => {
  expect(recogniseLink('git@gitlab.com:team/app.git')).toEqual({
    kind: 'web',
    label: 'gitlab.com/team/app',
    href: null,
  })
})

test('pages of one repository are told apart', () => {
  const typed = ['github.com/o/r/', 'github.com/o/r/actions?token=x', 'github.com/o/r/pull/7/']
  expect(typed.map(repositoryPage)).toEqual(['', 'actions', 'pull/7'])
})

test('a repository can be given as owner/name', () => {
  const typed = ['vercel/next.js', 'gitlab.com/o', 'o/..', 'o']
  expect(typed.map(repositoryName)).toEqual(['vercel/next.js', null, null, null])
})
