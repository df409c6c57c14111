import { expectSave } from '../attempt'
import { MARK } from '../checks/plaintext'
import { editing } from '../model/intents'
import { create, set } from '../model/saves'
import { nowOrLater, type Action } from '../turn'

/** Few, so that devices add and remove the same ones. */
const MEMBERS = {
  tags: ['ios', 'web', 'work'].map((tag) => MARK + tag),
  repos: ['api', 'site'].map((repo) => `team/${MARK}${repo}`),
}

export const createProject: Action = {
  name: 'create project',
  weight: 1,
  despiteGaps: true,
  async play(turn) {
    const [name, tags] = [turn.text(), turn.random.some(MEMBERS.tags)]
    const members = Object.fromEntries(tags.map((tag) => [`tags:${tag}`, true]))
    const intents = create({ entity: 'project', projectId: '' }, { name, ...members })
    await expectSave(turn, intents, (vault) => vault.projects.create({ name, tags }))
  },
}

const rename: Action = {
  name: 'rename project',
  weight: 2,
  despiteGaps: true,
  async play(turn) {
    const project = turn.random.pick(turn.view.live('project'))
    if (!project) return
    const [opened, name] = [turn.vault.projects.open(project.id), turn.text()]
    const intents = editing(turn.view, set(project, { name }))
    await nowOrLater(turn, (now) =>
      expectSave(now, intents, (vault) => vault.projects.rename(project.id, opened, name)),
    )
  },
}

const changeMembers = (members: keyof typeof MEMBERS): Action => ({
  name: `change ${members}`,
  weight: members === 'tags' ? 4 : 1,
  async play(turn) {
    const project = turn.random.pick(turn.view.live('project'))
    if (!project) return
    const opened = turn.vault.projects.open(project.id)
    const wanted = turn.random.some(MEMBERS[members])
    const fields = MEMBERS[members].map((text) => [`${members}:${text}`, wanted.includes(text)])
    const intents = editing(turn.view, set(project, Object.fromEntries(fields)))
    await nowOrLater(turn, (now) =>
      expectSave(now, intents, (vault) =>
        vault.projects.save(project.id, opened, { [members]: wanted }),
      ),
    )
  },
})

export const projectActions = [createProject, rename, changeMembers('tags'), changeMembers('repos')]
