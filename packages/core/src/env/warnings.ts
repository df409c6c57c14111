import type { EnvReader } from '@mortise/formats/env/spell'
import type { EnvTrouble } from '@mortise/formats/env/write'
import { countOf } from '../lib/words'
import type { LogHealth } from '../log/indexer'

type Cause = EnvTrouble | 'unreadable' | 'twoDevices'

/** `name` is null when it can't be known which secrets are affected. */
export type ExportWarning = { name: string | null; cause: Cause | 'unseen'; message: string }

const TOOLS = { node: 'Node', expand: 'dotenv-expand', python: 'python-dotenv', shell: 'A shell' }

export function exportWarning(name: string, cause: Cause, reader: EnvReader | null): ExportWarning {
  return { name, cause, message: sentence(name, cause, reader ? TOOLS[reader] : 'Other tools') }
}

const UNSEEN: Record<keyof LogHealth, string> = {
  unreadable: 'can’t read',
  newer: 'needs a newer Mortise to see',
  missing: 'is still waiting for',
  unindexed: 'is still taking in',
}

/** A change that isn't shown may have added or overridden any secret. */
export function unseenWarnings(health: LogHealth): ExportWarning[] {
  return (Object.keys(UNSEEN) as (keyof LogHealth)[])
    .filter((kind) => health[kind] > 0)
    .map((kind) => ({
      name: null,
      cause: 'unseen',
      message: `This device ${UNSEEN[kind]} ${countOf(health[kind], 'change')}, so a secret may be missing or out of date.`,
    }))
}

function sentence(name: string, cause: Cause, tool: string): string {
  switch (cause) {
    case 'unreadable':
      return `${name} is left out, because it can’t be read. Earlier versions are in History.`
    case 'twoDevices':
      return `${name} was changed on two devices. This is the later of its values.`
    case 'notAKey':
      return `“${name}” is left out, because it can’t be a .env key. Rename it, or share as JSON.`
    case 'notText':
      return `${name} is left out, because a .env file can’t hold one of its characters. JSON can.`
    case 'notAShellName':
      return `${name} is left out, because a shell can’t have a variable of that name.`
    case 'shellReserved':
      return `${name} is left out, because a shell keeps that name for itself.`
    case 'keyIgnored':
      return `${tool} will ignore a key named ${name}.`
    case 'carriageReturn':
      return `${tool} will misread the carriage return in ${name}.`
    case 'expansion':
      return `${tool} will change ${name}, because of a dollar sign that can’t be escaped for it.`
    case 'quoting':
      return `${tool} will misread ${name}, because no quotes that it knows can hold this value.`
    case 'finalBackslash':
      return `${tool} 1.2.2 and earlier will skip ${name}, because it ends with a backslash.`
  }
}
