import type { Vault } from '@mortise/core/app/vault'
import type { SecretValues } from '@mortise/core/secrets/secrets'
import { expectRefusal, expectSave } from '../attempt'
import { MARK } from '../checks/plaintext'
import { editing } from '../model/intents'
import { create, set } from '../model/saves'
import { holdersOf, listing } from '../model/secrets'
import { nowOrLater, type Action, type Turn } from '../turn'

/** Few, so that devices come up with the same ones. */
export const NAMES = Array.from('ABCDE', (letter) => MARK.toUpperCase() + letter)
export const ENVIRONMENTS = ['test', 'stage', 'live'].map((name) => MARK + name)

export const anyEnvironment = ({ random }: Turn): string | null =>
  random.chance(0.6) ? null : random.pick(ENVIRONMENTS)!

function anyValues(turn: Turn): SecretValues {
  const { random, text } = turn
  return {
    name: random.pick(NAMES)!,
    value: random.chance(0.15) ? `${MARK}common` : text(),
    kind: random.pick(['token', 'password', 'other']),
    note: random.chance(0.5) ? text() : '',
    expiresAt: random.pick([null, '2031-01-31', '2032-02-29']),
    environment: anyEnvironment(turn),
  }
}

export const createSecret: Action = {
  name: 'create secret',
  weight: 3,
  async play(turn) {
    const project = turn.random.pick(turn.view.live('project'))
    if (!project) return
    const values = anyValues(turn)
    const work = (vault: Vault): Promise<unknown> => vault.secrets.create(project.id, values)
    if (holdersOf(turn.view, project, values.environment, values.name).length > 0)
      return expectRefusal(turn, 'nameTaken', work)
    const secret = create({ entity: 'secret', projectId: project.id }, values)
    await expectSave(turn, [...secret, ...listing(turn.view, project, values.environment)], work)
  },
}

const edit: Action = {
  name: 'edit secret',
  weight: 6,
  async play(turn) {
    const secret = turn.random.pick(turn.view.live('secret'))
    if (!secret) return
    const project = turn.view.projectOf(secret)
    const opened = turn.vault.secrets.open(secret.id)
    const typed = Object.fromEntries(turn.random.some(Object.entries(anyValues(turn))))
    const intents = editing(turn.view, set(secret, typed))
    const changed = Object.fromEntries(intents.map(({ field, value }) => [field, value]))
    const work = (vault: Vault): Promise<unknown> =>
      vault.secrets.save(opened, { ...opened.values, ...typed })

    await nowOrLater(turn, (now) => {
      const after = { ...now.view.values(secret, ['name', 'environment']), ...changed }
      const holders = holdersOf(now.view, project, after.environment!, after.name!)
      const clashes = holders.length > 0 && !holders.includes(secret)
      if (clashes && ('name' in changed || 'environment' in changed))
        return expectRefusal(now, 'nameTaken', work)
      const listed = listing(now.view, project, changed.environment ?? null)
      return expectSave(now, [...intents, ...listed], work)
    })
  },
}

const rotate: Action = {
  name: 'rotate secret',
  weight: 4,
  despiteGaps: true,
  async play(turn) {
    const secret = turn.random.pick(turn.view.live('secret').slice(0, 2))
    if (!secret) return
    const opened = turn.vault.secrets.open(secret.id)
    const next = { value: turn.text(), expiresAt: anyValues(turn).expiresAt }
    const intents = editing(turn.view, set(secret, next))
    await nowOrLater(turn, (now) =>
      expectSave(now, intents, (vault) => vault.secrets.rotate(opened, next)),
    )
  },
}

export const secretActions = [createSecret, edit, rotate]
