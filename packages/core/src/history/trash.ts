import { deletedRows } from '../db/items'
import { entityRule, type ItemRef } from '../entities/entities'
import { countOf } from '../lib/words'
import { readCaptions } from '../log/captions'
import { setDeleted, type Edit } from '../log/edits'
import { refOf, titleOf, toItem } from '../log/item'
import { commitIdOf, END_OF_TIME } from '../log/stamp'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'
import type { NamedItem } from './describe'

export type DeletedItem = NamedItem & {
  deletedAt: number
  editedAfterDelete: boolean
  inDeletedProject: boolean
  /** Null for an item that has no stored bytes. */
  contents: 'stored' | 'removed' | null
}

export type TrashCursor = readonly [stamp: string, id: string]

/** Deleting, and Recently Deleted, for every kind of item. Nothing in it ever expires. */
export type Trash = {
  delete(items: readonly ItemRef[]): Promise<Receipt | null>
  /** Latest first. */
  list(cursor?: TrashCursor): { items: DeletedItem[]; next: TrashCursor | null }
  /** Brings its project back too, if that is deleted. */
  restore(item: ItemRef): Promise<Receipt | null>
  /** Answers "Edited after it was deleted" by deleting it again, now knowing of the edit. */
  keepDeleted(item: ItemRef): Promise<Receipt | null>
}

const PAGE = 50

/** Undeletes an item and its project, whichever of them is deleted. */
export function bringBack({ log }: VaultContext, item: ItemRef): Edit[] {
  return [log.items.get(item.entity, item.id), log.items.get('project', item.projectId)]
    .filter((each) => each.deleted)
    .map((each) => setDeleted(each, false))
}

export function createTrash(context: VaultContext): Trash {
  const { db, log } = context
  const nameOf = (item: ItemRef): string => titleOf(log.items.get(item.entity, item.id))

  return {
    async delete(items) {
      const [first] = items
      if (!first) return null
      const what =
        items.length === 1
          ? nameOf(first)
          : countOf(items.length, entityRule(first.entity).label.toLowerCase())
      return log.commit(
        `Deleted ${what}`,
        items.map((item) => setDeleted(item, true)),
      )
    },

    list(cursor = [END_OF_TIME, '']) {
      const found = deletedRows(db, cursor, PAGE + 1)
      const rows = found.slice(0, PAGE)
      const captions = readCaptions(
        context,
        Array.from(new Set(rows.map((row) => commitIdOf(row.deleted!)))),
      )
      const times = new Map(captions.map(({ stamp, at }) => [stamp, at]))
      const items = rows
        .filter((row) => entityRule(row.entity)?.title !== undefined)
        .map((row): DeletedItem => {
          const item = toItem(log.values, row, false)
          const project = log.items.get('project', row.project)
          const { removed } = item.values as { removed?: boolean }
          return {
            ...refOf(row),
            title: titleOf(item),
            projectName: titleOf(project),
            deletedAt: times.get(row.deleted!) ?? row.at,
            editedAfterDelete: item.editedAfterDelete,
            inDeletedProject: project.deleted,
            contents: removed === undefined ? null : removed ? 'removed' : 'stored',
          }
        })
      const last = rows.at(-1)
      return { items, next: last && found.length > PAGE ? [last.deleted!, last.id] : null }
    },

    restore: async (item) => log.commit(`Restored ${nameOf(item)}`, bringBack(context, item)),

    keepDeleted: async (item) =>
      log.commit(`Kept ${nameOf(item)} deleted`, [setDeleted(item, true)]),
  }
}
