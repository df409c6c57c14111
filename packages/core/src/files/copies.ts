import type { JobOptions } from '../lib/job'
import type { VaultContext } from '../vault/context'
import { streamContents } from './read'
import { createReleaser } from './releaser'
import { requireContent } from './stored'

/** Plaintext on the disk, for a native view or the share sheet. A lock releases it too. */
type PlainCopy = { uri: string; name: string; mime: string; release(): void }

export type CopyOut = (id: string, name: string, job?: JobOptions) => Promise<PlainCopy>

export function createCopies(context: VaultContext): CopyOut {
  const { scratch, reportError } = context.platform
  const untilLock = createReleaser(context)

  return async (id, name, job) => {
    const { mime } = requireContent(context.log, id)
    const file = await scratch.create(name)
    try {
      await streamContents(context, id, (bytes) => file.append(bytes), job)
    } catch (error) {
      await file.release()
      throw error
    }
    const release = untilLock(() => void file.release().catch(reportError))
    return { uri: file.uri, name, mime, release }
  }
}
