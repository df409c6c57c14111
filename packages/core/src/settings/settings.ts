import { z } from 'zod'
import { createCell, type Observable } from '../lib/observable'
import type { Platform } from '../ports/platform'

/** Null is "never". */
export const CLIPBOARD_CLEAR_CHOICES = [15, 30, 60, 120, 300, null] as const
export const AUTO_LOCK_CHOICES = [0, 60, 300] as const

const schema = z.object({
  clipboardClearSec: z.literal(CLIPBOARD_CLEAR_CHOICES).catch(30),
  autoLockSec: z.literal(AUTO_LOCK_CHOICES).catch(60),
  projectSort: z.enum(['name', 'updated']).catch('name'),
  projectLayout: z.enum(['grid', 'list']).catch('list'),
  reminders: z.boolean().catch(false),
})

export type Settings = z.infer<typeof schema>

/** Local to this device, and readable while locked. */
export type DeviceSettings = Observable<Settings> & {
  /** Shows at once, and is taken back if it can't be saved. */
  update(changes: Partial<Settings>): Promise<void>
}

const NAME = 'settings'

export function createSettings({
  preferences,
  reportError,
}: Platform): DeviceSettings & { loaded: Promise<void> } {
  let saved = schema.parse({})
  const shown = createCell(saved)

  const loaded = preferences
    .get(NAME)
    .then((json) => shown.set((saved = schema.parse(JSON.parse(json ?? '{}')))))
    .catch(reportError)

  return {
    get: shown.get,
    subscribe: shown.subscribe,
    loaded,
    async update(changes) {
      await loaded
      const next = schema.parse({ ...shown.get(), ...changes })
      shown.set(next)
      try {
        await preferences.set(NAME, JSON.stringify(next))
        saved = next
      } catch (error) {
        if (shown.get() === next) shown.set(saved)
        throw error
      }
    },
  }
}
