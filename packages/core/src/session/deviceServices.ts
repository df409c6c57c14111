import type { DeviceInfo } from '../ports/device'
import type { Platform } from '../ports/platform'

/** What screens need of the device. A picker or prompt opened here doesn't lock the app. */
export type DeviceServices = DeviceInfo &
  Pick<Platform, 'pickers' | 'camera' | 'clock' | 'reportError'>

/** Runs work that puts a system screen in front of the app. */
export type Excuse = <Result>(work: () => Promise<Result>) => Promise<Result>

/** Opening a link is left as it is: the user has really gone to another app. */
export function withLockGrace(platform: Platform, excuse: Excuse): Platform {
  const { pickers, sharing, camera, reminders } = platform
  const { scanPages } = camera
  return {
    ...platform,
    pickers: {
      documents: (options) => excuse(() => pickers.documents(options)),
      photos: (options) => excuse(() => pickers.photos(options)),
    },
    sharing: { ...sharing, shareFile: (file) => excuse(() => sharing.shareFile(file)) },
    camera: {
      request: () => excuse(() => camera.request()),
      scanPages: scanPages && (() => excuse(scanPages)),
    },
    reminders: { ...reminders, request: () => excuse(() => reminders.request()) },
  }
}

export function deviceServices(platform: Platform): DeviceServices {
  const { device, pickers, camera, clock, reportError } = platform
  return { ...device, pickers, camera, clock, reportError }
}
