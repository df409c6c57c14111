import { execFile } from 'node:child_process'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'

export const APP = join(__dirname, '../..')
export const MODULES = join(APP, 'modules')

async function run(script: string, args: string[], cwd: string): Promise<string> {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    MORTISE_APPLE_TEAM_ID: 'ABCDE12345',
  }
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], {
    cwd,
    env,
    maxBuffer: 2 ** 26,
  })
  return stdout
}

export function expo(args: string[], cwd: string = APP): Promise<string> {
  return run(require.resolve('expo/bin/cli'), args, cwd)
}

export async function autolinking<Result>(
  command: 'resolve' | 'react-native-config' | 'verify',
  platform: 'apple' | 'android',
): Promise<Result> {
  const args = [command, '--platform', platform, '--json']
  return JSON.parse(await run(require.resolve('expo/bin/autolinking'), args, APP))
}

/** Relative to the folder of local modules. */
export function moduleSources(extension: '.swift' | '.kt'): string[] {
  return readdirSync(MODULES, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith(extension),
  )
}

/** One problem for each entry that only one list has. */
export function compare(
  what: string,
  found: readonly string[],
  wanted: readonly string[],
): string[] {
  return [
    ...new Set(
      found.filter((name) => !wanted.includes(name)).map((name) => `Unexpected ${what}: ${name}`),
    ),
    ...wanted.filter((name) => !found.includes(name)).map((name) => `Missing ${what}: ${name}`),
  ]
}
