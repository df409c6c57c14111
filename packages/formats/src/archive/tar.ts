import { latin1toString } from '@exodus/bytes/single-byte.js'
import { utf8toStringLoose } from '@exodus/bytes/utf8.js'
import { corrupt, overLimit } from '../errors'
import { LIMITS, megabytes } from '../limits'
import { checkEntryCount, type ArchiveEntry } from './entry'
import { BLOCK, isTarHeader, tarNumber } from './tarHeader'

/** Takes an archive's bytes in order. Those before `wanted()` may be left out. */
export type TarLister = {
  /** The offset of the next byte that matters, or null once the archive has ended. */
  wanted(): number | null
  feed(bytes: Uint8Array, offset: number): void
  /** `length` is how long the archive turned out to be. */
  finish(length: number): ArchiveEntry[]
}

type Request = { offset: number; length: number }

export function createTarLister(): TarLister {
  const entries: ArchiveEntry[] = []
  const parser = parseHeaders(entries)
  let request = parser.next().value
  let partial = new Uint8Array(0)
  let filled = 0

  return {
    wanted: () => (request ? request.offset + filled : null),
    feed(bytes, offset) {
      while (request && request.offset + filled < offset + bytes.length) {
        const start = request.offset + filled - offset
        let piece = bytes.subarray(start, start + request.length - filled)
        if (piece.length < request.length) {
          if (filled === 0) partial = new Uint8Array(request.length)
          partial.set(piece, filled)
          filled += piece.length
          if (filled < request.length) return
          piece = partial
          filled = 0
        }
        request = parser.next(piece).value
      }
    },
    finish(length) {
      // Some writers leave off the closing blocks, but none stops inside an entry.
      if (request && request.offset !== length) throw corrupt()
      return entries
    },
  }
}

/** Asks for each header in turn: ustar, with GNU's long names and pax's extended headers. */
function* parseHeaders(entries: ArchiveEntry[]): Generator<Request, undefined, Uint8Array> {
  let extended = new Map<string, string>()
  for (let offset = 0; ;) {
    const header = yield { offset, length: BLOCK }
    if (!isTarHeader(header)) {
      if (header.some((byte) => byte !== 0)) throw corrupt()
      return
    }
    offset += BLOCK
    const type = String.fromCharCode(header[156] ?? 0)
    const describesNext = 'xXLKg'.includes(type)
    const size = Number((!describesNext && extended.get('size')) || tarNumber(header, 124, 12))
    if (!Number.isSafeInteger(size) || size < 0) throw corrupt()

    if ('xXL'.includes(type)) {
      if (size > LIMITS.tarNameBytes) {
        throw overLimit(
          `An entry’s name and attributes are over ${megabytes(LIMITS.tarNameBytes)}.`,
        )
      }
      const body = yield { offset, length: size }
      if (type === 'L') extended.set('path', textUntilNul(body))
      else readPax(body, extended)
    } else if (!describesNext) {
      if (type !== 'V') checkEntryCount(entries.push(toEntry(header, type, size, extended)))
      extended = new Map()
    }
    // An old GNU sparse file continues its map of holes in further blocks.
    for (let more = type === 'S' && header[482]; more; offset += BLOCK) {
      more = (yield { offset, length: BLOCK })[504]
    }
    if (type !== '5') offset += Math.ceil(size / BLOCK) * BLOCK
  }
}

function toEntry(
  header: Uint8Array,
  type: string,
  size: number,
  extended: Map<string, string>,
): ArchiveEntry {
  // GNU keeps other fields where ustar keeps the first part of a long path.
  const hasPrefix = header[345] !== 0 && latin1toString(header.subarray(257, 263)) === 'ustar\0'
  const prefix = hasPrefix ? `${textUntilNul(header.subarray(345, 500))}/` : ''
  const path =
    extended.get('GNU.sparse.name') ??
    extended.get('path') ??
    prefix + textUntilNul(header.subarray(0, 100))
  const isFolder = type === '5' || path.endsWith('/')
  const sparseSize = type === 'S' ? tarNumber(header, 483, 12) : extended.get('GNU.sparse.realsize')
  const seconds = Number(extended.get('mtime') ?? tarNumber(header, 136, 12))
  return {
    path: isFolder && !path.endsWith('/') ? `${path}/` : path,
    kind: isFolder ? 'folder' : type === '1' || type === '2' ? 'link' : 'file',
    size: isFolder ? 0 : Number(sparseSize) || size,
    modifiedAt: new Date(seconds * 1000).getTime() || null,
  }
}

/** Records of "<length> <key>=<value>\n", where the length counts bytes and includes itself. */
function readPax(body: Uint8Array, into: Map<string, string>): void {
  for (let at = 0; at < body.length;) {
    const length = parseInt(latin1toString(body.subarray(at, at + 10)), 10)
    if (!(length > 0)) throw corrupt()
    const record = utf8toStringLoose(body.subarray(at, at + length - 1))
    const equals = record.indexOf('=')
    into.set(record.slice(record.indexOf(' ') + 1, equals), record.slice(equals + 1))
    at += length
  }
}

function textUntilNul(bytes: Uint8Array): string {
  const end = bytes.indexOf(0)
  return utf8toStringLoose(end < 0 ? bytes : bytes.subarray(0, end))
}
