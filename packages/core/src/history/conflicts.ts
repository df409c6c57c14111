import { fieldRule, type ItemRef } from '../entities/entities'
import { readCaptions } from '../log/captions'
import { stampsOf, type Heads } from '../log/heads'
import { refOf, titleOf } from '../log/item'
import { requireRow } from '../log/items'
import { commitIdOf, commitStamp, versionStamp, type Stamp } from '../log/stamp'
import { isChosen, sameValue, unreadable, UNREADABLE } from '../log/values'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'
import { valueText } from './describe'

export type Rival = { stamp: Stamp; deviceName: string; at: number; shown: boolean }

export type Conflict = {
  item: ItemRef
  field: string
  label: string
  masked: boolean
  image?: true
  /** The differing values, the shown one first. */
  rivals: Rival[]
  /** What a pick replaces. A version that arrives meanwhile is not among them, and is offered next. */
  heads: Stamp[]
}

/** "Changed on two devices". Merged text isn't here: its conflicts are settled in the text. */
export type Conflicts = {
  of(item: ItemRef): Conflict[]
  /** Null when it is unreadable. */
  text(conflict: Conflict, rival: Rival): string | null
  pick(conflict: Conflict, rival: Rival): Promise<Receipt | null>
}

export function createConflicts(context: VaultContext): Conflicts {
  const { db, log } = context
  const valueOf = ({ item, field }: Conflict, rival: Rival): unknown =>
    log.values.shownAt(item, field, [rival.stamp])

  /** Undoing a pick writes every rival again, and each should still name the edit that it came from. */
  function originOf(item: ItemRef, field: string, stamp: Stamp): Stamp {
    const { version, shownAt } = log.values
    if (!version(item, field, versionStamp(commitStamp(stamp), 1))) return stamp
    const value = shownAt(item, field, [stamp])
    const origin = version(item, field, stamp)!
      .replaces.flatMap((pick) => version(item, field, pick)?.before ?? [])
      .findLast((rival) => sameValue(shownAt(item, field, [rival]), value))
    return origin === undefined ? stamp : originOf(item, field, origin)
  }

  function conflictIn(item: ItemRef, field: string, heads: Heads): Conflict {
    const newestFirst = heads[field]!.map((head) => ({
      stamp: head[0],
      value: log.values.open(item, field, head),
    })).reverse()
    const rivals = newestFirst
      .filter(
        ({ value }, index) =>
          !newestFirst.slice(0, index).some((later) => sameValue(later.value, value)),
      )
      .map(({ stamp }, index): Rival => {
        const [caption] = readCaptions(context, [commitIdOf(originOf(item, field, stamp))])
        return {
          stamp,
          deviceName: caption?.deviceName ?? 'Unknown device',
          at: caption?.at ?? 0,
          shown: index === 0,
        }
      })
    const { label, masked = false, image } = fieldRule(item.entity, field)!
    return { item, field, label, masked, image, rivals, heads: stampsOf(heads[field]) }
  }

  return {
    of({ entity, id }) {
      const row = requireRow(db, id)
      const fields = log.items.get(entity, id).conflicts.filter((field) => isChosen(entity, field))
      return fields.map((field) => conflictIn(refOf(row), field, log.values.headsOf(row)))
    },
    text: (conflict, rival) =>
      valueText(conflict.item.entity, conflict.field, valueOf(conflict, rival)),
    async pick(conflict, rival) {
      const { item, field, label, heads } = conflict
      const value = valueOf(conflict, rival)
      if (value === UNREADABLE) throw unreadable()
      const title = titleOf(log.items.get(item.entity, item.id))
      return log.commit(`Kept the ${label.toLowerCase()} of ${title} from ${rival.deviceName}`, [
        { target: item, fields: [{ field, value, replaces: heads }] },
      ])
    },
  }
}
