import { formatOfMime, type Format } from '@mortise/formats/detection/types'
import type { Content } from '../entities/file'

const BY_FORMAT: Partial<Record<Format, string>> = {
  cert: 'Certificate',
  p12: 'Identity',
  p8: 'Private key',
  profile: 'Provisioning profile',
  pdf: 'PDF document',
  json: 'JSON',
  plist: 'Property list',
  sqlite: 'SQLite database',
  gz: 'Gzip archive',
  jpg: 'JPEG image',
  webp: 'WebP image',
  webm: 'WebM video',
  mov: 'QuickTime video',
  ttf: 'TrueType font',
  otf: 'OpenType font',
  ttc: 'Font collection',
  doc: 'Word document',
  docx: 'Word document',
  xls: 'Excel spreadsheet',
  xlsx: 'Excel spreadsheet',
  ppt: 'PowerPoint presentation',
  pptx: 'PowerPoint presentation',
  odt: 'OpenDocument text',
  ods: 'OpenDocument spreadsheet',
  odp: 'OpenDocument presentation',
  rtf: 'Rich text',
  pages: 'Pages document',
  numbers: 'Numbers spreadsheet',
  keynote: 'Keynote presentation',
  text: 'Text',
  binary: 'File',
}

/** "Provisioning profile", "PNG image". */
export function kindInWords({ type, mime }: Pick<Content, 'type' | 'mime'>): string {
  const format = formatOfMime(mime) ?? 'binary'
  return BY_FORMAT[format] ?? `${format.toUpperCase()} ${type === 'csv' ? 'table' : type}`
}
