import { join } from 'node:path'
import type { Device } from './device'
import { button, row } from './steps'

export const caseFile = (name: string): string => join(__dirname, '../../cases/files', name)

export function madeFile(
  name: string,
  contents: string | Uint8Array,
): { name: string; mimeType: string; buffer: Buffer } {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) }
}

export async function openFilesTab(device: Device, project: string): Promise<void> {
  await row(device, project).click()
  await device.getByRole('tab', { name: 'Files' }).click()
}

/** From the open Files tab. */
export async function pickFiles(
  device: Device,
  files: Parameters<Device['chooseFiles']>[1],
): Promise<void> {
  await button(device, 'Add files').click()
  await device.chooseFiles(row(device, 'From Files'), files)
}
