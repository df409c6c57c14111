import { projectStamps, walkVersions } from '../db/versions'
import { entityRule } from '../entities/entities'
import type { FieldChange } from '../log/commit'
import { stampsOf, type Heads } from '../log/heads'
import { refOf } from '../log/item'
import { requireRow } from '../log/items'
import { commitIdOf, commitStamp, END_OF_TIME, type Stamp } from '../log/stamp'
import type { VaultContext } from '../vault/context'
import { readCommits } from './commits'
import {
  actionOf,
  currentTitles,
  fieldLabel,
  namedChanges,
  visibleFields,
  type ItemAction,
  type KnownChange,
} from './describe'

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
const PATHS = 3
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
    cursor ??
    Object.values(JSON.parse(row.heads) as Heads)
      .flatMap(stampsOf)
      .map(commitStamp)
  const walked = walkVersions(context.db, refOf(row), from, PAGE)
  const ahead = new Set(from)
  for (const { fields } of walked) {
    for (const [, , replaces] of JSON.parse(fields ?? '[]') as FieldChange[]) {
      for (const stamp of replaces) ahead.add(commitStamp(stamp))
    }
  }
  for (const { stamp } of walked) ahead.delete(stamp)
  const stamps = walked.filter((version) => version.fields !== null).map((version) => version.stamp)
  return {
    entries: toEntries(context, stamps, { itemId }),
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
  within: { projectId?: string; itemId?: string },
): HistoryEntry[] {
  const commits = readCommits(context, stamps.map(commitIdOf)).map((commit) => {
    const changes = namedChanges(commit.body.items, within)
    return {
      ...commit,
      first: changes.slice(0, PATHS),
      moreItems: Math.max(0, changes.length - PATHS),
    }
  })
  const titles = currentTitles(
    context,
    commits.flatMap(({ first }) => first.map((change) => change.id)),
  )
  return commits.map(({ header, body, stamp, first, moreItems }) => ({
    commitId: header.id,
    at: body.at,
    deviceName: body.deviceName,
    summary: body.summary,
    action: GOES_BACK.test(body.summary)
      ? 'restored'
      : commonAction(first.map((change) => actionOf(context, stamp, change))),
    paths: first.map((change) => pathOf(change, titles.get(change.id)!)),
    moreItems,
  }))
}

function commonAction([first = 'changed', ...rest]: readonly ItemAction[]): ItemAction {
  return rest.every((action) => action === first) ? first : 'changed'
}

function pathOf(change: KnownChange, title: string): string {
  const name = change.entity === 'project' ? entityRule('project').label : title
  const labels = new Set(visibleFields(change).map((field) => fieldLabel(change.entity, field)))
  return change.created || labels.size === 0 ? name : `${name} › ${Array.from(labels).join(', ')}`
}
