import { randomUuid } from '../crypto/ids'
import { byName, listEnvironment, ownedBy, resolveScope, type Scope } from '../environments/scope'
import { MortiseError } from '../lib/errors'
import type { JobOptions } from '../lib/job'
import { countOf } from '../lib/words'
import { createItem, setDeleted, setFields, type Edit } from '../log/edits'
import { titleOf, type FullItem } from '../log/item'
import type { Receipt } from '../log/writer'
import { commitFresh, inSlices } from '../vault/bulk'
import type { VaultContext } from '../vault/context'

export type Transfer = {
  mode: 'move' | 'copy'
  projectId: string
  ids: readonly string[]
  to: Scope
}

const OBSTACLES = {
  alreadyThere: 'It is already there.',
  nameTaken: 'A secret with this name is already there.',
  selectedTwice: 'More than one of the selected secrets has this name.',
  conflict: 'It was changed on two devices. Pick a version first.',
  unreadable: 'It is unreadable.',
}

type Obstacle = keyof typeof OBSTACLES

/** A skipped secret stays as it was, and so does whatever was in its way. */
export type TransferResult = {
  receipt: Receipt | null
  skipped: { id: string; name: string; reason: Obstacle; message: string }[]
}

export async function transferSecrets(
  context: VaultContext,
  transfer: Transfer,
  job: JobOptions = {},
): Promise<TransferResult> {
  const projects = [transfer.projectId, transfer.to.projectId]
  const { plan, receipt } = await commitFresh(context, projects, job, (planning) =>
    planTransfer(context, transfer, planning),
  )
  return { receipt, skipped: plan.skipped }
}

async function planTransfer(
  context: VaultContext,
  { mode, projectId, ids, ...transfer }: Transfer,
  job: JobOptions,
): Promise<{ summary: string; edits: Edit[]; skipped: TransferResult['skipped'] }> {
  const { log, platform } = context
  const to = resolveScope(log, transfer.to)
  const { environment } = to
  const project = log.items.get('project', to.projectId)
  if (project.deleted) throw new MortiseError('notFound', `${titleOf(project)} has been deleted.`)

  const wanted = new Set(ids)
  const selected = log.items.list('secret', projectId).filter(({ id }) => wanted.has(id))
  const namesakes = byName(selected)
  const taken = byName(ownedBy(log.items.list('secret', to.projectId), environment))
  const sameProject = projectId === to.projectId
  const keepsItem = sameProject && mode === 'move'

  function obstacleTo({ values, unreadable, conflicts }: FullItem<'secret'>): Obstacle | null {
    if (unreadable) return 'unreadable'
    if (sameProject && values.environment === environment) return 'alreadyThere'
    if (taken.has(values.name)) return 'nameTaken'
    if (namesakes.get(values.name)!.length > 1) return 'selectedTwice'
    // A new item would hold one of the two versions, and so choose for the user.
    return conflicts.length > 0 && !keepsItem ? 'conflict' : null
  }

  function editsFor(secret: FullItem<'secret'>): Edit[] {
    if (keepsItem) return [setFields(secret, { environment })]
    const copy = createItem(
      { entity: 'secret', id: randomUuid(platform.crypto), projectId: to.projectId },
      { ...secret.values, environment },
    )
    return mode === 'move' ? [copy, setDeleted(secret, true)] : [copy]
  }

  const skipped: TransferResult['skipped'] = []
  const names: string[] = []
  const inOrder = selected.map(({ id }) => id)
  const edits = await inSlices(context, inOrder, job, (slice) =>
    log.items.manyFull('secret', slice).flatMap((secret) => {
      const name = titleOf(secret)
      const reason = obstacleTo(secret)
      if (reason) skipped.push({ id: secret.id, name, reason, message: OBSTACLES[reason] })
      else names.push(name)
      return reason ? [] : editsFor(secret)
    }),
  )
  if (edits.length > 0) edits.push(...listEnvironment(log, to))

  const what = names.length === 1 ? names[0] : countOf(names.length, 'secret')
  const where = sameProject
    ? (environment ?? 'Shared')
    : titleOf(project) + (environment === null ? '' : ` (${environment})`)
  return { summary: `${mode === 'move' ? 'Moved' : 'Copied'} ${what} to ${where}`, edits, skipped }
}
