import type { Databases } from '@mortise/core/ports/database'
import type { Platform } from '@mortise/core/ports/platform'
import { withComputerClipboard } from '../browser/clipboard'
import { browserCrypto } from '../browser/crypto'
import { createBrowserImages } from '../browser/images'
import { createBrowserPickers } from '../browser/pickers'
import { createBrowserSharing } from '../browser/sharing'
import { bridge } from './bridge'
import { files, hardware, scratch, simulator } from './hardware'

export function createPreviewPlatform(databases: Databases): Platform {
  const device = hardware.info()
  const ports = hardware.ports()
  const installation = hardware.installation()
  const { conditions } = hardware.saved

  function noteOpened(url: string): void {
    hardware.openedUrls.push(url)
    simulator.noteChange()
  }

  return {
    device,
    databases,
    scratch,
    crypto: browserCrypto,
    disk: bridge(ports.disk),
    keyStore: bridge(ports.keyStore),
    lock: bridge(ports.lock),
    cloud: device.system === 'ios' ? bridge(ports.cloud) : null,
    fetch: (url, init) =>
      conditions.offline
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(url, init),
    clipboard: withComputerClipboard(bridge(ports.clipboard)),
    clock: bridge(simulator.clock),
    presence: bridge(ports.presence),
    network: bridge(ports.network),
    preferences: bridge(ports.preferences),
    pickers: createBrowserPickers(files),
    sharing: createBrowserSharing(files, {
      noteOpened,
      noteSent: (name) => hardware.sentFileNames.push(name),
      takeShared: () => hardware.sharedFiles.splice(0),
    }),
    images: createBrowserImages(files),
    camera: { request: async () => !conditions.cameraDenied, scanPages: null },
    reminders: {
      request: async () => !conditions.remindersDenied,
      openSettings: async () => noteOpened('app-settings:'),
      async replaceAll(reminders) {
        installation.reminders = reminders
        simulator.noteChange()
      },
    },
    reportError: (error) => window.reportError(error),
  }
}
