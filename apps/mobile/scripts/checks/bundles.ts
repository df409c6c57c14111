import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expo } from './expo'

/** Source maps name files from the root of the repository. */
const NEVER_SHIPPED = /^\/(dev|test|packages\/node|apps\/(server|benchmark))\/|\.(test|spec)\.tsx?$/

// Hermes has no compiler for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []

export async function checkBundles(): Promise<string[]> {
  const output = await mkdtemp(join(tmpdir(), 'mortise-bundles-'))
  try {
    await expo([
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      output,
      ...BYTECODE,
    ])
    const problems: string[] = []
    for (const system of ['ios', 'android']) {
      const sources = await sourcesIn(join(output, '_expo/static/js', system))
      if (!sources.includes('/apps/mobile/index.ts'))
        problems.push(`The ${system} bundle lacks the entry point`)
      for (const source of sources)
        if (NEVER_SHIPPED.test(source)) problems.push(`The ${system} bundle holds ${source}`)
    }
    return problems
  } finally {
    await rm(output, { recursive: true, force: true })
  }
}

async function sourcesIn(folder: string): Promise<string[]> {
  const maps = (await readdir(folder)).filter((name) => name.endsWith('.map'))
  const texts = await Promise.all(maps.map((name) => readFile(join(folder, name), 'utf8')))
  return texts.flatMap((text) => JSON.parse(text).sources)
}
