import { setImmediate } from 'node:timers/promises'
import type { OutsideFile } from '@mortise/core/ports/disk'
import type { StandInClock } from '@mortise/dev/standIns/clock'
import { bytesSource } from '@mortise/formats/source'
import { createReplica, exchange, type Replica } from '../support/replica'

/** Two devices that both hold a project named Shop. */
export async function shopOnTwoDevices(): Promise<{
  phone: Replica
  tablet: Replica
  projectId: string
}> {
  const [phone, tablet] = [createReplica('Phone'), createReplica('Tablet')]
  const { id } = await phone.projects.create({ name: 'Shop' })
  await exchange(phone, tablet)
  return { phone, tablet, projectId: id }
}

export async function wait({ platform }: Replica, ms: number): Promise<void> {
  const clock = platform.clock as StandInClock
  clock.advance(ms)
  await setImmediate()
}

export function photo(): OutsideFile {
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0)
  return {
    ...bytesSource(bytes),
    name: 'photo.jpg',
    uri: 'photo.jpg',
    release: jest.fn(async () => {}),
  }
}
