import { expectSave } from '../attempt'
import { MARK } from '../checks/plaintext'
import { create, type Intent, type Thing } from '../model/saves'
import { holdersOf, listing } from '../model/secrets'
import type { View } from '../model/view'
import { nowOrLater, type Action } from '../turn'
import { mustEqual } from '../violation'
import { anyEnvironment, NAMES } from './secrets'

type Row = { project: Thing; environment: string | null; name: string; value: string }

const ownHolders = (view: View, row: Row): Thing[] =>
  holdersOf(view, row.project, row.environment, row.name)

const isContested = (view: View, secret: Thing): boolean => view.offers(secret, 'value').length > 0

/** Whether the value is in effect already, as the environment's own or as a shared one. */
function isSame(view: View, row: Row): boolean {
  const own = ownHolders(view, row)
  const holders = own.length > 0 ? own : ownHolders(view, { ...row, environment: null })
  return (
    holders.length > 0 &&
    holders.every((each) => view.shown(each, 'value') === row.value && !isContested(view, each))
  )
}

function isUnsettled(view: View, row: Row): boolean {
  const own = ownHolders(view, row)
  return own.length > 1 || own.some((secret) => isContested(view, secret))
}

/** Only a version that the preview compared the row with is replaced. */
function importing(previewed: View, view: View, row: Row): Intent[] {
  const { project, ...values } = row
  if (isSame(previewed, row) || isSame(view, row)) return []
  if (ownHolders(view, row).length === 0)
    return create({ entity: 'secret', projectId: project.id }, values)
  const differing = (at: View): Thing[] =>
    ownHolders(at, row).filter((secret) => at.shown(secret, 'value') !== row.value)
  return differing(view).map((thing) => ({
    thing,
    field: 'value',
    value: row.value,
    replaces: differing(previewed).includes(thing) ? previewed.lookedAt(thing, 'value') : [],
  }))
}

const importEnv: Action = {
  name: 'import .env',
  weight: 4,
  async play(turn) {
    const { random, view } = turn
    const project = random.pick(view.live('project'))
    if (!project) return
    const environment = anyEnvironment(turn)
    const rows = random.some(NAMES).map((name): Row => {
      const value = random.chance(0.3) ? `${MARK}common` : turn.text()
      return { project, environment, name, value }
    })
    const text = rows.map(({ name, value }) => `${name}=${value}\n`).join('')
    const preview = await turn.vault.env.preview({ projectId: project.id, environment }, text)
    const unsettled = rows.filter((row) => isUnsettled(view, row)).map(({ name }) => name)
    mustEqual('The keys that the preview leaves out', Array.from(preview.leftOut), unsettled)
    const leftOut = new Set(random.some(unsettled))

    await nowOrLater(turn, (now) => {
      const intents = rows
        .filter(({ name }) => !leftOut.has(name))
        .flatMap((row) => importing(view, now.view, row))
      if (intents.length > 0) intents.push(...listing(now.view, project, environment))
      return expectSave(now, intents, (vault) => vault.env.import(preview, leftOut))
    })
  },
}

export const envActions = [importEnv]
