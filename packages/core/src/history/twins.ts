import { idsWithIdentity, liveRows, shownRows, tallies, type ShownRow } from '../db/items'
import { entityRule, type ItemRef } from '../entities/entities'
import { countOf } from '../lib/words'
import { setDeleted } from '../log/edits'
import { refOf, titleOf, toItem, type FullItem } from '../log/item'
import { requireRow } from '../log/items'
import { sameValue } from '../log/values'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'
import { valueText } from './describe'
import { itemEntries } from './pages'

export type Twin = ItemRef & {
  /** Where and when it was created. */
  deviceName: string
  at: number
  /** Its other fields, where the twins differ in them. */
  details: { label: string; text: string }[]
}

export type TwinSet = {
  /** Oldest first. */
  twins: Twin[]
  /** These describe the field that the items exist for, such as a secret's value. */
  label: string
  masked: boolean
  equal: boolean
}

/** The same name created twice. Those that aren't kept go to Recently Deleted. */
export type Twins = {
  of(item: ItemRef): TwinSet
  /** Null when it is unreadable. */
  text(twin: ItemRef): string | null
  keep(set: TwinSet, twin: Twin): Promise<Receipt | null>
  /** Twins that equal an older one in every field, as after importing one file on two devices. */
  copies(): ItemRef[]
  deleteCopies(): Promise<Receipt | null>
}

/** Oldest first in each project. It reads only the projects that have any. */
export function twinRows({ db }: VaultContext): ShownRow[] {
  return tallies(db)
    .filter((tally) => tally.twins > 0)
    .flatMap((tally) => liveRows(db, tally.entity, tally.project).filter((row) => row.twin))
}

export function createTwins(context: VaultContext): Twins {
  const { db, log } = context
  const open = (row: ShownRow): FullItem => toItem(log.values, row, true)

  function copies(): ItemRef[] {
    const seen = new Set<string>()
    return twinRows(context).flatMap((row) => {
      if (log.items.get('project', row.project).deleted) return []
      const { values, unreadable, conflicts } = open(row)
      if (unreadable || conflicts.length > 0) return []
      const content = JSON.stringify([row.identity, values])
      if (seen.has(content)) return refOf(row)
      seen.add(content)
      return []
    })
  }

  return {
    of({ entity, id }) {
      const { fields, substance } = entityRule(entity)
      const { identity } = requireRow(db, id)
      const rows = shownRows(db, identity === null ? [] : idsWithIdentity(db, identity))
      const items = rows.sort((a, b) => (a.place < b.place ? -1 : 1)).map(open)
      const differs = (field: string): boolean =>
        items.some((item) => !sameValue(valueIn(item, field), valueIn(items[0]!, field)))
      const telling = Object.entries(fields).filter(
        ([field, { hidden, masked }]) =>
          field !== substance && !hidden && !masked && differs(field),
      )
      const twins = items.map((item): Twin => {
        const { deviceName, at } = Array.from(itemEntries(context, item.id)).at(-1)!
        const details = telling.map(([field, { label }]) => ({
          label,
          text: valueText(entity, field, valueIn(item, field)) ?? '',
        }))
        return { entity, id: item.id, projectId: item.projectId, deviceName, at, details }
      })
      const { label, masked = false } = fields[substance]!
      const equal = !differs(substance) && !items.some((item) => item.unreadable)
      return { twins, label, masked, equal }
    },

    text({ entity, id }) {
      const item = open(requireRow(db, id))
      const { substance } = entityRule(entity)
      return item.unreadable ? null : valueText(entity, substance, valueIn(item, substance))
    },

    keep: async ({ twins }, { entity, id, deviceName }) =>
      log.commit(
        `Kept the ${titleOf(log.items.get(entity, id))} made on ${deviceName}`,
        twins.filter((twin) => twin.id !== id).map((twin) => setDeleted(twin, true)),
      ),

    copies,

    async deleteCopies() {
      const edits = copies().map((copy) => setDeleted(copy, true))
      return log.commit(`Deleted ${countOf(edits.length, 'exact copy', 'exact copies')}`, edits)
    },
  }
}

function valueIn(item: FullItem, field: string): unknown {
  return (item.values as Record<string, unknown>)[field]
}
