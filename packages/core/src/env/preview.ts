import { SKIP_REASONS, type SkippedLine } from '@mortise/formats/env/read'
import { byName, inEffect, resolveScope, type Scope } from '../environments/scope'
import { type JobOptions, partOf } from '../lib/job'
import type { Base } from '../log/edits'
import type { FullItem } from '../log/item'
import { noticesFor } from '../secrets/hints'
import { inSlices } from '../vault/bulk'
import type { VaultContext } from '../vault/context'
import { readEnvText } from './source'

const CONFLICTS = {
  duplicateKey: 'This key is in the file more than once. The last value is used.',
  heldTwice: 'More than one secret has this name. Importing gives each of them this value.',
  twoDevices:
    'Changed on two devices. Importing replaces the value shown, and still offers the other.',
  unreadable:
    'The saved secret is unreadable. Importing moves it to Recently Deleted and adds this one.',
}

type ImportConflict = keyof typeof CONFLICTS

type ImportStatus = 'new' | 'changed' | 'same' | 'conflicting'

export type PreviewRow = {
  key: string
  /** The file's. A saved value is never in a preview. */
  value: string
  status: ImportStatus
  conflicts: ImportConflict[]
  /** Sentences to show with the row. */
  notices: string[]
  /** By secret id, the versions that the row was compared with. */
  bases: Record<string, Base>
}

export type ImportPreview = {
  scope: Scope
  rows: PreviewRow[]
  skipped: (SkippedLine & { message: string })[]
  counts: Record<ImportStatus, number>
  /** The keys to leave out unless the user says otherwise: those whose saved secret is unsettled. */
  leftOut: ReadonlySet<string>
}

export async function previewImport(
  context: VaultContext,
  target: Scope,
  text: string,
  job: JobOptions = {},
): Promise<ImportPreview> {
  const { log, platform } = context
  await log.items.listInSlices('secret', target.projectId, job)
  const scope = resolveScope(log, target)
  const file = await readEnvText(platform.clock, text, partOf(job, 0, 0.2))
  const saved = byName(inEffect(log.items.list('secret', scope.projectId), scope.environment))
  const counts = { new: 0, changed: 0, same: 0, conflicting: 0 }
  const leftOut = new Set<string>()

  function toRow(key: string, value: string, holders: FullItem<'secret'>[]): PreviewRow {
    const own = holders.filter(({ values }) => values.environment === scope.environment)
    const conflicts = conflictsOf(own)
    if (conflicts.length > 0) leftOut.add(key)
    if (file.duplicateKeys.has(key)) conflicts.push('duplicateKey')
    const same = alreadyHold(holders, value)
    const status =
      conflicts.length > 0 ? 'conflicting' : same ? 'same' : own.length > 0 ? 'changed' : 'new'
    counts[status]++
    const notices = conflicts.map((conflict) => CONFLICTS[conflict]).concat(noticesFor(value))
    if (!same && holders.length > own.length) notices.push('Overrides the shared secret.')
    const bases: PreviewRow['bases'] = {}
    for (const { id, unreadable, values } of own)
      if (!unreadable && values.value !== value) bases[id] = log.items.open('secret', id).base
    return { key, value, status, conflicts, notices, bases }
  }

  const rows = await inSlices(context, Array.from(file.entries), partOf(job, 0.2, 1), (slice) => {
    const ids = slice.flatMap(([key]) => saved.get(key) ?? []).map(({ id }) => id)
    const holders = byName(log.items.manyFull('secret', ids))
    return slice.map(([key, value]) => toRow(key, value, holders.get(key) ?? []))
  })
  const skipped = await inSlices(context, file.skipped, { signal: job.signal }, (slice) =>
    slice.map((line) => ({ ...line, message: SKIP_REASONS[line.reason] })),
  )
  return { scope, rows, skipped, counts, leftOut }
}

/** Whether the secrets of one name have this value and no other. */
export function alreadyHold(holders: readonly FullItem<'secret'>[], value: string): boolean {
  return (
    holders.length > 0 &&
    holders.every(
      ({ unreadable, conflicts, values }) =>
        !unreadable && !conflicts.includes('value') && values.value === value,
    )
  )
}

function conflictsOf(holders: readonly FullItem<'secret'>[]): ImportConflict[] {
  const found: ImportConflict[] = []
  if (holders.length > 1) found.push('heldTwice')
  if (holders.some(({ conflicts }) => conflicts.includes('value'))) found.push('twoDevices')
  if (holders.some(({ unreadable }) => unreadable)) found.push('unreadable')
  return found
}
