import { execFile } from 'node:child_process'
import { readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'

const WORKSPACE = join(__dirname, '..')
const SOURCES = ['.', '../apps/mobile/src', '../packages'].map((path) => join(WORKSPACE, path))
const GENERATED = new Set(['node_modules', 'dist', '.expo'])

/** Each use has an export of its own, so tests can run while the preview does. */
export const exportFolder = (use: 'preview' | 'test' | 'benchmark'): string =>
  join(WORKSPACE, 'dist', use)

type Options = {
  signal?: AbortSignal
  /** With names and source maps, for a profile. */
  readable?: boolean
}

/** An export rather than `expo start`, which looks up a route to a public address. */
export async function buildPreview(
  folder: string,
  { signal, readable }: Options = {},
): Promise<void> {
  const flags = readable ? ['--no-minify', '--source-maps'] : []
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      folder,
      ...flags,
    ],
    {
      cwd: WORKSPACE,
      signal,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  )
}

function describeFiles(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name)
    if (entry.isFile()) return `${path} ${statSync(path).mtimeMs}`
    return entry.isDirectory() && !GENERATED.has(entry.name) ? describeFiles(path) : []
  })
}

/** Returns a function that runs `build` when a source file has changed since it last did. */
export function whenSourcesChange(build: () => Promise<void>): () => Promise<void> {
  let builtFrom = ''
  let latest = Promise.resolve()
  return () => {
    const sources = SOURCES.flatMap(describeFiles).join()
    if (sources !== builtFrom) latest = latest.then(build, build)
    builtFrom = sources
    return latest
  }
}
