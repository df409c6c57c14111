import type { AbsorbReport } from '@mortise/core/absorb/report'
import type { JobOptions } from '@mortise/core/lib/job'
import type { TestDevice } from '../support/device'

export const PASSPHRASE = 'café on the quay'

/** The bytes that the share sheet is given. */
export async function exportBackup(device: TestDevice, job?: JobOptions): Promise<Buffer> {
  let bytes = Buffer.alloc(0)
  device.platform.sharing.shareFile = async ({ uri }) => {
    bytes = Buffer.from(device.scratch.bytesAt(uri))
    return true
  }
  await (await device.vault.backups.prepare(PASSPHRASE, job))!.share()
  return bytes
}

export function restore(
  device: TestDevice,
  bytes: Uint8Array,
  { passphrase = PASSPHRASE, ...job }: JobOptions & { passphrase?: string } = {},
): Promise<AbsorbReport> {
  return device.vault.backups.restore(device.scratch.pickerCopy('backup', bytes), passphrase, job)
}
