import type { AppPresence, Presence } from '@mortise/core/ports/device'
import type { Platform } from '@mortise/core/ports/platform'
import type { PrivacyCoverModule } from '../../modules/privacy-cover'

type AppStateModule = {
  currentState: string | null
  addEventListener(event: 'change', listener: (state: string) => void): { remove(): void }
}

const presenceOf = (state: string | null): Presence =>
  state === 'active' || state === 'background' ? state : 'inactive'

export function createPresence(appState: AppStateModule): AppPresence {
  return {
    current: () => presenceOf(appState.currentState),
    subscribe(listener) {
      const subscription = appState.addEventListener('change', (state) =>
        listener(presenceOf(state)),
      )
      return () => subscription.remove()
    },
  }
}

export function whenInForeground(presence: AppPresence): Promise<void> {
  return new Promise((resolve) => {
    const stop = presence.subscribe(check)
    function check(now: Presence): void {
      if (now === 'background') return
      stop()
      resolve()
    }
    check(presence.current())
  })
}

/** Long enough for a vault that locks on return to have drawn its lock screen. */
const COVER_LINGERS_MS = 100

/** If the system lifted the cover, the last screen would show for a moment before the vault locked. */
export function liftCoverOnReturn(
  cover: PrivacyCoverModule,
  { presence, clock, reportError }: Pick<Platform, 'presence' | 'clock' | 'reportError'>,
): void {
  let cancel: (() => void) | undefined
  function follow(now: Presence): void {
    cancel?.()
    if (now !== 'active') return
    cancel = clock.after(COVER_LINGERS_MS, () => {
      clock
        .breathe()
        .then(() => cover.lift())
        .catch(reportError)
    })
  }
  presence.subscribe(follow)
  follow(presence.current())
}
