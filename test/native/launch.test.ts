import { join } from 'node:path'
import { build } from 'esbuild'

const ON_FIRST_USE = [
  'fflate',
  'markdown-it',
  'node-forge',
  'opentype.js',
  'papaparse',
  'plist',
  'react-native-pdf',
  'react-native-webview',
]

/** The libraries that the phone's entry point reaches through the project's own code. */
async function librariesReached({ lazily }) {
  const found = new Set()
  function resolve({ path, kind }) {
    if (kind === 'dynamic-import' && !lazily) return { external: true }
    if (kind === 'entry-point' || /^(\.|@mortise\/)/.test(path)) return undefined
    found.add(path.split('/')[0])
    return { external: true }
  }
  await build({
    entryPoints: [join(__dirname, '../../apps/mobile/index.ts')],
    bundle: true,
    write: false,
    plugins: [{ name: 'libraries', setup: (bundle) => bundle.onResolve({ filter: /./ }, resolve) }],
  })
  return ON_FIRST_USE.filter((name) => found.has(name))
}

test('heavy parsers and viewers load on first use, not at launch', async () => {
  expect(await librariesReached({ lazily: true })).toEqual(ON_FIRST_USE)
  expect(await librariesReached({ lazily: false })).toEqual([])
})
