import { latin1toString } from '@exodus/bytes/single-byte.js'
import { readUpTo, viewOf, type ByteSource } from '../source'

type ZipDirectory = {
  /** Where the directory starts in the file. */
  start: number
  /** Where its end record ends, before any comment. */
  end: number
  /** Bytes before the archive that its offsets don't count, such as a self-extractor. */
  prefix: number
  count: number
  /** Earlier parts of the archive are in other files. */
  split: boolean
}

const END = 'PK\x05\x06'
const END_BYTES = 22
const END64 = 'PK\x06\x06'
const END64_BYTES = 56
const LOCATOR = 'PK\x06\x07'
const LOCATOR_BYTES = 20
const LONGEST_COMMENT = 0xffff

/** fflate wants a whole archive in memory. This finds the only part that a listing needs. */
export async function findZipDirectory(source: ByteSource): Promise<ZipDirectory | null> {
  const records = END64_BYTES + LOCATOR_BYTES + END_BYTES
  return (await searchTail(source, records)) ?? searchTail(source, records + LONGEST_COMMENT)
}

async function searchTail(source: ByteSource, length: number): Promise<ZipDirectory | null> {
  const base = Math.max(0, source.size - length)
  const bytes = await readUpTo(source, base, length)
  const tail = latin1toString(bytes)
  const view = viewOf(bytes)
  const wide = (at: number): number =>
    view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32

  for (let from = tail.length - END_BYTES; from >= 0;) {
    const at = tail.lastIndexOf(END, from)
    if (at < 0) break
    from = at - 1
    const at64 = at - LOCATOR_BYTES - END64_BYTES
    const zip64 =
      at64 >= 0 && tail.startsWith(END64, at64) && tail.startsWith(LOCATOR, at - LOCATOR_BYTES)
    const count = zip64 ? wide(at64 + 32) : view.getUint16(at + 10, true)
    const size = zip64 ? wide(at64 + 40) : view.getUint32(at + 12, true)
    const offset = zip64 ? wide(at64 + 48) : view.getUint32(at + 16, true)
    const start = base + (zip64 ? at64 : at) - size
    // A comment may hold the same four bytes, so a record counts only if its directory is there.
    if (start < offset) continue
    const found =
      size === 0 ? start === 0 : latin1toString(await source.read(start, 4)) === 'PK\x01\x02'
    const split = (zip64 ? view.getUint32(at64 + 16, true) : view.getUint16(at + 4, true)) > 0
    if (found) return { start, end: base + at + END_BYTES, prefix: start - offset, count, split }
  }
  return null
}
