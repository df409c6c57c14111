import { MortiseError } from '../lib/errors'
import type { DeviceSettings } from '../settings/settings'
import type { VaultContext } from '../vault/context'
import type { Expiry } from './expiry'
import { planReminders } from './plan'

export type ExpiryReminders = {
  /** Turning them on asks the system first, and throws `notAllowed` when it says no. */
  turn(on: boolean): Promise<void>
  /** The system's, where notifications are allowed. */
  openSettings(): Promise<void>
}

/** Keeps the system's reminders in step with the vault and the setting until it locks. They then stay set. */
export function keepReminders(
  context: VaultContext,
  expiry: Expiry,
  settings: DeviceSettings,
): ExpiryReminders {
  const { reminders, clock, reportError } = context.platform
  let scheduled: string | null = null

  function reschedule(): void {
    const deadlines = settings.get().reminders ? expiry.deadlines() : []
    if (!deadlines) return
    const plan = planReminders(deadlines, clock.now())
    const planned = JSON.stringify(plan)
    if (planned === scheduled) return
    scheduled = planned
    reminders.replaceAll(plan).catch((error: unknown) => {
      scheduled = null
      reportError(error)
    })
  }

  context.onLock(expiry.revision.subscribe(reschedule))
  context.onLock(settings.subscribe(reschedule))
  // People save a date and leave, which can lock the vault before the log has been quiet for long.
  context.onLock(
    context.log.subscribe(({ local }) => {
      if (local && settings.get().reminders) expiry.ready().catch(reportError)
    }),
  )

  return {
    openSettings: () => reminders.openSettings(),
    async turn(on) {
      if (on && !(await reminders.request())) {
        throw new MortiseError<'notAllowed'>(
          'notAllowed',
          'Notifications are off for Mortise. Allow them in the system’s settings, then try again.',
        )
      }
      await settings.update({ reminders: on })
      if (on) await expiry.ready()
    },
  }
}
