import { latin1toString } from '@exodus/bytes/single-byte.js'
import { findZipDirectory } from '../archive/zipDirectory'
import { MB } from '../limits'
import type { ByteSource } from '../source'
import type { Format } from './types'

const MAIN_PARTS: [Format, RegExp][] = [
  ['docx', /^word\/document\d?\.xml/],
  ['xlsx', /^xl\/workbook\./],
  ['pptx', /^ppt\/presentation\.xml/],
  ['pages', /^(Index\/Document\.iwa|buildVersionHistory\.plist)/],
]

const OPEN_DOCUMENT = /^.{30}mimetypeapplication\/vnd\.oasis\.opendocument\.(text|spre|pres)/s

/** In a directory record, the name is this far after the signature. */
const NAME_OFFSET = 42

/** Office and iWork documents are ZIP archives with a known part at the root. */
export async function zippedFormat(
  source: ByteSource,
  head: Uint8Array,
  extension: string,
): Promise<Format | undefined> {
  const open = OPEN_DOCUMENT.exec(latin1toString(head.subarray(0, 100)))?.[1]
  if (open) return open === 'text' ? 'odt' : open === 'spre' ? 'ods' : 'odp'

  const directory = await findZipDirectory(source)
  if (!directory) return undefined
  const length = directory.end - directory.start
  if (length > MB) return 'zip'
  const names = latin1toString(await source.read(directory.start, length))
    .split('PK\x01\x02')
    .map((record) => record.slice(NAME_OFFSET))
  const format = MAIN_PARTS.find(([, part]) => names.some((name) => part.test(name)))?.[0]
  if (format !== 'pages') return format ?? 'zip'
  return extension === 'key' ? 'keynote' : extension === 'numbers' ? 'numbers' : 'pages'
}
