import { latin1toString } from '@exodus/bytes/single-byte.js'
import { utf8toStringLoose } from '@exodus/bytes/utf8.js'
import { unzipSync, type UnzipFileInfo } from 'fflate'
import { corrupt, overLimit, parsing, unsupported } from '../errors'
import { LIMITS, megabytes } from '../limits'
import { type ByteSource, readUpTo } from '../source'
import { checkEntryCount, type ArchiveEntry } from './entry'
import { findZipDirectory } from './zipDirectory'

const UNIX_LINK = 0xa
const FIRST_PART = 'PK\x07\x08'
const SPLIT = 'It is one part of a split archive. Join the parts, and add that file.'

export async function listZip(source: ByteSource): Promise<ArchiveEntry[]> {
  const directory = await findZipDirectory(source)
  if (!directory) {
    const marker = latin1toString(await readUpTo(source, 0, FIRST_PART.length))
    throw marker === FIRST_PART ? unsupported(SPLIT) : corrupt()
  }
  const { start, end, prefix, count, split } = directory
  checkEntryCount(count)
  if (end - start > LIMITS.zipDirectoryBytes) {
    throw overLimit(`Its list of entries is over ${megabytes(LIMITS.zipDirectoryBytes)}.`)
  }
  // fflate checks each entry against the archive's length, so the directory goes in its place in a
  // blank of that length. The system gives no memory to the pages that are never written.
  const blank = new Uint8Array(end - prefix)
  blank.set(await source.read(start, end - start), start - prefix)

  const entries: ArchiveEntry[] = []
  function filter({ name, originalSize, mtime, attrs = 0 }: UnzipFileInfo): boolean {
    if (name === '') throw corrupt()
    entries.push({
      path: name,
      kind: name.endsWith('/') ? 'folder' : attrs >>> 28 === UNIX_LINK ? 'link' : 'file',
      size: originalSize,
      // Build tools write the format's first day, or the day before it, to mean no date.
      modifiedAt: mtime && mtime.getFullYear() > 1981 ? mtime.getTime() : null,
    })
    return false
  }
  parsing(
    () => unzipSync(blank, { filter, filenameDecoder: utf8toStringLoose }),
    () => (split ? unsupported(SPLIT) : corrupt()),
  )
  return entries
}
