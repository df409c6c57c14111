import { readFile } from 'node:fs/promises'
import type { Vault } from '@mortise/core/app/vault'
import type { Reminder } from '@mortise/core/ports/device'
import type { Conditions } from '@mortise/dev/simulator/conditions'
import type { SimulatedDevice } from '@mortise/dev/simulator/device'
import { MODELS, safeArea, type DeviceId, type Size } from '@mortise/dev/simulator/models'
import type { FileChooser, Frame, FrameLocator, JSHandle, Locator, Page } from '@playwright/test'
import { findViolations } from './accessibility'
import { findLayoutFaults } from './layout'

type Files = Parameters<FileChooser['setFiles']>[0]

/** `work` runs in the browser, so it can use nothing of the test's but `argument`. */
type RunWith<Subject> = <Result, Argument = undefined>(
  work: (subject: Subject, argument: Argument) => Result | Promise<Result>,
  argument?: Argument,
) => Promise<Result>

type Controls = {
  /** Kills the app first if it is running. */
  launch(): Promise<void>
  set(conditions: Conditions): Promise<void>
  background(): Promise<void>
  foreground(): Promise<void>
  resize(size: Size): Promise<void>
  rotate(): Promise<void>
  clipboard(): Promise<string>
  /** Copies, as another app would. */
  setClipboard(text: string): Promise<void>
  /** Taps `button` and answers the picker that it opens. */
  chooseFiles(button: Locator, files: Files): Promise<void>
  /** Taps `button` and returns the file that it hands to the share sheet. */
  download(button: Locator): Promise<{ name: string; buffer: Buffer }>
  shareIn(files: Files): Promise<void>
  showCode(text: string): Promise<void>
  openedUrls(): Promise<string[]>
  reminders(): Promise<readonly Reminder[]>
  /** The plaintext files that are on the device now. */
  scratchFiles(): Promise<string[]>
  /** Waits until the vault is unlocked, then uses its facade: the quick way to arrange a test. */
  withVault: RunWith<Vault>
  /** For stored bytes, and for faults that have no condition. */
  withHardware: RunWith<SimulatedDevice>
  /** The screen with its status bar and home bar, one pixel a point. */
  screenshot(path?: string): Promise<Buffer>
  accessibilityViolations(): Promise<string[]>
  layoutFaults(): Promise<string[]>
  frame(): Frame
}

/** Locates within the device's screen, as in `phone.getByRole(…)`, and controls the device. */
export type Device = FrameLocator & Controls

function runWith<Subject>(find: () => Promise<JSHandle>): RunWith<Subject> {
  return async (work, argument) => (await find()).evaluate(work as never, argument)
}

export function driveDevice(page: Page, id: DeviceId): Device {
  const selector = `iframe[title="${MODELS[id].name}"]`
  const frame = (): Frame => page.frame(id)!
  const withHardware = runWith<SimulatedDevice>(() =>
    page.evaluateHandle((id) => window.simulator.devices[id], id),
  )

  async function resize(size: Size): Promise<void> {
    await withHardware((device, size) => device.resize(size), size)
    await frame().waitForFunction(
      ({ width, height }) => innerWidth === width && innerHeight === height,
      size,
    )
  }

  async function chooseFiles(button: Locator, files: Files): Promise<void> {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()])
    await chooser.setFiles(files)
  }

  const controls: Controls = {
    frame,
    resize,
    chooseFiles,
    withHardware,
    async launch() {
      await withHardware((device) => device.launch())
      await page.waitForFunction((id) => window.simulator.devices[id].process !== null, id)
    },
    set: (conditions) => withHardware((device, conditions) => device.set(conditions), conditions),
    background: () => withHardware((device) => device.background()),
    foreground: () => withHardware((device) => device.foreground()),
    async rotate() {
      const { width, height } = await withHardware((device) => device.saved.size)
      await resize({ width: height, height: width })
    },
    clipboard: () => withHardware((device) => device.ports().clipboard.peek()),
    setClipboard: (text) =>
      withHardware((device, text) => device.ports().clipboard.copyFromAnotherApp(text), text),
    async download(button) {
      const [file] = await Promise.all([page.waitForEvent('download'), button.click()])
      const name = await withHardware((device) => device.sentFileNames.at(-1)!)
      return { name, buffer: await readFile(await file.path()) }
    },
    async shareIn(files) {
      await page.getByRole('tab', { name: MODELS[id].name }).click()
      await chooseFiles(page.getByRole('button', { name: 'Share a file' }), files)
    },
    showCode: (text) => withHardware((device, text) => device.codes.emit(text), text),
    openedUrls: () => withHardware((device) => device.openedUrls),
    reminders: () => withHardware((device) => device.installation().reminders),
    scratchFiles: () => withHardware((device) => device.ports().scratch.uris()),
    withVault: runWith(() =>
      frame().waitForFunction((id) => {
        const state = window.parent.simulator.devices[id].process?.app.state.get()
        return state?.phase === 'unlocked' && state.vault
      }, id),
    ),
    screenshot: (path) => page.locator(selector).locator('..').screenshot({ path }),
    accessibilityViolations: () => findViolations(page, selector),
    async layoutFaults() {
      const size = await withHardware((device) => device.saved.size)
      return frame().evaluate(findLayoutFaults, safeArea(id, size))
    },
  }
  return Object.assign(page.frameLocator(selector), controls)
}
