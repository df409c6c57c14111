import { setTimeout as sleep } from 'node:timers/promises'
import { HOLD_MS } from '@mortise/core/wire/store'
import type { Database } from './db/database'
import { marksOf, type Vault } from './db/vaults'

const POLL_MS = 250

export type Changes = {
  /** Gives the vault's mark once it differs, or the same one when the wait is over. */
  next(vault: Vault, abandoned: AbortSignal): Promise<string>
}

type Waiter = { vault: Vault; until: number; abandoned: AbortSignal; answer(mark: string): void }

/** One query finds the changes for all waiting devices, whichever instance made them. Idle, it makes none. */
export function watchChanges(db: Database, stopping: AbortSignal): Changes {
  const waiters = new Set<Waiter>()

  async function poll(): Promise<void> {
    while (waiters.size > 0) {
      await sleep(POLL_MS)
      const asking = [...waiters]
      const ids = [...new Set(asking.map((waiter) => waiter.vault.id))]
      // After a failure the devices ask again, and that request reports it.
      const marks = await marksOf(db, ids).catch(() => null)
      for (const waiter of asking) {
        const mark = marks?.get(waiter.vault.id)
        const over =
          stopping.aborted || waiter.abandoned.aborted || performance.now() > waiter.until
        if (mark === waiter.vault.mark && !over) continue
        waiters.delete(waiter)
        waiter.answer(mark ?? waiter.vault.mark)
      }
    }
  }

  return {
    next: (vault, abandoned) =>
      new Promise((answer) => {
        waiters.add({ vault, until: performance.now() + HOLD_MS, abandoned, answer })
        if (waiters.size === 1) void poll()
      }),
  }
}
