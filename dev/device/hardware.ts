import { createBrowserFiles } from '../browser/files'
import type { DeviceId } from '../simulator/models'
import type { MemoryScratch } from '../standIns/scratch'
import { bridge } from './bridge'

export const { simulator } = window.parent

/** The simulated device whose screen this frame is. */
export const hardware =
  simulator.devices[new URLSearchParams(location.search).get('device') as DeviceId]

const folder = bridge(hardware.ports().scratch)

export const scratch: MemoryScratch = {
  ...folder,
  create: async (name) => bridge(await folder.create(name)),
  pickerCopy: (name, bytes) => bridge(folder.pickerCopy(name, bytes)),
}

export const files = createBrowserFiles(scratch)
