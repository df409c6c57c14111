import type { Vault } from '@mortise/core/app/vault'
import type { BrowserFiles } from '../browser/files'

/** What each subject of the sample vault is written with. */
export type Sample = {
  vault: Vault
  /** `files.copyIn` makes a file as a picker would give it. */
  files: BrowserFiles
  /** The sample starts two months ago. This lets time pass between edits, never beyond today. */
  wait(time: { days?: number; minutes?: number }): void
  /** A date as year-month-day, counted from today. */
  inDays(days: number): string
}
