import { createCell, type Observable } from '../lib/observable'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'

/** Files that other apps have shared, until the user says where they go. A lock deletes them. */
export type Incoming = Observable<readonly OutsideFile[]> & {
  /** Collects what was shared, now and each time the user comes back to the app. */
  watch(onArrival: () => void, onFailure: (error: unknown) => void): () => void
  /** Hands the files over, for an import. */
  take(): readonly OutsideFile[]
  decline(): void
}

export function createIncoming({ platform, onLock }: VaultContext): Incoming {
  const { sharing, presence, clock, reportError } = platform
  const waiting = createCell<readonly OutsideFile[]>([])
  let locked = false

  function take(): readonly OutsideFile[] {
    const files = waiting.get()
    waiting.set([])
    return files
  }

  function decline(): void {
    for (const file of take()) file.release().catch(reportError)
  }

  async function collect(onArrival: () => void): Promise<void> {
    // Coming back may lock the vault, and then the files stay with the system for the next unlock.
    await clock.breathe()
    const files = locked ? [] : await sharing.takeIncoming()
    if (files.length === 0) return
    waiting.set([...waiting.get(), ...files])
    if (locked) decline()
    else onArrival()
  }

  onLock(() => {
    locked = true
    decline()
  })

  return {
    get: waiting.get,
    subscribe: waiting.subscribe,
    take,
    decline,
    watch(onArrival, onFailure) {
      const look = (): void => void collect(onArrival).catch(onFailure)
      look()
      return presence.subscribe((place) => place === 'active' && look())
    },
  }
}
