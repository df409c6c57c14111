import type { FrameLocator, Locator } from '@playwright/test'
import type { Device } from './support/device'
import { addProject, button, lockNow, row } from './support/steps'

type Point = [x: number, y: number]

export const preview = (device: Device): FrameLocator =>
  device.frameLocator('iframe[title="Preview"]')
export const image = (within: FrameLocator, name: string | RegExp): Locator =>
  within.getByRole('img', { name, exact: true })
export const paper = (device: Device): Locator => image(device, /^Drawing area/)

export async function addNote(device: Device, text: string): Promise<string> {
  const projectId = await addProject(device, 'Atlas')
  return device.withVault(
    async (vault, { projectId, text }) =>
      (await vault.notes.create(projectId, { title: 'Runbook', text })).id,
    { projectId, text },
  )
}

export async function openNotes(device: Device): Promise<void> {
  await row(device, 'Atlas').click()
  await device.getByRole('tab', { name: 'Notes' }).click()
}

export async function openNote(device: Device): Promise<void> {
  await openNotes(device)
  await row(device, 'Runbook').click()
}

export async function lockAndUnlock(device: Device): Promise<void> {
  await lockNow(device)
  await button(device, 'Unlock').click()
}

/** Between two points given as fractions of the element. */
export async function drag(element: Locator, from: Point, to: Point): Promise<void> {
  await element.waitFor()
  const { mouse } = element.page()
  const { x, y, width, height } = (await element.boundingBox())!
  await mouse.move(x + from[0] * width, y + from[1] * height)
  await mouse.down()
  await mouse.move(x + to[0] * width, y + to[1] * height, { steps: 4 })
  await mouse.up()
}
