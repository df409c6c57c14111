import { join } from 'node:path'
import { runInNewContext } from 'node:vm'
import { build } from 'esbuild'
import { fontOf } from './made'
import { OPTIONS } from './open'
import { SAMPLES } from './samples'

const PARSER = /node_modules\/(node-forge|plist|papaparse|opentype\.js|lossless-json|fflate)\//

/** Picks each library's build by the conditions and fields that Metro uses for a phone. */
function bundle(entry) {
  return build({
    absWorkingDir: join(__dirname, '../..'),
    entryPoints: [entry],
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    format: 'iife',
    globalName: 'bundled',
    bundle: true,
    write: false,
    metafile: true,
  })
}

/** The language itself, and only those globals that React Native and Expo add. */
function runAsOnPhone(code) {
  function Utf8Decoder(label = 'utf-8', options) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`)
    return new TextDecoder(label, options)
  }
  const setup = `self = window = globalThis
    delete globalThis.WebAssembly
    delete Array.prototype.toSorted`
  return runInNewContext(`${setup};${code};bundled`, {
    HermesInternal: {},
    TextDecoder: Utf8Decoder,
    TextEncoder,
    atob,
    btoa,
    setImmediate,
    ArrayBuffer,
    Uint8Array,
  })
}

test('readers need no Buffer, DOM, WebAssembly, WebCrypto or other encodings', async () => {
  const { outputFiles } = await bundle('dev/scripts/inspectFile.ts')
  const { inspectFile } = runAsOnPhone(outputFiles[0].text)
  const utf16 = new Uint8Array(Buffer.from('\ufeff<plist><string>é</string></plist>', 'utf16le'))
  for (const { name, bytes, password, expected } of [
    ...SAMPLES,
    { name: 'font', bytes: fontOf('Tenon', 'a'), expected: { type: 'font', facts: {} } },
    {
      name: 'utf16',
      bytes: utf16,
      expected: { type: 'plist', facts: { keys: [], contains: ['é'] } },
    },
  ]) {
    const { type, facts, error } = await inspectFile(bytes, name, { ...OPTIONS, password })
    expect({ name, type, facts, error }).toEqual({ name, ...expected })
  }
})

test.each([
  ['detect.ts', []],
  ['contents.ts', []],
  ['signing/summary.ts', []],
  ['html/tree.ts', []],
  ['html/table.ts', []],
  ['html/specimen.ts', []],
  ['signing/profile.ts', ['node-forge', 'plist']],
])('importing %s loads %j', async (module, expected) => {
  const entry = `packages/formats/src/${module}`
  const { inputs } = (await bundle(entry)).metafile
  const loaded = new Set([entry])
  for (const file of loaded) {
    for (const { path, kind } of inputs[file]?.imports ?? []) {
      if (kind !== 'dynamic-import') loaded.add(path)
    }
  }
  const parsers = [...loaded].flatMap((path) => PARSER.exec(path)?.[1] ?? [])
  expect(new Set(parsers)).toEqual(new Set(expected))
})
