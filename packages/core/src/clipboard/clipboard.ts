import type { Platform } from '../ports/platform'
import { startStopwatch } from '../session/stopwatch'
import type { DeviceSettings } from '../settings/settings'

export type SecretClipboard = {
  /**
   * Copies for this device only, unless `forOtherDevices` lets Universal Clipboard carry it. Gives
   * the seconds until it is cleared, or null for never.
   */
  copy(text: string, options?: { forOtherDevices?: boolean }): Promise<number | null>
  /** Only when the user asks to paste, since the system may prompt. */
  paste(): Promise<string>
}

type Copy = { text: string; lifeMs: number; elapsed(): number; cancelTimer(): void }

/** Android lets an app look only once it has the focus, a moment after it is back in front. */
const FOCUS_MS = 1000

export function createSecretClipboard(
  { clipboard, clock, presence, reportError }: Platform,
  settings: DeviceSettings,
): SecretClipboard & { close(): void } {
  let current: Copy | null = null

  function forget(): void {
    current?.cancelTimer()
    current = null
  }

  function checkAfter(delayMs: number, lastLook: boolean): () => void {
    return clock.after(delayMs, () => void check({ due: true, lastLook }).catch(reportError))
  }

  async function check({ due, lastLook }: { due: boolean; lastLook: boolean }): Promise<void> {
    const copy = current
    if (!copy) return
    const ours = await clipboard.holds(copy.text)
    if (current !== copy) return
    if (ours === false) return forget()
    if (!due) return
    // Long past the deadline, the user may be bringing something from another app to paste here.
    if (ours === null && !lastLook && copy.elapsed() > copy.lifeMs + FOCUS_MS) {
      copy.cancelTimer()
      copy.cancelTimer = checkAfter(FOCUS_MS, true)
      return
    }
    await clipboard.clear()
    if (current === copy) forget()
  }

  const unsubscribe = presence.subscribe(() => {
    const due = current !== null && current.elapsed() >= current.lifeMs
    check({ due, lastLook: false }).catch(reportError)
  })

  return {
    async copy(text, options) {
      const seconds = settings.get().clipboardClearSec
      const lifeMs = seconds === null ? null : seconds * 1000
      await clipboard.write(text, { localOnly: !options?.forOtherDevices, clearAfterMs: lifeMs })
      forget()
      if (lifeMs !== null) {
        const cancelTimer = checkAfter(lifeMs, false)
        current = { text, lifeMs, elapsed: startStopwatch(clock), cancelTimer }
      }
      return seconds
    },
    paste: () => clipboard.read(),
    close() {
      unsubscribe()
      forget()
    },
  }
}
