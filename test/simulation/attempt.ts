import { MortiseError } from '@mortise/core/lib/errors'
import { settle } from '../support/device'
import { indexedBy, itemIdsOn } from './device'
import type { Intent, Save } from './model/saves'
import { count } from './tally'
import type { Turn } from './turn'
import { must, mustEqual } from './violation'

/** `done`, `killed`, or the code of the error that the user saw. */
export async function outcomeOf(
  { device, happened, action }: Turn,
  work: Promise<unknown>,
  whileWaiting: () => Promise<unknown> = settle,
): Promise<string> {
  happened.add(action)
  const endings: PromiseSettledResult<unknown>[] = []
  void Promise.allSettled([work]).then((settled) => endings.push(...settled))
  await settle()
  for (let waits = 0; endings.length === 0 && !device.dead; waits++) {
    must(waits < 2000, `${device.name} is kept waiting`)
    await whileWaiting()
  }
  const [ending] = endings
  if (ending?.status === 'fulfilled') return 'done'
  if (!ending || device.dead) return 'killed'
  if (ending.reason instanceof MortiseError) return ending.reason.code
  throw ending.reason
}

export function isExplained({ device }: Turn, outcome: string): boolean {
  return outcome === 'killed' || (outcome === 'diskFull' && device.faults.disk.full)
}

/** Runs an action that must save exactly `intents`, in one commit and with no word from the store. */
export async function expectSave(
  turn: Turn,
  intents: Intent[],
  work: (vault: Turn['vault']) => Promise<unknown>,
): Promise<void> {
  const outcome = await outcomeOf(turn, work(turn.vault))
  must(outcome === 'done' || isExplained(turn, outcome), `It failed with “${outcome}”`)
  const written = indexedBy(turn.device).filter((order) => !turn.saves.has(order))
  if (outcome !== 'done') turn.fault(`save cut short: ${outcome}`)
  if (outcome !== 'done' && written.length === 0) return
  mustEqual('The commits it wrote', written.length, Math.min(intents.length, 1))
  if (written[0]) record(turn, written[0], intents)
}

export async function expectRefusal(
  turn: Turn,
  code: string,
  work: (vault: Turn['vault']) => Promise<unknown>,
): Promise<void> {
  mustEqual('Its outcome', await outcomeOf(turn, work(turn.vault)), code)
  count(turn.tally.actions, `refused: ${code}`)
}

function record(turn: Turn, order: string, intents: Intent[]): void {
  const { device, view, saves } = turn
  const at = device.clock.now()
  must(
    order > (view.saves.at(-1)?.order ?? ''),
    'It sorts before a commit that its device had seen',
  )
  must(parseInt(order.slice(0, 12), 16) >= at, 'Its clock is behind its device’s')

  const known = Array.from(saves.values()).flatMap(({ created }) => created.map(({ id }) => id))
  const created = Array.from(new Set(intents.map(({ thing }) => thing))).filter(({ id }) => !id)
  const ids = created.length > 0 ? itemIdsOn(device).filter((id) => !known.includes(id)) : []
  mustEqual('The items it created', ids.length, created.length)
  for (const [position, thing] of created.entries()) {
    thing.id = ids[position]!
    thing.projectId ||= thing.id
  }

  const commitId = order.slice(-36)
  const { seen } = view
  const save: Save = { commitId, order, at, deviceName: device.name, seen, created, versions: [] }
  save.versions = intents.map((intent) => ({
    replaces: view.lookedAt(intent.thing, intent.field),
    before: view.heads(intent.thing, intent.field),
    ...intent,
    save,
  }))
  saves.set(order, save)
  count(turn.tally.actions, turn.action)
  if (view.hasGaps()) turn.fault('saved with commits missing')
  for (const { thing, field, value, replaces } of save.versions) {
    const over = replaces.map((version) => version.save.commitId.slice(-4))
    turn.trace(
      `  ${commitId.slice(-4)} ${thing.entity} ${thing.id.slice(0, 4)} ${field} = ${JSON.stringify(value)} over [${over}]`,
    )
  }
}
