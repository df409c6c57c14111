import { isDamagedBetween, untracedCommits } from '../db/held'
import { troubledRows } from '../db/items'
import { readMeta, writeMeta } from '../db/meta'
import { entityRule, fieldRule, type ItemRef } from '../entities/entities'
import { refOf, titleOf, toItem, type Item } from '../log/item'
import { requireRow } from '../log/items'
import type { VaultContext } from '../vault/context'
import { nameItem, type NamedItem } from './describe'
import { lastReadable, type ReadableVersion } from './lastReadable'
import { createTwins, twinRows, type Twins } from './twins'

export type Concern = 'conflict' | 'duplicate' | 'editedAfterDelete' | 'unreadable'

export type AttentionItem = NamedItem & {
  concern: Concern
  /** The same for items that one decision settles together. */
  matter: string
}

export type ItemConcerns = NamedItem & {
  concerns: Concern[]
  /** Its merged text holds both devices' lines, to be settled in its editor. */
  inText: boolean
  /** An unreadable change lies between the rival versions, so the later may simply follow from it. */
  acrossDamage: boolean
}

/** What the user has to settle, across the vault. It reads only the projects that have something. */
export type Attention = {
  list(): AttentionItem[]
  of(item: ItemRef): ItemConcerns
  /** What an Unreadable item can go back to. */
  lastReadable(item: ItemRef): ReadableVersion | null
  /** Counts unreadable changes that no item stands for, such as one that added a secret. */
  untraced(): number
  /** Leaves those that there are now out of that count, on this device. */
  dismissUntraced(): void
  twins: Twins
}

const DISMISSED = 'dismissedUntraced'

export function createAttention(context: VaultContext): Attention {
  const { db, log } = context
  return {
    list() {
      const rows = new Map(
        troubledRows(db)
          .concat(twinRows(context))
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
          matter: `${concern} ${concern === 'duplicate' ? row.identity : row.id}`,
        }))
      })
    },

    of({ entity, id }) {
      const item = log.items.get(entity, id)
      const heads = log.values.headsOf(requireRow(db, id))
      return {
        ...nameItem(context, id),
        concerns: concernsOf(item),
        inText: item.conflicts.some((field) => fieldRule(entity, field)?.lines),
        acrossDamage: item.conflicts.some((field) =>
          isDamagedBetween(db, id, heads[field]![0]![0], heads[field]!.at(-1)![0]),
        ),
      }
    },

    lastReadable: (item) => lastReadable(context, item),
    untraced() {
      const dismissed = new Set(readMeta<string[]>(db, DISMISSED))
      return untracedCommits(db).filter((id) => !dismissed.has(id)).length
    },
    dismissUntraced: () => writeMeta(db, DISMISSED, untracedCommits(db)),
    twins: createTwins(context),
  }
}

export function concernsOf(item: Omit<Item, 'values'>): Concern[] {
  if (item.deleted) return item.editedAfterDelete ? ['editedAfterDelete'] : []
  if (item.unreadable) return ['unreadable']
  const concerns: Concern[] = item.conflicts.length > 0 ? ['conflict'] : []
  return item.duplicate ? [...concerns, 'duplicate'] : concerns
}
