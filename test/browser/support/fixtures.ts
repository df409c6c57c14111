import type { Conditions } from '@mortise/dev/simulator/conditions'
import type { DeviceId } from '@mortise/dev/simulator/models'
import { test as base } from '@playwright/test'
import { driveDevice, type Device } from './device'
import { openPreview, type Preview } from './preview'
import { watchForProblems, type Problems } from './problems'

export { expect } from '@playwright/test'

type Fixtures = {
  /** With `test.use({ sample: true })`, the first device to launch loads the sample vault. */
  sample: boolean
  problems: Problems
  preview: Preview
  /** A device's first launch, for a test that sets its conditions or its moment. */
  launch(id: DeviceId, conditions?: Conditions): Promise<Device>
  /** Launched only for the tests that name it, and so is `tablet`. */
  phone: Device
  tablet: Device
}

export const test = base.extend<Fixtures>({
  baseURL: process.env.PREVIEW_URL,
  sample: [false, { option: true }],
  problems: [
    async ({ context, baseURL }, provide) => {
      const problems = watchForProblems(context, baseURL!)
      await provide(problems)
      const found = problems.take()
      if (found.length > 0) throw new Error(found.join('\n'))
    },
    { auto: true },
  ],
  preview: async ({ page }, provide) => provide(await openPreview(page)),
  async launch({ page, sample, preview: _opened }, provide) {
    let wantsSample = sample
    await provide(async (id, conditions = {}) => {
      const device = driveDevice(page, id)
      await device.set(conditions)
      await device.launch()
      if (wantsSample) {
        wantsSample = false
        await device.withVault(() => window.parent.simulator.loadSample())
      }
      return device
    })
  },
  phone: async ({ launch }, provide) => provide(await launch('phone')),
  tablet: async ({ launch }, provide) => provide(await launch('tablet')),
})
