import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { isTarHeader } from './archive/tarHeader'
import { extensionOf, formatByExtension } from './detection/names'
import { formatBySignature } from './detection/signatures'
import { textualFormat } from './detection/textual'
import { KNOWN, type Detected, type Format } from './detection/types'
import { zippedFormat } from './detection/zipped'
import { readUpTo, type ByteSource } from './source'

const HEAD_BYTES = 64 * 1024

/**
 * Content decides. The name settles only what content can't: CSV, damaged files, and formats that
 * share a container. Reads the first bytes and, where there is one, a ZIP directory.
 */
export async function detectType(source: ByteSource, name: string): Promise<Detected> {
  return KNOWN[await detectFormat(source, name)]
}

async function detectFormat(source: ByteSource, name: string): Promise<Format> {
  const head = await readUpTo(source, 0, HEAD_BYTES)
  const extension = extensionOf(name)
  const named = formatByExtension(extension)
  if (source.size === 0) return named ?? 'text'
  const signed = isTarHeader(head) ? 'tar' : formatBySignature(head)
  if (signed === 'zip') {
    const damaged = named && KNOWN[named].type === 'office' ? named : 'zip'
    return (await zippedFormat(source, head, extension)) ?? damaged
  }
  // Installers and mail share this container with old and password-protected Office documents.
  if (signed === 'doc') return named && KNOWN[named].type === 'office' ? named : 'binary'
  if (signed === 'mp4' && named === 'm4a') return named
  if (signed && signed !== 'profile') return signed

  // The head may end inside a character, so this decoding is the forgiving kind.
  const text = legacyHookDecode(head)
  if (signed) return named === signed || text.includes('<key>CreationDate<') ? signed : 'binary'
  if (isText(text)) return textualFormat(text, head.length === source.size, name, extension)
  if (text.slice(0, 1024).includes('%PDF-')) return 'pdf'
  const damaged = named && named !== 'text' ? named : 'binary'
  return (await zippedFormat(source, head, extension)) ?? damaged
}

/** Text in a legacy encoding still counts, so that its reader can name that as the trouble. */
function isText(text: string): boolean {
  const sample = text.slice(0, 2048)
  return !text.includes('\0') && (sample.split('\ufffd').length - 1) * 4 <= sample.length
}
