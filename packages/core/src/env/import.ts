import { randomUuid } from '../crypto/ids'
import { byName, inEffect, listEnvironment, ownedBy, type Scope } from '../environments/scope'
import type { JobOptions } from '../lib/job'
import { countOf } from '../lib/words'
import { changeFields, createItem, setDeleted, type Edit } from '../log/edits'
import type { FullItem } from '../log/item'
import type { Receipt } from '../log/writer'
import { guessKind } from '../secrets/hints'
import { commitFresh, inSlices } from '../vault/bulk'
import type { VaultContext } from '../vault/context'
import { alreadyHold, type ImportPreview, type PreviewRow } from './preview'

/** The rows that an import would write. */
export function chosenRows(
  preview: ImportPreview,
  leftOut: ReadonlySet<string> = preview.leftOut,
): PreviewRow[] {
  return preview.rows.filter(({ key, status }) => status !== 'same' && !leftOut.has(key))
}

export async function importRows(
  context: VaultContext,
  scope: Scope,
  rows: readonly PreviewRow[],
  job: JobOptions = {},
): Promise<Receipt | null> {
  const { log } = context
  const { projectId, environment } = scope
  const { receipt } = await commitFresh(context, [projectId], job, async (planning) => {
    const all = await log.items.listInSlices('secret', projectId, planning)
    const saved = byName(inEffect(all, environment))
    const written = await inSlices(context, rows, planning, (slice) => {
      const ids = slice.flatMap(({ key }) => saved.get(key) ?? []).map(({ id }) => id)
      const holders = byName(log.items.manyFull('secret', ids))
      return slice
        .map((row) => ({ row, edits: editsFor(context, scope, row, holders.get(row.key) ?? []) }))
        .filter(({ edits }) => edits.length > 0)
    })
    const what = written.length === 1 ? written[0]!.row.key : countOf(written.length, 'secret')
    const edits = written.flatMap((each) => each.edits)
    if (edits.length > 0) edits.push(...listEnvironment(log, scope))
    return { summary: `Imported ${what}${environment ? ` into ${environment}` : ''}`, edits }
  })
  return receipt
}

/**
 * `holders` are the secrets that have the name now. A version that the preview didn't see is not
 * replaced, so it is offered beside the imported one.
 */
function editsFor(
  { platform }: VaultContext,
  { projectId, environment }: Scope,
  { key, value, bases, conflicts }: PreviewRow,
  holders: readonly FullItem<'secret'>[],
): Edit[] {
  if (alreadyHold(holders, value)) return []
  const own = ownedBy(holders, environment)
  const edits = own.flatMap((secret) => {
    if (secret.unreadable) return conflicts.includes('unreadable') ? setDeleted(secret, true) : []
    if (secret.values.value === value) return []
    return changeFields(secret, { values: {}, base: bases[secret.id] ?? {} }, { value })
  })
  if (own.some(({ unreadable }) => !unreadable)) return edits
  return edits.concat(
    createItem(
      { entity: 'secret', id: randomUuid(platform.crypto), projectId },
      { name: key, value, kind: guessKind(key, value), environment },
    ),
  )
}
