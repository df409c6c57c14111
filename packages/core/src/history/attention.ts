import { liveRows, tallies, troubledRows } from '../db/items'
import { entityRule, type ItemRef } from '../entities/entities'
import { refOf, titleOf, toItem, type Item } from '../log/item'
import type { VaultContext } from '../vault/context'

export type Concern = 'conflict' | 'duplicate' | 'editedAfterDelete' | 'unreadable'

export type AttentionItem = ItemRef & { title: string; projectName: string; concern: Concern }

/** What the user has to settle, across the vault. It reads only the projects that have something. */
export type Attention = { list(): AttentionItem[] }

export function createAttention({ db, log }: VaultContext): Attention {
  return {
    list() {
      const twins = tallies(db)
        .filter((tally) => tally.twins > 0)
        .flatMap((tally) => liveRows(db, tally.entity, tally.project).filter((row) => row.twin))
      const rows = new Map(
        troubledRows(db)
          .concat(twins)
          .map((row) => [row.id, row]),
      )
      return Array.from(rows.values()).flatMap((row) => {
        if (entityRule(row.entity)?.title === undefined) return []
        const project = log.items.get('project', row.project)
        if (project.deleted && row.id !== project.id) return []
        const item = toItem(log.values, row, false)
        return concernsOf(item).map((concern) => ({
          ...refOf(row),
          title: titleOf(item),
          projectName: titleOf(project),
          concern,
        }))
      })
    },
  }
}

export function concernsOf(item: Omit<Item, 'values'>): Concern[] {
  if (item.deleted) return item.editedAfterDelete ? ['editedAfterDelete'] : []
  if (item.unreadable) return ['unreadable']
  const concerns: Concern[] = item.conflicts.length > 0 ? ['conflict'] : []
  return item.duplicate ? [...concerns, 'duplicate'] : concerns
}
