import type { VaultKey } from '../crypto/vaultKey'
import { hasCode } from '../lib/errors'
import type { VaultContext } from '../vault/context'

/** Without `log`, which stops working at the next lock: `logFor(key)` gives one that doesn't. */
export type RetainedVault = Omit<VaultContext, 'log' | 'onLock'>

/** Runs work on a key handle of its own, so that it finishes even if the vault locks. */
export async function outlastLock<Result>(
  context: VaultContext,
  work: (vault: RetainedVault) => Promise<Result>,
): Promise<Result> {
  const key = context.key.retain()
  try {
    return await work({ ...context, key })
  } finally {
    key.release()
  }
}

/** Indexes every commit received so far, carrying on with `key` if the vault locks midway. */
export async function indexAll(vault: Pick<VaultContext, 'logFor'>, key: VaultKey): Promise<void> {
  const log = vault.logFor(key)
  try {
    await log.index.catchUp({ pullFinished: true })
  } catch (error) {
    if (!hasCode(error, 'locked') || vault.logFor(key) === log) throw error
    await indexAll(vault, key)
  }
}
