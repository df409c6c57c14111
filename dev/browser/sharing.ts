import type { Sharing } from '@mortise/core/ports/device'
import type { BrowserFiles } from './files'

type OtherApps = {
  /** The address is only noted: the preview contacts nothing outside. */
  noteOpened(url: string): void
  /** A browser alters some names as it saves them, `.env` among them. */
  noteSent(name: string): void
  takeShared(): File[]
}

export function createBrowserSharing(files: BrowserFiles, otherApps: OtherApps): Sharing {
  return {
    async shareFile({ uri, name }) {
      const href = URL.createObjectURL(
        // With any other type, the browser adds an extension of its own to the name.
        new Blob([await files.open(uri)], { type: 'application/octet-stream' }),
      )
      otherApps.noteSent(name)
      Object.assign(document.createElement('a'), { href, download: name }).click()
      URL.revokeObjectURL(href)
      return true
    },
    openUrl: async (url) => otherApps.noteOpened(url),
    takeIncoming: () => Promise.all(otherApps.takeShared().map(files.copyIn)),
  }
}
