import { writeMeta } from '../db/meta'
import { outlastLock, type RetainedVault } from '../files/retained'
import { spareFromSweep } from '../files/scratch'
import { storedItems } from '../files/stored'
import { MortiseError } from '../lib/errors'
import { type JobOptions, partOf } from '../lib/job'
import { localDay } from '../lib/words'
import { titleOf } from '../log/item'
import type { ScratchFile } from '../ports/disk'
import { headerFor } from '../setup/header'
import type { VaultContext } from '../vault/context'
import { unwrapVaultKey } from './head'
import { openBackup } from './open'
import { passphraseSchema } from './passphrase'
import { writeBackup } from './write'

/** `lacking` counts the files that it didn't hold in full. */
export type LastBackup = { at: number; lacking: number; lackingChanges: number }

export const LAST_BACKUP = 'lastBackup'

type LackingFile = { id: string; name: string; projectName: string }

export type PreparedBackup = {
  name: string
  size: number
  /** Files and images whose contents haven't arrived or are damaged. Show them before sharing. */
  lacking: LackingFile[]
  /** Commits that haven't arrived or are damaged. */
  lackingChanges: number
  /** Vaults on this device that couldn't be added to this one in full, and so aren't in it. */
  earlierVaults: number
  /** Only now does it count as made. After a dismissed sheet it gives false, and can be called again. */
  share(): Promise<boolean>
  /** For when the screen closes. Does nothing once the backup was shared. */
  discard(): Promise<void>
}

export async function prepareBackup(
  context: VaultContext,
  passphrase: string,
  job: JobOptions,
): Promise<PreparedBackup | null> {
  const { platform } = context
  const issue = passphraseSchema.safeParse(passphrase).error?.issues[0]
  if (issue) throw new MortiseError('invalid', issue.message)
  if (!(await context.confirm('Export a backup of your vault'))) return null

  return outlastLock(context, async (vault) => {
    const at = platform.clock.now()
    const name = `Mortise ${localDay(at)}.mortisebackup`
    const file = await platform.scratch.create(name)
    const stopSparing = spareFromSweep(platform.scratch, [file])
    function release(): void {
      stopSparing()
      file.release().catch(platform.reportError)
    }
    const { lacking, lackingChanges } = await writeAndReadBack(
      vault,
      at,
      passphrase,
      file,
      job,
    ).catch(async (error: unknown) => {
      release()
      throw error
    })

    async function offer(): Promise<boolean> {
      const mime = 'application/octet-stream'
      if (!(await platform.sharing.shareFile({ uri: file.uri, name, mime }))) return false
      const last: LastBackup = { at, lacking: lacking.length, lackingChanges }
      writeMeta(vault.db, LAST_BACKUP, last)
      release()
      return true
    }
    let sharing = Promise.resolve(false)
    return {
      name,
      size: file.size,
      lacking,
      lackingChanges,
      earlierVaults: vault.earlierVaults(),
      share: () => (sharing = offer()),
      // A lock closes the screen while the sheet may still be reading the file.
      async discard() {
        if (!(await sharing.catch(() => false))) release()
      },
    }
  })
}

async function writeAndReadBack(
  vault: RetainedVault,
  madeAt: number,
  passphrase: string,
  file: ScratchFile,
  job: JobOptions,
): Promise<Pick<PreparedBackup, 'lacking' | 'lackingChanges'>> {
  const { platform, key } = vault
  const header = headerFor(vault.vaultId, key)
  const manifest = { header, madeAt, deviceName: platform.device.name }
  const damaged = await writeBackup(vault, manifest, passphrase, file, partOf(job, 0, 0.7))
  const keyBytes = await unwrapVaultKey(platform.crypto, file, passphrase)
  const backup = await openBackup(platform, file, keyBytes, partOf(job, 0.7, 1))
  backup.close()
  const log = vault.logFor(key)
  const lacking = storedItems(log, backup.totals.lacking).map((item) => ({
    id: item.id,
    name: titleOf(item),
    projectName: titleOf(log.items.get('project', item.projectId)),
  }))
  return { lacking, lackingChanges: damaged + log.index.health().missing }
}
