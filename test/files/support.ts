import { createHash, randomBytes } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { TestDevice } from '../support/device'

export const MB = 1024 * 1024

export const sha256 = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex')

/** Starts with zeros, so that it is never taken for a known type. */
export const noise = (size: number): Buffer => randomBytes(size).fill(0, 0, Math.min(size, 16))

export const sample = (name: string): Buffer =>
  readFileSync(join(__dirname, '../cases/files', name))

/** The device's first project, created when it has none. */
export async function projectOf({ vault }: TestDevice): Promise<string> {
  return (vault.projects.list()[0] ?? (await vault.projects.create({ name: 'Harbour' }))).id
}

export async function addFile(
  device: TestDevice,
  name: string,
  bytes: Uint8Array = sample(name),
): Promise<string> {
  const picked = device.scratch.pickerCopy(name, bytes)
  const { added, failed } = await device.vault.files.add(await projectOf(device), [picked])
  if (failed[0]) throw new Error(failed[0].message)
  return added[0]!.id
}

export async function digestOf({ vault }: TestDevice, id: string): Promise<string> {
  const source = vault.files.source(id)
  return sha256(await source.read(0, source.size))
}

export async function removePermanently({ vault }: TestDevice, id: string): Promise<void> {
  await vault.trash.delete([vault.files.get(id)])
  await vault.files.removeContents(id)
}

export function chunksOnDisk(device: TestDevice): number {
  return device.faults.disk.files.size
}

export function damageChunk(device: TestDevice, id: string, index: number): void {
  const [, bytes] = Array.from(device.faults.disk.files).find(([path]) =>
    path.endsWith(`${id}/${index}`),
  )!
  bytes[20]! ^= 1
}
