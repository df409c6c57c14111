import { expectSave } from '../attempt'
import { findInHistory, isListed } from '../checks/history'
import { restoringField, restoringProject, undoing } from '../model/intents'
import type { Action } from '../turn'
import { mustEqual } from '../violation'

const undo: Action = {
  name: 'undo',
  weight: 6,
  async play(turn) {
    const { random, view, device } = turn
    const save = random.chance(0.7)
      ? view.saves.findLast(({ deviceName }) => deviceName === device.name)
      : random.pick(view.saves.slice(-8))
    // Removing contents gives no receipt, so nothing offers to undo it.
    if (!save || save.versions.some(({ field }) => field === 'removed')) return
    await expectSave(turn, undoing(view, save), (vault) => vault.history.undo(save.commitId))
  },
}

const restoreField: Action = {
  name: 'restore field',
  weight: 3,
  async play(turn) {
    const { random, view } = turn
    const version = random.pick(view.saves.flatMap((save) => save.versions).filter(isListed))
    // Two members that one commit removed both read as empty, so there is no telling them apart.
    if (!version || version.field === 'removed' || version.value === false) return
    const { history } = turn.vault
    const field = findInHistory(history, history.diff(version.save.commitId), version)
    await expectSave(turn, restoringField(view, version), () => history.restoreField(field))
  },
}

const restoreProject: Action = {
  name: 'restore project',
  weight: 2,
  async play(turn) {
    const { random, view } = turn
    const project = random.pick(view.things.filter(({ entity }) => entity === 'project'))
    if (!project) return
    const save = random.pick(view.savesOf(project).slice(-12))!
    const intents = restoringProject(view, project, save)
    const { history } = turn.vault
    mustEqual(
      'The items in the preview',
      (await history.previewRestore(project.id, save.commitId)).map(({ id }) => id),
      Array.from(new Set(intents.map(({ thing }) => thing.id))),
    )
    await expectSave(turn, intents, () => history.restoreProject(project.id, save.commitId))
  },
}

export const historyActions = [undo, restoreField, restoreProject]
