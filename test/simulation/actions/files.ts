import { MortiseError } from '@mortise/core/lib/errors'
import { expectSave } from '../attempt'
import { lockSoon } from '../faults'
import { editing } from '../model/intents'
import { create, set } from '../model/saves'
import { nowOrLater, type Action, type Turn } from '../turn'

const TWO_CHUNKS = 1024 * 1024 + 1

function anyFile({ random, text }: Turn): { name: string; bytes: Uint8Array } {
  const size = random.chance(0.005) ? TWO_CHUNKS : random.pick([0, 20, 300, 300, 3000])
  return { name: `${text()}.txt`, bytes: Buffer.alloc(size, `${text()} `) }
}

const add: Action = {
  name: 'add files',
  weight: 4,
  despiteGaps: true,
  async play(turn) {
    const { random, device } = turn
    const project = random.pick(turn.view.live('project'))
    if (!project) return
    const files = Array.from({ length: random.between(1, 2) }, () => anyFile(turn))
    const intents = files.flatMap(({ name, bytes }) =>
      create({ entity: 'file', projectId: project.id, bytes }, { name }),
    )
    const picked = files.map(({ name, bytes }) => device.scratch.pickerCopy(name, bytes))
    await expectSave(turn, intents, async (vault) => {
      const adding = vault.files.add(project.id, picked)
      if (random.chance(0.15)) void lockSoon(turn, device, 'locked mid-import')
      const { failed } = await adding
      if (failed[0]) throw new MortiseError<string>(failed[0].code, failed[0].message)
    })
  },
}

const rename: Action = {
  name: 'rename file',
  weight: 1,
  despiteGaps: true,
  async play(turn) {
    const file = turn.random.pick(turn.view.live('file'))
    if (!file) return
    const [opened, name] = [turn.vault.files.open(file.id), turn.text()]
    const intents = editing(turn.view, set(file, { name }))
    await nowOrLater(turn, (now) =>
      expectSave(now, intents, (vault) => vault.files.rename(file.id, opened, name)),
    )
  },
}

const removeContents: Action = {
  name: 'remove contents permanently',
  weight: 3,
  async play(turn) {
    const { random, view } = turn
    const live = view.live('file')
    const stored = view.things.filter((each) => each.bytes && !view.shown(each, 'removed'))
    const file = random.pick(stored.filter((each) => !live.includes(each)))
    if (!file) return
    const intents = set(file, { removed: true, deleted: true })
    const project = view.things.find(({ id }) => id === file.projectId)!
    if (view.shown(project, 'deleted') && !view.editedAfterDelete(project))
      intents.push(...set(project, { deleted: true }))
    await expectSave(turn, intents, (vault) => vault.files.removeContents(file.id))
  },
}

export const fileActions = [add, rename, removeContents]
