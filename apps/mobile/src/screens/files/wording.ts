import type { VaultFile } from '@mortise/core/files/files'
import { kindInWords } from '@mortise/core/files/kinds'
import { fileSize } from '../../lib/wording'

/** "PNG image · 24 kB". */
export function kindAndSize({ values: { content } }: VaultFile): string {
  return `${kindInWords(content)} · ${fileSize(content.size).replace(' ', '\u00a0')}`
}
