import { expectSave } from '../attempt'
import { nowOrLater, type Action } from '../turn'

const pick: Action = {
  name: 'pick a version',
  weight: 12,
  async play(turn) {
    const { random, view } = turn
    const thing = random.pick(view.live().filter((each) => view.contested(each).length > 0))
    if (!thing) return
    const field = random.pick(view.contested(thing))!
    const offers = view.offers(thing, field)
    const value = random.pick(offers) ?? null
    const conflict = turn.vault.conflicts.of(thing).find((each) => each.field === field)!
    const rival = conflict.rivals[offers.indexOf(value)]!
    const intent = { thing, field, value, replaces: view.heads(thing, field) }
    await nowOrLater(turn, (now) =>
      expectSave(now, [intent], (vault) => vault.conflicts.pick(conflict, rival)),
    )
  },
}

export const conflictActions = [pick]
