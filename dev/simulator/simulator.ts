import { createCell, type Observable } from '@mortise/core/lib/observable'
import { createRunningClock, type StandInClock } from '../standIns/clock'
import { createAccount } from '../standIns/device'
import { createCloudControls, type CloudControls } from './cloud'
import { createDevice, type SimulatedDevice } from './device'
import { DEVICE_IDS, type DeviceId } from './models'
import type { Saved } from './saved'

/** All that surrounds the app: two devices, their iCloud account and the time. */
export type Simulator = {
  saved: Saved
  devices: Record<DeviceId, SimulatedDevice>
  cloud: CloudControls
  clock: StandInClock
  /** Goes up with every change. */
  revision: Observable<number>
  noteChange(): void
  loadSample(): Promise<void>
}

declare global {
  interface Window {
    /** Set by the page, for the devices' frames and the browser tests. */
    simulator: Simulator
  }
}

export function createSimulator(saved: Saved): Simulator {
  const revision = createCell(0)
  const noteChange = (): void => revision.set(revision.get() + 1)
  const clock = createRunningClock(saved.clock, noteChange)
  const account = createAccount(saved.account, noteChange)
  const surroundings = { account, clock, onChange: noteChange }
  const devices = {
    phone: createDevice('phone', saved.devices.phone, surroundings),
    tablet: createDevice('tablet', saved.devices.tablet, surroundings),
  }
  const connections = DEVICE_IDS.map((id) => saved.devices[id].installations.ios.cloud)

  return {
    saved,
    devices,
    clock,
    revision,
    noteChange,
    cloud: createCloudControls(account.cloud, connections, noteChange),
    async loadSample() {
      const unlocked = DEVICE_IDS.map((id) => devices[id].process).find(
        (process) => process?.app.state.get().phase === 'unlocked',
      )
      if (!unlocked) throw new Error('Unlock the vault on either device first.')
      await unlocked.loadSample()
    },
  }
}
