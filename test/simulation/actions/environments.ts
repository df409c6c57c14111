import type { Vault } from '@mortise/core/app/vault'
import { expectRefusal, expectSave } from '../attempt'
import { create, set, type Intent, type Thing } from '../model/saves'
import { environmentsOf, holdersOf, listing, SECRET_FIELDS, secretsIn } from '../model/secrets'
import type { Action } from '../turn'
import { anyEnvironment, ENVIRONMENTS } from './secrets'

const listed = (project: Thing, name: string, present: boolean): Intent[] =>
  set(project, { [`environments:${name}`]: present })

const add: Action = {
  name: 'add environment',
  weight: 1,
  async play(turn) {
    const project = turn.random.pick(turn.view.live('project'))
    if (!project) return
    const name = turn.random.pick(ENVIRONMENTS)!
    const work = (vault: Vault): Promise<unknown> => vault.environments.add(project.id, name)
    if (environmentsOf(turn.view, project).includes(name))
      return expectRefusal(turn, 'nameTaken', work)
    await expectSave(turn, listed(project, name, true), work)
  },
}

const rename: Action = {
  name: 'rename environment',
  weight: 1,
  async play(turn) {
    const { random, view } = turn
    const project = random.pick(view.live('project'))
    if (!project) return
    const names = environmentsOf(view, project)
    const from = random.pick(names)
    const to = random.pick(ENVIRONMENTS.filter((name) => !names.includes(name)))
    if (!from || !to) return
    const moved = secretsIn(view, project, from).flatMap((each) => set(each, { environment: to }))
    const intents = [...listed(project, from, false), ...listed(project, to, true), ...moved]
    await expectSave(turn, intents, (vault) => vault.environments.rename(project.id, from, to))
  },
}

const remove: Action = {
  name: 'remove environment',
  weight: 1,
  async play(turn) {
    const { random, view } = turn
    const project = random.pick(view.live('project'))
    const name = project && random.pick(environmentsOf(view, project))
    if (!name) return
    const deleted = secretsIn(view, project, name).flatMap((each) => set(each, { deleted: true }))
    const intents = [...listed(project, name, false), ...deleted]
    await expectSave(turn, intents, (vault) => vault.environments.remove(project.id, name))
  },
}

const transfer = (mode: 'move' | 'copy'): Action => ({
  name: `${mode} secrets`,
  weight: 2,
  async play(turn) {
    const { random, view } = turn
    const [from, to] = [random.pick(view.live('project')), random.pick(view.live('project'))]
    if (!from || !to) return
    const environment = from === to ? random.pick(ENVIRONMENTS)! : anyEnvironment(turn)
    const selected = view.live('secret', from).filter(() => random.chance(0.7))

    const intents = selected.flatMap((secret) => {
      const name = view.shown(secret, 'name')
      const twice = selected.some((other) => other !== secret && view.shown(other, 'name') === name)
      if (twice || holdersOf(view, to, environment, name).length > 0) return []
      if (mode === 'move' && from === to) return set(secret, { environment })
      if (SECRET_FIELDS.some((field) => view.offers(secret, field).length > 0)) return []
      const values = { ...view.values(secret, SECRET_FIELDS), environment }
      const copy = create({ entity: 'secret', projectId: to.id }, values)
      return mode === 'move' ? [...copy, ...set(secret, { deleted: true })] : copy
    })
    if (intents.length > 0) intents.push(...listing(view, to, environment))
    await expectSave(turn, intents, (vault) =>
      vault.secrets.transfer({
        mode,
        projectId: from.id,
        ids: selected.map(({ id }) => id),
        to: { projectId: to.id, environment },
      }),
    )
  },
})

export const environmentActions = [add, rename, remove, transfer('move'), transfer('copy')]
