import { MortiseError } from '../lib/errors'
import { createCell, type Observable } from '../lib/observable'
import type { Database } from '../ports/database'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { discardStaged } from './chunks'
import { bringOut, putAway, type PutAway } from './putAway'
import { outlastLock } from './retained'
import { spareFromSweep } from './scratch'

type HasFile = { file: OutsideFile }

/** Plaintext files that wait for the user. A lock seals them, and the next unlock brings them back. */
export type Tray<Entry> = Observable<readonly Entry[]> & {
  returning: Observable<boolean>
  /** After a lock they go to the present unlock's tray, or are released when there is none. */
  add(entries: readonly Entry[]): void
  /** Releases the files that it leaves out. */
  keep(entries: readonly Entry[]): void
  /** Whoever takes them releases them. */
  take(): readonly Entry[]
}

/** What one tray passes from unlock to unlock. Sealing and unsealing take turns on `work`. */
type Shelf<Entry> = {
  sealed: { details: Omit<Entry, 'file'>; copy: PutAway }[]
  work: Promise<void>
  open: Tray<Entry> | null
}

export type Shelves<Entry> = WeakMap<Database, Shelf<Entry>>

export function openTray<Entry extends HasFile>(
  context: VaultContext,
  shelves: Shelves<Entry>,
): Tray<Entry> {
  const { scratch, reportError } = context.platform
  const shelf = shelves.get(context.db) ?? { sealed: [], work: Promise.resolve(), open: null }
  const held = createCell<readonly Entry[]>([])
  const returning = createCell(true)
  const release = ({ file }: HasFile): Promise<void> => file.release().catch(reportError)
  // A full disk or another lock is no fault, and the screen tells of what didn't come back.
  const report = (error: unknown): void =>
    void (error instanceof MortiseError || reportError(error))

  const tray: Tray<Entry> = {
    get: held.get,
    subscribe: held.subscribe,
    returning,
    add(entries) {
      if (shelf.open === tray) held.set([...held.get(), ...entries])
      else if (shelf.open) shelf.open.add(entries)
      else entries.forEach(release)
    },
    keep(entries) {
      const kept = new Set(entries.map(({ file }) => file))
      for (const entry of held.get()) if (!kept.has(entry.file)) void release(entry)
      held.set(entries)
    },
    take() {
      const entries = held.get()
      held.set([])
      return entries
    },
  }

  function seal(entries: readonly Entry[], earlier: Promise<void>): Promise<void> {
    const stopSparing = spareFromSweep(
      scratch,
      entries.map(({ file }) => file),
    )
    return outlastLock(context, async (vault) => {
      await earlier
      for (const { file, ...details } of entries) {
        const copy = await putAway(vault, file).catch(report)
        if (copy) shelf.sealed.push({ details, copy })
        await release({ file })
      }
    }).finally(stopSparing)
  }

  async function unseal(): Promise<void> {
    const back: Entry[] = []
    for (const { details, copy } of shelf.sealed) {
      const file = await bringOut(context, copy).catch(report)
      if (file) back.push({ ...details, file } as Entry)
    }
    if (shelf.open !== tray) return back.forEach(release)
    if (back.length > 0) tray.add(back)
    returning.set(false)
    for (const { copy } of shelf.sealed.splice(0)) await discardStaged(context, [copy.id])
  }

  shelves.set(context.db, shelf)
  shelf.open = tray
  shelf.work = shelf.work.then(unseal).catch(report)
  context.onLock(() => {
    shelf.open = null
    if (held.get().length > 0) shelf.work = seal(tray.take(), shelf.work).catch(report)
  })
  return tray
}
