import type { AbsorbReport } from '@mortise/core/absorb/report'
import type { JobOptions } from '@mortise/core/lib/job'
import type { Crypto } from '@mortise/core/ports/crypto'
import { nodeCrypto } from '@mortise/node/crypto'
import { settle, type TestDevice } from '../support/device'

export const PASSPHRASE = 'café on the quay'

/** Stretches no passphrase. The real cost is paid in the tests of the format. */
export const cheapCrypto: Crypto = {
  ...nodeCrypto,
  scrypt: async (password, salt, _cost, length) =>
    nodeCrypto.hkdf(password, nodeCrypto.toHex(salt), length),
}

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

export async function restore(
  device: TestDevice,
  bytes: Uint8Array,
  { passphrase = PASSPHRASE }: { passphrase?: string } = {},
): Promise<AbsorbReport> {
  const { choose, start, state } = device.app.restore
  await choose(device.scratch.pickerCopy('backup', bytes))
  await start(passphrase)
  await settle()
  const end = state.get()
  if (end.step !== 'done') throw new Error(`The restore is ${JSON.stringify(end)}`)
  return end.report
}
