import type { Clipboard } from '@mortise/core/ports/clipboard'

/** The browser refuses while the page has no focus or no permission. */
function unlessRefused(error: DOMException): string {
  if (error.name !== 'NotAllowedError') throw error
  return ''
}

/**
 * Lets text in and out of the preview. The computer's clipboard is never cleared, since the page
 * can't tell without a prompt whether it holds something else by then.
 */
export function withComputerClipboard(device: Clipboard): Clipboard {
  return {
    holds: device.holds,
    clear: device.clear,
    async write(text, options) {
      void navigator.clipboard.writeText(text).catch(unlessRefused)
      await device.write(text, options)
    },
    read: async () => (await device.read()) || navigator.clipboard.readText().catch(unlessRefused),
  }
}
