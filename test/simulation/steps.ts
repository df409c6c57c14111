import { checkShown } from './checks/shown'
import { checkStatus } from './checks/status'
import { indexedBy, type Device } from './device'
import { View } from './model/view'
import type { Run } from './run'
import { count } from './tally'
import type { Action, Turn } from './turn'
import { must } from './violation'

export function turnOn(run: Run, device: Device, action: string): Turn {
  run.trace(`${device.name}: ${action}`)
  const saves = indexedBy(device).map((order) => {
    const save = run.saves.get(order)
    must(save, `${device.name} holds a commit that no action made`)
    return save
  })
  const view = new View(saves, run.mergesOn(device))
  const turn = { ...run, device, vault: device.vault, view, action }
  checkStatus(turn)
  return turn
}

export function look(run: Run, device: Device): void {
  const turn = turnOn(run, device, 'look around')
  if (!turn.view.hasGaps()) checkShown(turn)
}

export async function act(run: Run, device: Device, action: Action): Promise<void> {
  const turn = turnOn(run, device, action.name)
  if (action.despiteGaps || !turn.view.hasGaps()) await action.play(turn)
}

export const saveOpenScreen: Action = {
  name: 'save an open screen',
  weight: 0,
  async play(turn) {
    const { opened, save } = turn.device.screens.shift()!
    // A join that was cut short has yet to bring its item over.
    if (!turn.view.holds(opened.view.saves)) return
    const arrived = turn.view.saves.filter((each) => !opened.view.seen.has(each))
    if (arrived.some(({ deviceName }) => deviceName !== turn.device.name))
      count(turn.tally.conflicts, 'screen held open across a sync')
    await save({ ...turn, action: opened.action })
  },
}

/** Starts a dead app, or unlocks a locked one. */
export async function revive(run: Run, device: Device): Promise<void> {
  run.trace(`${device.name}: ${device.dead ? 'launch' : 'unlock'}`)
  if (device.dead) return device.launch()
  void device.app.unlock().catch(device.platform.reportError)
  await run.world.settle()
}
