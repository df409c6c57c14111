import type { PrivateClipboardModule } from '@mortise/mobile/modules/private-clipboard'
import type { ClipboardScene } from '../contracts/clipboard'

type Pasteboard = PrivateClipboardModule &
  Omit<ClipboardScene, 'clipboard'> & { getString(): Promise<string> }

/** One system clipboard, as both the library and our own module see it. */
export function createPasteboard(): Pasteboard {
  let copy = { text: '', count: 0, lifeMs: Infinity }
  let hidden = false
  function put(text: string, lifeMs = Infinity): string {
    copy = { text, count: copy.count + 1, lifeMs }
    return String(copy.count)
  }
  return {
    write: async (text, _, clearAfterMs) => put(text, clearAfterMs ?? Infinity),
    currentMark: async () => (hidden ? null : String(copy.count)),
    clear: async () => void put(''),
    getString: async () => (copy.lifeMs > 0 ? copy.text : ''),
    copyFromAnotherApp: put,
    wait: (ms) => void (copy.lifeMs -= ms),
    hide: () => void (hidden = true),
  }
}
