import { overLimit } from '../errors'
import { LIMITS } from '../limits'
import { grouped } from '../words'

export type ArchiveEntry = {
  /** As stored. A folder's ends in a slash. */
  path: string
  kind: 'file' | 'folder' | 'link'
  /** Unpacked. */
  size: number
  modifiedAt: number | null
}

export function checkEntryCount(count: number): void {
  if (count > LIMITS.archiveEntries) {
    throw overLimit(`Mortise lists archives of up to ${grouped(LIMITS.archiveEntries)} entries.`)
  }
}
