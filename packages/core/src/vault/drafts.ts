import { deleteDraft, draftNames, readDraft, writeDraft } from '../db/drafts'
import { hasCode } from '../lib/errors'
import { onePer } from '../lib/onePer'
import type { Database } from '../ports/database'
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

// By database and not by unlock, so that a draft that a full disk refused outlasts a lock.
const sealedDrafts = onePer<Database, Map<string, string>>(() => new Map())

export function createDrafts({ db, key, platform, onLock }: VaultContext): Drafts {
  const unsealed = new Map<string, unknown>()
  const unwritten = sealedDrafts(db)
  let cancelTimer: (() => void) | null = null

  function flush(): void {
    cancelTimer?.()
    cancelTimer = null
    try {
      for (const [name, draft] of unsealed)
        unwritten.set(name, key.sealText(draftPlace(name), JSON.stringify(draft)))
      unsealed.clear()
      for (const [name, sealed] of unwritten) {
        writeDraft(db, name, sealed)
        unwritten.delete(name)
      }
    } catch (error) {
      if (!hasCode(error, 'diskFull')) platform.reportError(error)
    }
  }

  onLock(platform.presence.subscribe(flush))
  onLock(flush)
  flush()

  return {
    get<Draft>(name: string) {
      if (unsealed.has(name)) return unsealed.get(name) as Draft
      const sealed = unwritten.get(name) ?? readDraft(db, name)
      const json = sealed && key.openText(draftPlace(name), sealed)
      return json ? (JSON.parse(json) as Draft) : null
    },
    put(name, draft) {
      unsealed.set(name, draft)
      cancelTimer ??= platform.clock.after(WRITE_DELAY_MS, flush)
    },
    discard(name) {
      unsealed.delete(name)
      unwritten.delete(name)
      deleteDraft(db, name)
    },
    names: () => Array.from(new Set([...draftNames(db), ...unwritten.keys(), ...unsealed.keys()])),
  }
}
