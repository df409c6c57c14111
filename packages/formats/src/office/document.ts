import { unzipSync, type UnzipFileInfo } from 'fflate'
import type { FormatCrypto } from '../crypto'
import { formatBySignature } from '../detection/signatures'
import { KNOWN } from '../detection/types'
import { corrupt, parsing } from '../errors'
import { LIMITS, SHOWN } from '../limits'
import { readUpTo, readWhole, type ByteSource } from '../source'
import { decodeText } from '../text'
import { sectionsOf, type Section } from './words'

/** What a document offers where the system has no preview. Older formats offer nothing. */
export type DocumentPreview = {
  /** The picture that its app saved of the first page, as a `data:` address. */
  image: string | null
  sections: Section[]
  notice: string | null
}

const PICTURE = /^(preview\.jpg|(QuickLook|docProps|Thumbnails)\/thumbnail\.(jpe?g|png))$/i
const WORDS =
  /^(content|word\/document2?|ppt\/(slides\/\w+|(_rels\/)?presentation)|xl\/(sharedStrings|worksheets\/\w+|(_rels\/)?workbook))\.xml(\.rels)?$/
const PARTIAL = 'This document is long, so only part of its text is shown.'

export async function readDocument(
  source: ByteSource,
  crypto: FormatCrypto,
): Promise<DocumentPreview> {
  const container = formatBySignature(await readUpTo(source, 0, 16))
  if (container === 'doc' || container === 'rtf') return { image: null, sections: [], notice: null }
  if (container !== 'zip') throw corrupt()

  const file = await readWhole(source, LIMITS.documentBytes, 'documents')
  let room = SHOWN.documentBytes
  let skipped = false
  function filter({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (!PICTURE.test(name) && !WORDS.test(name)) return false
    const cost = Math.max(size, originalSize)
    const fits = cost <= room
    if (fits) room -= cost
    else skipped = true
    return fits
  }
  const parts = parsing(() => unzipSync(file, { filter }))
  const picture = Object.entries(parts).find(([name]) => PICTURE.test(name))?.[1]
  const format = picture && formatBySignature(picture)
  const { sections, cut } = parsing(() => firstSections(parts))
  return {
    image: format ? `data:${KNOWN[format].mime};base64,${crypto.toBase64(picture)}` : null,
    sections,
    notice: cut || skipped ? PARTIAL : null,
  }
}

function firstSections(parts: Record<string, Uint8Array>): { sections: Section[]; cut: boolean } {
  const part = (path: string): string => decodeText(parts[path] ?? new Uint8Array(0))
  const sections: Section[] = []
  let room = SHOWN.documentCharacters
  for (const { title, fragments } of sectionsOf(part)) {
    let all = ''
    for (const fragment of fragments) {
      all += fragment
      if (all.length > room) break
    }
    const text = all.slice(0, room).trim()
    if (text) sections.push({ title, text })
    room -= all.length
    if (room < 0) break
  }
  return { sections, cut: room < 0 }
}
