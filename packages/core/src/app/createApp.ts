import { createSecretClipboard } from '../clipboard/clipboard'
import { sweepScratch } from '../files/scratch'
import type { Platform } from '../ports/platform'
import { createAutoLock } from '../session/autoLock'
import { deviceServices, withLockGrace } from '../session/deviceServices'
import { createGate } from '../session/gate'
import { createSettings } from '../settings/settings'
import { createErase } from './erase'
import { startErrands } from './errands'
import { startLaunch } from './launch'
import { createRestore } from './restore'
import { createServerControls } from './serverControls'
import { createSession, type Session } from './session'
import { createSyncControls } from './syncControls'
import type { App } from './types'

/** Starts by itself: watch `state`. */
export function createApp(device: Platform): App {
  const settings = createSettings(device)
  const autoLock = createAutoLock(device, {
    delayMs: () => settings.get().autoLockSec * 1000,
    isUnlocked: () => session.state.get().phase === 'unlocked',
    lock: () => session.lock(),
    prompt: () => void session.unlock('byItself').catch(device.reportError),
  })
  const platform = withLockGrace(device, autoLock.excuse)
  const gate = createGate(platform, autoLock.excuse)
  const session: Session = createSession(platform, gate, autoLock, settings)
  const { registry } = session
  const clipboard = createSecretClipboard(platform, settings)
  const errands = startErrands(session)
  const launch = startLaunch(session, settings.loaded)
  sweepScratch(platform.scratch).catch(platform.reportError)

  return {
    state: session.state,
    covered: autoLock.covered,
    unlock: () => session.unlock('byTap'),
    unlockWithPasscode: () => session.unlock('byPasscode'),
    lock: session.lock,
    confirm: session.confirm,
    setup: launch.setup,
    shortfall: {
      get: () => registry.get().shortfall,
      subscribe: (listener) => registry.subscribe(() => listener(registry.get().shortfall)),
      dismiss: async () => registry.update({ shortfall: null }),
    },
    settings,
    clipboard,
    sync: createSyncControls(session, errands),
    server: createServerControls(session, launch),
    restore: createRestore(session, launch),
    erase: createErase(session),
    device: deviceServices(platform),
    close() {
      for (const part of [launch, errands, autoLock, clipboard, session]) part.close()
    },
  }
}
