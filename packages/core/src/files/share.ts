import type { Platform } from '../ports/platform'

/** Android closes its sheet once an app is chosen, before that app has read the file. */
const ANDROID_READING_TIME_MS = 120_000

/** Releases a file that was just shared, as soon as the receiver can do without it. */
export function releaseShared({ device, clock }: Platform, release: () => void): void {
  if (device.system === 'android') clock.after(ANDROID_READING_TIME_MS, release)
  else release()
}
