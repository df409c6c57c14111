import { vaultLocked } from '../lib/errors'
import type { VaultContext } from '../vault/context'

/**
 * For plaintext that a lock must take away. The returned function takes a clean-up and gives back
 * one that runs at most once: when called, or else at the lock. After the lock it cleans up and throws.
 */
export function createReleaser({ onLock }: VaultContext): (cleanUp: () => void) => () => void {
  let pending: Set<() => void> | null = new Set()
  onLock(() => {
    for (const cleanUp of pending ?? []) cleanUp()
    pending = null
  })

  return (cleanUp) => {
    if (!pending) {
      cleanUp()
      throw vaultLocked()
    }
    pending.add(cleanUp)
    return () => {
      if (pending?.delete(cleanUp)) cleanUp()
    }
  }
}
