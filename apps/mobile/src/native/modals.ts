import type { App, AppState } from '@mortise/core/app/types'
import type { PrivacyCoverModule } from '../../modules/privacy-cover'

/** Names the navigator that is mounted. The lock screen has none. */
function navigatorOf(state: AppState): string | null {
  if (state.phase === 'locked') return null
  return state.phase === 'unlocked' ? state.vaultId : 'firstRun'
}

/**
 * When a navigator goes while one of its modals has another or a picker on top, react-native-screens
 * dismisses only the upper one. A picture of the lower would stay above the lock screen for good.
 */
export function dismissModalsWithNavigator(cover: PrivacyCoverModule, state: App['state']): void {
  let mounted = navigatorOf(state.get())
  state.subscribe((now) => {
    const next = navigatorOf(now)
    if (mounted !== null && mounted !== next) cover.dismissModals?.()
    mounted = next
  })
}
