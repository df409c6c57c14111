import { parseStored } from '../db/guarded'
import { shownRows } from '../db/items'
import { projectStamps, versionsOf, walkVersions } from '../db/versions'
import { entityRule } from '../entities/entities'
import { readCaptions } from '../log/captions'
import type { FieldChange } from '../log/commit'
import { stampsOf } from '../log/heads'
import { refOf, titleOf, toItem, type Item } from '../log/item'
import { requireRow } from '../log/items'
import { commitIdOf, commitStamp, END_OF_TIME, isPlacedBy, type Stamp } from '../log/stamp'
import type { VaultContext } from '../vault/context'
import { actionOf, fieldLabel, visibleFields, type ItemAction, type KnownChange } from './describe'

export type HistoryEntry = {
  commitId: string
  /** The writer's wall time. */
  at: number
  deviceName: string
  summary: string
  /** What it did to the first few items, or `changed` where that differs. */
  action: ItemAction
  /** For the first few items, such as "STRIPE_KEY › Value, Expiry". */
  paths: string[]
  moreItems: number
}

export type HistoryCursor = readonly Stamp[]

/** Newest first. `next` is null on the last page. */
export type HistoryPage = { entries: HistoryEntry[]; next: HistoryCursor | null }

const PAGE = 40
/** An undo or a restore is an ordinary commit, so only its summary tells it apart. */
const GOES_BACK = /^(Undo:|Restored) /

export function projectPage(
  context: VaultContext,
  projectId: string,
  cursor?: HistoryCursor,
): HistoryPage {
  const stamps = projectStamps(context.db, projectId, cursor?.[0] ?? END_OF_TIME, PAGE + 1)
  return {
    entries: toEntries(context, stamps.slice(0, PAGE), { projectId }),
    next: stamps.length > PAGE ? [stamps[PAGE - 1]!] : null,
  }
}

export function itemPage(
  context: VaultContext,
  itemId: string,
  cursor?: HistoryCursor,
): HistoryPage {
  const row = requireRow(context.db, itemId)
  const from =
    cursor ?? Object.values(context.log.values.headsOf(row)).flatMap(stampsOf).map(commitStamp)
  const walked = walkVersions(context.db, refOf(row), from, PAGE)
  const ahead = new Set(from)
  for (const { fields } of walked) {
    for (const [, , replaces] of parseStored<FieldChange[]>(context.db, fields ?? '[]')) {
      for (const stamp of replaces) ahead.add(commitStamp(stamp))
    }
  }
  for (const { stamp } of walked) ahead.delete(stamp)
  const stamps = walked.filter((version) => version.fields !== null).map((version) => version.stamp)
  return {
    entries: toEntries(context, stamps, { projectId: row.project, itemId }),
    next: ahead.size > 0 ? Array.from(ahead) : null,
  }
}

/** Newest first, read a page at a time. */
export function* itemEntries(context: VaultContext, itemId: string): Generator<HistoryEntry> {
  let cursor: HistoryCursor | undefined
  do {
    const { entries, next } = itemPage(context, itemId, cursor)
    yield* entries
    cursor = next ?? undefined
  } while (cursor)
}

function toEntries(
  context: VaultContext,
  stamps: readonly Stamp[],
  { projectId, itemId }: { projectId: string; itemId?: string },
): HistoryEntry[] {
  const captions = readCaptions(context, stamps.map(commitIdOf))
  const wanted = captions.flatMap(({ stamp, named }) =>
    (itemId ? [itemId] : (named[projectId]?.first ?? [])).map((id) => [stamp, id] as const),
  )
  const changes = describeVersions(context, projectId, wanted)
  return captions.map(({ stamp, at, deviceName, summary, named }) => {
    const first = changes.filter((change) => change.stamp === stamp)
    return {
      commitId: commitIdOf(stamp),
      at,
      deviceName,
      summary,
      action: GOES_BACK.test(summary) ? 'restored' : commonAction(first),
      paths: first.map(({ path }) => path),
      moreItems: itemId ? 0 : (named[projectId]?.count ?? 0) - first.length,
    }
  })
}

type Described = { stamp: Stamp; entity: string; action: ItemAction; path: string }

function describeVersions(
  context: VaultContext,
  projectId: string,
  wanted: readonly (readonly [stamp: Stamp, itemId: string])[],
): Described[] {
  const { db, log } = context
  const items = new Map(
    shownRows(db, Array.from(new Set(wanted.map(([, id]) => id))))
      .filter((row) => entityRule(row.entity)?.title !== undefined)
      .map((row) => [row.id, { row, title: placeOf(toItem(log.values, row, false)) }]),
  )
  return versionsOf(db, projectId, wanted).flatMap(({ stamp, item: id, fields }) => {
    const item = items.get(id)
    if (!item) return []
    const change: KnownChange = {
      ...refOf(item.row),
      created: isPlacedBy(item.row.place, stamp) || undefined,
      fields: parseStored(db, fields),
    }
    return {
      stamp,
      entity: change.entity,
      action: actionOf(context, stamp, change),
      path: pathOf(change, item.title),
    }
  })
}

/** With its environment, since several may hold a secret of one name. */
function placeOf(item: Item): string {
  const { environment } = item.values as { environment?: string | null }
  return environment ? `${environment} › ${titleOf(item)}` : titleOf(item)
}

/** The first secret of an environment changes its project too, but only in passing. */
function commonAction(changes: readonly Described[]): ItemAction {
  const [first = 'changed', ...rest] = changes
    .filter(({ entity, action }) => entity !== 'project' || action !== 'changed')
    .map(({ action }) => action)
  return rest.every((action) => action === first) ? first : 'changed'
}

function pathOf(change: KnownChange, title: string): string {
  const name = change.entity === 'project' ? entityRule('project').label : title
  const labels = new Set(visibleFields(change).map((field) => fieldLabel(change.entity, field)))
  return change.created || labels.size === 0 ? name : `${name} › ${Array.from(labels).join(', ')}`
}
