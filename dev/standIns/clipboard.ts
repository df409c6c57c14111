import type { Clipboard } from '@mortise/core/ports/clipboard'
import type { Clock } from '@mortise/core/ports/clock'

type Copy = { text: string; serial: number; expiresAt: number | null }

/** Universal Clipboard, shared by every simulated device. */
export type SharedClipboard = { copy: Copy | null; lastSerial: number }

export type ClipboardState = {
  copy: Copy | null
  /** The system clears a copy at its deadline, as iOS does. */
  systemExpiry: boolean
  /** `holds` gives no answer, as on Android in the background. */
  wontSay: boolean
}

export function newSharedClipboard(): SharedClipboard {
  return { copy: null, lastSerial: 0 }
}

export function newClipboardState(): ClipboardState {
  return { copy: null, systemExpiry: true, wontSay: false }
}

export type StandInClipboard = Clipboard & {
  /** What a paste on this device would give. */
  peek(): string
  copyFromAnotherApp(text: string): void
}

export function createClipboard(
  clock: Clock,
  shared: SharedClipboard = newSharedClipboard(),
  state: ClipboardState = newClipboardState(),
  onChange: () => void = () => {},
): StandInClipboard {
  const latest = (): Copy | null =>
    (shared.copy?.serial ?? 0) > (state.copy?.serial ?? 0) ? shared.copy : state.copy

  function peek(): string {
    const copy = latest()
    return copy && (copy.expiresAt === null || clock.now() < copy.expiresAt) ? copy.text : ''
  }

  function put(text: string, localOnly: boolean, lifeMs: number | null): void {
    const expiresAt = lifeMs === null ? null : clock.now() + lifeMs
    state.copy = { text, serial: ++shared.lastSerial, expiresAt }
    if (!localOnly) shared.copy = state.copy
    if (lifeMs !== null) clock.after(lifeMs, onChange)
    onChange()
  }

  return {
    peek,
    copyFromAnotherApp: (text) => put(text, true, null),
    write: async (text, { localOnly, clearAfterMs }) =>
      put(text, localOnly, state.systemExpiry ? clearAfterMs : null),
    read: async () => peek(),
    holds: async (text) => (state.wontSay ? null : peek() === text),
    clear: async () => put('', latest()?.serial !== shared.copy?.serial, null),
  }
}
