import { utf8toStringLoose } from '@exodus/bytes/utf8.js'
import { Gunzip } from 'fflate'
import { corrupt, overLimit, parsing } from '../errors'
import { LIMITS, MB, megabytes } from '../limits'
import { readUpTo, viewOf, type ByteSource, type Pause } from '../source'
import type { ArchiveEntry } from './entry'
import { createTarLister } from './tar'
import { BLOCK, isTarHeader } from './tarHeader'

/** Deflate expands at most 1,032 times, which keeps one slice's output near 8 MB. */
const SLICE_BYTES = 8 * 1024
/** Up to here a size is measured. Past it the trailer is believed, to spare inflating the rest. */
const MEASURED_BYTES = 2 * MB

type Listing = { format: 'gz' | 'tar.gz'; entries: ArchiveEntry[] }

export async function listGzip(source: ByteSource, name: string, pause?: Pause): Promise<Listing> {
  if (source.size < 20) throw corrupt()
  const statedSize = viewOf(await source.read(source.size - 4, 4)).getUint32(0, true)
  const first = new Uint8Array(BLOCK)
  await inflate(source, (bytes, offset) => {
    first.set(bytes.subarray(0, BLOCK - offset), offset)
    return offset + bytes.length < BLOCK
  })
  if (isTarHeader(first)) {
    return { format: 'tar.gz', entries: await listTarInside(source, statedSize, pause) }
  }
  const measured = await inflate(source, (_, offset) => offset < MEASURED_BYTES, pause)
  const head = await readUpTo(source, 0, MB)
  const entry: ArchiveEntry = {
    path: storedName(head) || name.replace(/\.gz$/i, ''),
    kind: 'file',
    size: measured < MEASURED_BYTES ? measured : Math.max(measured, statedSize),
    modifiedAt: viewOf(head).getUint32(4, true) * 1000 || null,
  }
  return { format: 'gz', entries: [entry] }
}

async function listTarInside(
  source: ByteSource,
  statedSize: number,
  pause?: Pause,
): Promise<ArchiveEntry[]> {
  const tar = createTarLister()
  function take(bytes: Uint8Array, offset: number): boolean {
    tar.feed(bytes, offset)
    // The last bytes of a file that is cut off are no size at all, hence the two causes.
    const reach = Math.max(tar.wanted() ?? 0, offset > MEASURED_BYTES ? statedSize : 0)
    if (reach > LIMITS.inflatedBytes) {
      throw overLimit(`It unpacks to more than ${megabytes(LIMITS.inflatedBytes)}, or is cut off.`)
    }
    return tar.wanted() !== null
  }
  return tar.finish(await inflate(source, take, pause))
}

/** Hands inflated bytes to `take` until it returns false, keeping none. Returns how many there were. */
async function inflate(
  source: ByteSource,
  take: (bytes: Uint8Array, offset: number) => boolean,
  pause?: Pause,
): Promise<number> {
  let length = 0
  let wanted = true
  let barren = 0
  const gunzip = new Gunzip((bytes) => {
    if (bytes.length > 0) barren = 0
    wanted &&= take(bytes, length)
    length += bytes.length
  })

  for (let base = 0; wanted && base < source.size; base += MB) {
    const chunk = await readUpTo(source, base, MB)
    for (let at = 0; wanted && at < chunk.length; at += SLICE_BYTES) {
      const last = base + at + SLICE_BYTES >= source.size
      // fflate keeps, and scans again, input that yields nothing, such as a name that never ends.
      if ((barren += SLICE_BYTES) > MB) throw corrupt()
      try {
        parsing(() => gunzip.push(chunk.subarray(at, at + SLICE_BYTES), last))
      } catch (error) {
        // What follows the part that was wanted may be padding.
        if (wanted) throw error
      }
      await pause?.((base + at) / source.size)
    }
  }
  return length
}

function storedName(head: Uint8Array): string {
  const view = viewOf(head)
  const flags = view.getUint8(3)
  if (!(flags & 0b1000)) return ''
  const start = flags & 0b100 ? 12 + view.getUint16(10, true) : 10
  return utf8toStringLoose(head.subarray(start, head.indexOf(0, start)))
}
