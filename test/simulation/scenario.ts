import { allActions } from './actions/all'
import { createNote } from './actions/notes'
import { createProject } from './actions/projects'
import { createSecret } from './actions/secrets'
import { createDevice, isUnlocked, type Device } from './device'
import { allFaults, setOnline } from './faults'
import type { Random } from './random'
import type { Run } from './run'
import { act, look, revive, saveOpenScreen } from './steps'

const NAMES = ['Phone', 'Tablet', 'Work phone', 'Old phone', 'Spare tablet']

/** Each run leaves some groups out and leans on others, which reaches states that an even mix never would. */
function skewed<Move extends { weight: number }>(random: Random, groups: Move[][]): Move[] {
  const favourite = random.weighted(groups.flat())
  return groups.flatMap((group) => {
    const factor = random.pick(group.includes(favourite) ? [2, 6, 20] : [0.01, 1, 1, 3])
    return group.map((move) => ({ ...move, weight: move.weight * factor }))
  })
}

/** The first two race to create the vault. Of the others, some start local-only. */
export async function begin(run: Run): Promise<void> {
  const { random, devices, wire } = run
  for (const name of NAMES.slice(0, random.pick([2, 2, 3, 3, 3, 4, 5]))) {
    const device = createDevice(run, name)
    const localOnly = devices.push(device) > 1 && random.chance(0.2)
    setOnline(device, !localOnly)
    await revive(run, device)
    if (localOnly) await device.app.setup.startLocalOnly()
  }
  await wire.deliver(Infinity)
  for (const device of devices.filter((each, position) => position === 0 || each.line.cut))
    for (const action of [createProject, createSecret, createNote]) await act(run, device, action)
  await wire.deliver(Infinity)
}

export async function live(run: Run): Promise<void> {
  const { random } = run
  const actions = skewed(random, allActions())
  const faults = skewed(
    random,
    allFaults(run).map((fault) => [fault]),
  )
  const pace = random.pick([6, 12, 25])

  async function pickUp(device: Device): Promise<void> {
    if (device.dead) run.fault('killed at a write')
    if (device.faults.disk.full && random.chance(0.5)) {
      run.fault('full disk')
      device.leaveRoomFor(Infinity)
    }
    if (device.line.cut && random.chance(0.2)) setOnline(device, true)
    if (!isUnlocked(device)) await revive(run, device)
    if (!isUnlocked(device)) return
    if (random.chance(0.2)) look(run, device)
    if (device.screens.length > 0 && random.chance(0.4)) return act(run, device, saveOpenScreen)
    // Many actions find nothing to work on.
    const made = (): number => run.saves.size + device.screens.length
    const before = made()
    for (let tries = 0; tries < 3 && made() === before && isUnlocked(device); tries++)
      await act(run, device, random.weighted(actions))
  }

  for (let steps = random.between(20, 60); steps > 0 && run.unexplained.length === 0; steps--) {
    const device = random.pick(run.devices)!
    if (random.chance(0.25)) {
      const fault = random.weighted(faults)
      run.trace(`${device.name}: ${fault.name}`)
      await fault.inject(device)
    } else await pickUp(device)
    await run.wire.deliver(random.between(0, pace))
    await run.world.pass(random.pick([0, 0, 1, 700, 2500]))
  }
}
