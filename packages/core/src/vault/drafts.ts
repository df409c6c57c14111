import { deleteDraft, draftNames, readDraft, writeDraft } from '../db/drafts'
import type { VaultContext } from './context'

/** Unsaved editor state, sealed on this device. A name is stored in the clear, so it holds only ids. */
export type Drafts = {
  get<Draft>(name: string): Draft | null
  /** Cheap enough for every keystroke: it is written shortly after, and before a lock or a switch of app. */
  put(name: string, draft: unknown): void
  discard(name: string): void
  names(): string[]
}

const WRITE_DELAY_MS = 300

export function draftPlace(name: string): string {
  return `draft|${name}|body`
}

export function createDrafts({ db, key, platform, onLock }: VaultContext): Drafts {
  const unwritten = new Map<string, unknown>()
  let cancelTimer: (() => void) | null = null

  function flush(): void {
    cancelTimer?.()
    cancelTimer = null
    try {
      for (const [name, draft] of unwritten) {
        writeDraft(db, name, key.sealText(draftPlace(name), JSON.stringify(draft)))
        unwritten.delete(name)
      }
    } catch (error) {
      platform.reportError(error)
    }
  }

  onLock(platform.presence.subscribe(flush))
  onLock(flush)

  return {
    get<Draft>(name: string) {
      if (unwritten.has(name)) return unwritten.get(name) as Draft
      const sealed = readDraft(db, name)
      const json = sealed && key.openText(draftPlace(name), sealed)
      return json ? (JSON.parse(json) as Draft) : null
    },
    put(name, draft) {
      unwritten.set(name, draft)
      cancelTimer ??= platform.clock.after(WRITE_DELAY_MS, flush)
    },
    discard(name) {
      unwritten.delete(name)
      deleteDraft(db, name)
    },
    names: () => Array.from(new Set([...draftNames(db), ...unwritten.keys()])),
  }
}
