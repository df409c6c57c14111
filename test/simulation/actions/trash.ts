import { expectSave } from '../attempt'
import { bringingBack } from '../model/intents'
import { set } from '../model/saves'
import type { Action } from '../turn'

const deleteItem: Action = {
  name: 'delete',
  weight: 3,
  despiteGaps: true,
  async play(turn) {
    const thing = turn.random.pick(turn.view.live())
    if (!thing) return
    await expectSave(turn, set(thing, { deleted: true }), (vault) => vault.trash.delete([thing]))
  },
}

const restore: Action = {
  name: 'restore from Recently Deleted',
  weight: 4,
  async play(turn) {
    const { random, view } = turn
    const thing = random.pick(view.deleted())
    if (!thing) return
    await expectSave(turn, bringingBack(view, thing), (vault) => vault.trash.restore(thing))
  },
}

const keepDeleted: Action = {
  name: 'keep deleted',
  weight: 1,
  async play(turn) {
    const { random, view } = turn
    const thing = random.pick(view.deleted().filter((each) => view.editedAfterDelete(each)))
    if (!thing) return
    await expectSave(turn, set(thing, { deleted: true }), (vault) => vault.trash.keepDeleted(thing))
  },
}

export const trashActions = [deleteItem, restore, keepDeleted]
