import type { EnvReader } from '@mortise/formats/env/spell'
import {
  writeEnv,
  writeEnvExample,
  writeEnvForAll,
  writeEnvJson,
  type EnvEntry,
  type WrittenFile,
} from '@mortise/formats/env/write'
import { byName, inEffect, type Scope } from '../environments/scope'
import type { JobOptions } from '../lib/job'
import { titleOf, type Item } from '../log/item'
import { openAll } from '../vault/bulk'
import type { VaultContext } from '../vault/context'
import { exportWarning, unseenWarnings, type ExportWarning } from './warnings'

export const EXPORT_FORMAT_LABELS = { env: '.env', example: '.env.example', json: 'JSON' }

export type ExportRequest = Scope & {
  format: keyof typeof EXPORT_FORMAT_LABELS
  /** A selection, in place of all that is in effect in the environment. */
  ids?: readonly string[]
}

export type TextFile = { name: string; mime: string; text: string }

export type EnvExport =
  | { status: 'duplicates'; duplicates: { name: string; ids: string[]; message: string }[] }
  /** Ask what will read the file, call `setReader`, and export again. */
  | { status: 'needsReader' }
  | {
      status: 'ready'
      file: TextFile
      count: number
      /** Null when the file is the same for every reader. */
      reader: EnvReader | null
      /** To show before anything is copied or shared. */
      warnings: ExportWarning[]
    }

export async function exportSecrets(
  context: VaultContext,
  request: ExportRequest,
  job: JobOptions = {},
): Promise<EnvExport> {
  const project = context.log.items.get('project', request.projectId)
  const all = await context.log.items.listInSlices('secret', request.projectId, job)
  const ids = request.ids && new Set(request.ids)
  const listed = ids ? all.filter(({ id }) => ids.has(id)) : inEffect(all, request.environment)
  const warnings = unseenWarnings(context.log.index.health())

  function ready({ text, count, troubles }: WrittenFile, reader: EnvReader | null): EnvExport {
    for (const { key, trouble } of troubles) warnings.push(exportWarning(key, trouble, reader))
    const file = { ...fileKind(request, titleOf(project)), text }
    return { status: 'ready', file, count, reader, warnings }
  }

  if (request.format === 'example') {
    for (const secret of listed)
      if (!secret.values.name) warnings.push(exportWarning(titleOf(secret), 'unreadable', null))
    return ready(writeEnvExample(Array.from(byName(listed).keys())), null)
  }

  const duplicates = Array.from(byName(listed))
    .filter(([, holders]) => holders.length > 1)
    .map(([name, holders]) => ({
      name,
      ids: holders.map(({ id }) => id),
      message: duplicateAdvice(name, holders),
    }))
  if (duplicates.length > 0) return { status: 'duplicates', duplicates }

  const entries: EnvEntry[] = []
  for (const secret of await openAll(context, listed, job)) {
    const cause = secret.unreadable
      ? 'unreadable'
      : secret.conflicts.includes('value') && 'twoDevices'
    if (cause) warnings.push(exportWarning(titleOf(secret), cause, null))
    if (!secret.unreadable) entries.push([secret.values.name, secret.values.value])
  }
  const forAll = request.format === 'json' ? writeEnvJson(entries) : writeEnvForAll(entries)
  if (forAll) return ready(forAll, null)
  const reader = project.values.envReader
  return reader ? ready(writeEnv(entries, reader), reader) : { status: 'needsReader' }
}

function duplicateAdvice(name: string, holders: readonly Item<'secret'>[]): string {
  return new Set(holders.map(({ values }) => values.environment)).size > 1
    ? `${name} is selected in more than one environment. Select only one.`
    : `More than one secret is named ${name}. Rename or delete all but one.`
}

function fileKind({ format, environment }: ExportRequest, project: string): Omit<TextFile, 'text'> {
  const suffix = environment === null ? '' : `.${environment}`
  const names = { env: `.env${suffix}`, example: '.env.example', json: `${project}${suffix}.json` }
  return {
    name: names[format].replace(/[\s/\\:*?"<>|]+/g, '-'),
    mime: format === 'json' ? 'application/json' : 'text/plain',
  }
}
