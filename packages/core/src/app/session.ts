import { randomUuid } from '../crypto/ids'
import type { VaultKey } from '../crypto/vaultKey'
import { cancelled, MortiseError } from '../lib/errors'
import { checkpoint, type JobOptions } from '../lib/job'
import { createCell, type Observable } from '../lib/observable'
import type { Platform } from '../ports/platform'
import type { AutoLock } from '../session/autoLock'
import type { Gate } from '../session/gate'
import { openVault, type OpenVault } from '../session/openVault'
import type { DeviceSettings } from '../settings/settings'
import { finishJoins } from '../setup/join'
import { loadDeviceId, loadKey } from '../setup/keys'
import { createRegistry, type Adoption, type Registry, type VaultRecord } from '../setup/registry'
import { describeSync, NOTHING_TO_SYNC } from '../sync/describe'
import type { SyncStatus } from '../sync/status'
import type { VaultContext } from '../vault/context'
import { failedState } from './failure'
import type { AppState } from './types'
import { createVault } from './vault'

/** Which vault is open, and whether it is unlocked. Only this sets the app's state. */
export type Session = {
  platform: Platform
  registry: Registry
  gate: Gate
  state: Observable<AppState>
  status: Observable<SyncStatus>
  opened(): OpenVault | null
  /** Null unless it is unlocked. */
  context(): VaultContext | null
  /** Closes the vault, if one is open, and shows a state that has none. */
  leave(state: AppState): void
  /** Opens the current vault, locked, and prompts. */
  resume(job: JobOptions): Promise<void>
  /**
   * Makes this the current vault, and adds the one before to it. It opens unlocked when `trusted`:
   * the user has just proved who they are, or it holds nothing yet. Cancelling counts only until
   * the switch.
   */
  adopt(adoption: Adoption, options: JobOptions & { trusted: boolean }): Promise<void>
  unlock(how: 'byItself' | 'byTap' | 'byPasscode'): Promise<void>
  lock(): void
  close(): void
}

export function requireUnlocked(session: Session): VaultContext {
  const context = session.context()
  if (!context) throw new MortiseError('locked', 'The vault is locked.')
  return context
}

export function createSession(
  platform: Platform,
  gate: Gate,
  autoLock: AutoLock,
  settings: DeviceSettings,
): Session {
  const registry = createRegistry(platform)
  const state = createCell<AppState>({ phase: 'starting' })
  const status = createCell(describeSync(NOTHING_TO_SYNC))
  let opened: OpenVault | null = null
  let unlocked: VaultContext | null = null
  let locks = 0
  let closed = false

  const showLocked = (): void => state.set({ phase: 'locked', ...gate.screen.get() })
  const isLocked = (): boolean => state.get().phase === 'locked'
  gate.screen.subscribe(() => isLocked() && showLocked())

  function leave(next: AppState): void {
    opened?.close()
    opened = unlocked = null
    state.set(next)
  }

  function open(record: VaultRecord, deviceId: string): OpenVault {
    if (closed) throw cancelled()
    const vault = openVault(record, {
      platform,
      deviceId,
      status,
      confirm: gate.confirm,
      // Not at once: the statement that met the damage may be in a transaction, or in a render.
      onDamage: (error) =>
        void Promise.resolve().then(() => opened === vault && leave(failedState(platform, error))),
    })
    return vault
  }

  function lock(): void {
    locks++
    if (state.get().phase !== 'unlocked') return
    unlocked = null
    opened?.lock()
    showLocked()
  }

  function askToUnlock(): void {
    showLocked()
    autoLock.promptWhenActive()
  }

  /** Unlocked when it returns. What it returns resolves once earlier vaults have been added. */
  function enter(vault: OpenVault, key: VaultKey, job: JobOptions = {}): Promise<void> {
    const context = (unlocked = vault.unlock(key))
    state.set({
      phase: 'unlocked',
      vault: createVault(context, settings),
      vaultId: context.vaultId,
    })
    if (registry.get().joining.length === 0) return Promise.resolve()
    return vault.engine.addChore(() => finishJoins(context, registry, job.onProgress)).wake()
  }

  /** Nothing has changed when this throws. */
  function switchTo(adoption: Adoption, deviceId: string): OpenVault {
    const { current, joining } = registry.get()
    const record = { ...adoption, database: `vault-${randomUuid(platform.crypto)}` }
    const vault = open(record, deviceId)
    try {
      registry.update({
        current: record,
        joining: current ? [...joining, current] : joining,
        erased: false,
      })
    } catch (error) {
      vault.db.close()
      platform.databases.remove(record.database)
      throw error
    }
    opened?.close()
    opened = vault
    unlocked = null
    vault.engine.setLink(record.link)
    return vault
  }

  return {
    platform,
    registry,
    gate,
    state,
    status,
    opened: () => opened,
    context: () => unlocked,
    leave,
    lock,

    async resume(job) {
      const [deviceId] = await Promise.all([loadDeviceId(platform), gate.refresh()])
      checkpoint(job, 0)
      const record = registry.get().current!
      opened = open(record, deviceId)
      opened.engine.setLink(record.link)
      askToUnlock()
    },

    async adopt(adoption, { trusted, ...job }) {
      const before = { locks, opened }
      const [deviceId] = await Promise.all([loadDeviceId(platform), gate.refresh()])
      const key = await loadKey(platform, adoption.header)
      try {
        checkpoint(job, 0)
        if (opened !== before.opened) throw cancelled()
        const vault = switchTo(adoption, deviceId)
        const mayEnter = key && trusted && locks === before.locks && !autoLock.overdue()
        return mayEnter ? enter(vault, key.retain(), job) : askToUnlock()
      } finally {
        key?.release()
      }
    },

    async unlock(how) {
      const vault = opened
      if (!vault || !isLocked()) return
      // With no passcode there is nothing to ask, so it opens on a tap, once the warning has shown.
      const warned = how !== 'byItself' && gate.screen.get().method === 'none'
      const result = await gate.ask('Unlock your vault', { passcode: how === 'byPasscode' })
      if (opened !== vault || !(result === 'ok' || (result === 'unavailable' && warned))) return
      try {
        const key = await loadKey(platform, registry.get().current!.header)
        if (opened !== vault || !isLocked() || autoLock.overdue()) key?.release()
        else if (key) void enter(vault, key)
        else leave({ phase: 'waitingForKey', vaultIn: 'device' })
      } catch (error) {
        if (opened === vault) leave(failedState(platform, error))
      }
    },

    close() {
      closed = true
      leave({ phase: 'starting' })
    },
  }
}
