import { createCell, type Observable } from '@mortise/core/lib/observable'
import { createRunningClock, type StandInClock } from '../standIns/clock'
import { createAccount } from '../standIns/device'
import { createCloudControls, type CloudControls } from './cloud'
import { createDevice, type SimulatedDevice } from './device'
import { DEVICE_IDS, type DeviceId } from './models'
import { deleteSaved, writeSaved, type Saved } from './saved'

/** All that surrounds the app: two devices, their iCloud account and the time. */
export type Simulator = {
  saved: Saved
  devices: Record<DeviceId, SimulatedDevice>
  cloud: CloudControls
  clock: StandInClock
  /** Goes up with every change. */
  revision: Observable<number>
  noteChange(): void
  save(): Promise<void>
  loadSample(): Promise<void>
  /** Deletes everything and reloads the page. */
  reset(): Promise<void>
}

declare global {
  interface Window {
    /** Set by the page, for the devices' frames and the browser tests. */
    simulator: Simulator
  }
}

const SAVE_AFTER_MS = 250

export function createSimulator(saved: Saved): Simulator {
  const revision = createCell(0)
  let pendingSave: number | undefined
  let resetting = false

  function noteChange(): void {
    revision.set(revision.get() + 1)
    window.clearTimeout(pendingSave)
    pendingSave = window.setTimeout(save, SAVE_AFTER_MS)
  }

  async function save(): Promise<void> {
    window.clearTimeout(pendingSave)
    for (const id of DEVICE_IDS) devices[id].process?.flushDatabases()
    if (!resetting) await writeSaved(saved)
  }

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
    save,
    cloud: createCloudControls(account.cloud, connections, noteChange),
    async loadSample() {
      const unlocked = DEVICE_IDS.map((id) => devices[id].process).find(
        (process) => process?.app.state.get().phase === 'unlocked',
      )
      if (!unlocked) throw new Error('Unlock the vault on either device first.')
      await unlocked.loadSample()
    },
    async reset() {
      resetting = true
      await deleteSaved()
      location.reload()
    },
  }
}
