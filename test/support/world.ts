import { createManualClock } from '@mortise/dev/standIns/clock'
import type { Cloud } from '@mortise/dev/standIns/cloud'
import { createAccount, newAccountState } from '@mortise/dev/standIns/device'
import type { SyncedKeys } from '@mortise/dev/standIns/keychain'
import { createDevice, settle, type DeviceOptions, type TestDevice } from './device'

/** One user's devices: real apps on real SQLite, over one cloud and one synced keychain. */
export type World = {
  cloud: Cloud
  syncedKeys: SyncedKeys
  /** Not launched yet, so that faults can be set first. */
  device(name: string, options?: DeviceOptions): TestDevice
  /** A new device after its first run: unlocked and in sync, unless something is in the way. */
  launch(name: string, options?: DeviceOptions): Promise<TestDevice>
  /** Lets every device finish what it can do without time passing, sync included. */
  settle(): Promise<void>
  /** Lets time pass on every device, settling after each timer. */
  pass(ms: number): Promise<void>
}

export function createWorld(): World {
  const shared = newAccountState()
  const account = createAccount(shared)
  const trueTime = createManualClock()
  const clocks = [trueTime]

  const device: World['device'] = (name, options) => {
    const made = createDevice(account, name, {
      clock: createManualClock(trueTime.now()),
      ...options,
    })
    clocks.push(made.clock)
    return made
  }

  return {
    cloud: account.cloud,
    syncedKeys: shared.keys,
    device,
    settle,
    async launch(name, options) {
      const made = device(name, options)
      await made.launch()
      return made
    },
    async pass(ms) {
      await settle()
      for (let left = ms; left > 0;) {
        const step = Math.min(left, ...clocks.map((clock) => clock.untilNextTimer() ?? Infinity))
        for (const clock of clocks) clock.advance(step)
        left -= step
        await settle()
      }
    },
  }
}

/** A phone and a tablet that share a new vault. */
export async function createPair(): Promise<{
  world: World
  phone: TestDevice
  tablet: TestDevice
}> {
  const world = createWorld()
  return { world, phone: await world.launch('Phone'), tablet: await world.launch('Tablet') }
}

export function projectNames(device: TestDevice): string[] {
  return device.vault.projects.list().map((project) => project.values.name)
}

export async function addProjects(device: TestDevice, ...names: string[]): Promise<void> {
  for (const name of names) await device.vault.projects.create({ name })
  await settle()
}
