import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { openTray, type Shelves, type Tray } from './tray'

type Shared = { file: OutsideFile }

/** Files that other apps have shared, until the user says where they go. */
export type Incoming = Tray<Shared> & {
  /** Collects what was shared, now and each time the user comes back to the app. */
  watch(onArrival: () => void, onFailure: (error: unknown) => void): () => void
}

const shelves: Shelves<Shared> = new WeakMap()

export function createIncoming(context: VaultContext): Incoming {
  const { sharing, presence, clock } = context.platform
  const tray = openTray(context, shelves)
  let locked = false
  context.onLock(() => {
    locked = true
  })

  async function collect(): Promise<void> {
    // Coming back may lock the vault, and then the files stay with the system for the next unlock.
    await clock.breathe()
    const files = locked ? [] : await sharing.takeIncoming()
    if (files.length > 0) tray.add(files.map((file) => ({ file })))
  }

  return {
    ...tray,
    watch(onArrival, onFailure) {
      const look = (): void => void collect().catch(onFailure)
      const tell = (waiting: readonly Shared[]): void => void (waiting.length > 0 && onArrival())
      const stops = [
        tray.subscribe(tell),
        presence.subscribe((place) => place === 'active' && look()),
      ]
      look()
      return () => stops.forEach((stop) => stop())
    },
  }
}
