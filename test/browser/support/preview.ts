import type { RawRecords } from '@mortise/dev/standIns/cloud'
import type { Page } from '@playwright/test'

/** What the two devices share. */
export type Preview = {
  advanceClock(ms: number): Promise<void>
  cloudRecords(): Promise<RawRecords>
  /** The ids of the keys in the iCloud Keychain. */
  syncedKeyIds(): Promise<string[]>
  setCloudFull(full: boolean): Promise<void>
  corruptLatestCommit(): Promise<void>
  addNewerCommit(): Promise<void>
}

export async function openPreview(page: Page): Promise<Preview> {
  await page.goto('/?manual', { waitUntil: 'commit' })
  await page.waitForFunction(() => 'simulator' in window)
  return {
    advanceClock: (ms) => page.evaluate((ms) => window.simulator.clock.advance(ms), ms),
    cloudRecords: () => page.evaluate(() => window.simulator.cloud.raw()),
    syncedKeyIds: () => page.evaluate(() => [...window.simulator.saved.account.keys.keys()]),
    setCloudFull: (full) => page.evaluate((full) => window.simulator.cloud.setFull(full), full),
    corruptLatestCommit: () => page.evaluate(() => window.simulator.cloud.corruptLatestCommit()),
    addNewerCommit: () => page.evaluate(() => window.simulator.cloud.addNewerCommit()),
  }
}
