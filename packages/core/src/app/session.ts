import { randomUuid } from '../crypto/ids'
import type { VaultKey } from '../crypto/vaultKey'
import { cancelled, vaultLocked } from '../lib/errors'
import { checkpoint, type JobOptions } from '../lib/job'
import { createCell, type Observable } from '../lib/observable'
import type { Platform } from '../ports/platform'
import type { AutoLock } from '../session/autoLock'
import type { Gate } from '../session/gate'
import { openVault, type OpenVault } from '../session/openVault'
import type { DeviceSettings } from '../settings/settings'
import { finishJoins } from '../setup/join'
import { loadDeviceId, loadKey } from '../setup/keys'
import {
  createRegistry,
  leftFor,
  type Adoption,
  type Registry,
  type VaultRecord,
} from '../setup/registry'
import { describeSync, NOTHING_TO_SYNC } from '../sync/describe'
import type { SyncStatus } from '../sync/status'
import { isSameVault } from '../sync/stores'
import type { VaultContext } from '../vault/context'
import { failedState } from './failure'
import type { AppState } from './types'
import { createVault } from './vault'

/**
 * Which vault is open, and whether it is unlocked. Only this sets the app's state, and no caller can
 * vouch for the user: nothing that was written elsewhere, or earlier, shows until `Lock` has passed.
 */
export type Session = {
  platform: Platform
  registry: Registry
  state: Observable<AppState>
  status: Observable<SyncStatus>
  opened(): OpenVault | null
  /** Null unless it is unlocked. */
  context(): VaultContext | null
  /** Asks for biometrics or the passcode again. False when refused. */
  confirm(reason: string): Promise<boolean>
  /** Closes the vault, if one is open, and shows a state that has none. */
  leave(state: AppState): void
  /** Opens the current vault, locked, and prompts. */
  resume(job: JobOptions): Promise<void>
  /**
   * Makes this the current vault, and adds the one before to it, whose store gets the `farewell`.
   * Cancelling counts only until the switch.
   */
  adopt(adoption: Adoption, job: JobOptions, farewell?: string): Promise<void>
  unlock(how: 'byItself' | 'byTap' | 'byPasscode'): Promise<void>
  lock(): void
  close(): void
}

const UNLOCK = 'Unlock your vault'

export function requireUnlocked(session: Session): VaultContext {
  const context = session.context()
  if (!context) throw vaultLocked()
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
  /** `Lock` has passed whoever has the vault unlocked. */
  let proven = false
  let closed = false

  const showLocked = (): void => state.set({ phase: 'locked', ...gate.screen.get() })
  const isLocked = (): boolean => state.get().phase === 'locked'
  gate.screen.subscribe(() => isLocked() && showLocked())

  function leave(next: AppState): void {
    opened?.close()
    opened = unlocked = null
    proven = false
    state.set(next)
  }

  function open(record: VaultRecord, deviceId: string): OpenVault {
    if (closed) throw cancelled()
    const vault = openVault(record, {
      platform,
      deviceId,
      status,
      confirm,
      earlierVaults: () => registry.get().joining.length + registry.get().setAside.length,
      // Not at once: the statement that met the damage may be in a transaction, or in a render.
      onDamage: (error) =>
        void Promise.resolve().then(() => opened === vault && leave(failedState(platform, error))),
    })
    return vault
  }

  function lock(): void {
    if (state.get().phase !== 'unlocked') return
    unlocked = null
    proven = false
    opened?.lock()
    showLocked()
  }

  async function confirm(reason: string): Promise<boolean> {
    const passed = await gate.confirm(reason)
    proven ||= passed && unlocked !== null
    return passed
  }

  async function requireProof(): Promise<void> {
    if (!proven) await confirm(UNLOCK).catch(platform.reportError)
    if (proven) return
    lock()
    throw vaultLocked()
  }

  function askToUnlock(): void {
    showLocked()
    autoLock.promptWhenActive()
  }

  /** Unlocked when it returns. What it returns resolves once earlier vaults have been added. */
  function enter(vault: OpenVault, key: VaultKey, job: JobOptions = {}): Promise<void> {
    const context = (unlocked = vault.unlock(key, proven ? null : requireProof))
    state.set({
      phase: 'unlocked',
      vault: createVault(context, settings),
      vaultId: context.vaultId,
    })
    if (registry.get().joining.length === 0) return Promise.resolve()
    return vault.engine.addChore(() => finishJoins(context, registry, job.onProgress)).wake()
  }

  /** Nothing has changed when this throws. */
  function switchTo(adoption: Adoption, deviceId: string, farewell?: string): OpenVault {
    const { current, joining } = registry.get()
    // The stores of a vault that won't open are not the new one's to erase, until it has been added.
    const takenAlong = opened !== null || (current && isSameVault(current.header, adoption.header))
    const left = takenAlong ? leftFor(current, adoption.link, farewell) : []
    const record = { ...adoption, left, database: `vault-${randomUuid(platform.crypto)}` }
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
    state,
    status,
    opened: () => opened,
    context: () => unlocked,
    confirm,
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

    async adopt(adoption, job, farewell) {
      const before = opened
      const [deviceId] = await Promise.all([loadDeviceId(platform), gate.refresh()])
      const key = await loadKey(platform, adoption.header)
      try {
        checkpoint(job, 0)
        if (opened !== before) throw cancelled()
        const { current, restoring } = registry.get()
        const empty = !adoption.joined && !current && !restoring
        const vault = switchTo(adoption, deviceId, farewell)
        const mayEnter = key && (proven || empty) && !autoLock.overdue()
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
      const result = await gate.ask(UNLOCK, { passcode: how === 'byPasscode' })
      if (opened !== vault || !(result === 'ok' || (result === 'unavailable' && warned))) return
      try {
        const key = await loadKey(platform, registry.get().current!.header)
        if (opened !== vault || !isLocked() || autoLock.overdue()) return key?.release()
        if (!key) return leave({ phase: 'waitingForKey', vaultIn: 'device' })
        proven = true
        void enter(vault, key)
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
