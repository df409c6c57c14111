import { parse, type Font as ParsedFont } from 'opentype.js'
import type { FormatCrypto } from './crypto'
import { formatBySignature } from './detection/signatures'
import { corrupt, parsing } from './errors'
import { LIMITS } from './limits'
import { readWhole, viewOf, type ByteSource } from './source'
import { grouped } from './words'

/** A word's outline at 1,000 units to the em, with the baseline at 0. */
export type Word = { text: string; path: string; width: number }

export type Font = {
  name: string | null
  details: { label: string; value: string }[]
  /** WOFF2 takes Brotli, which only the web view has, so it is handed over whole and has no names. */
  specimen: { lines: Word[][] } | { woff2: string; text: string[] }
}

const NAMES = {
  Family: ['preferredFamily', 'fontFamily'],
  Style: ['preferredSubfamily', 'fontSubfamily'],
  'PostScript name': ['postScriptName'],
  Version: ['version'],
  Designer: ['designer'],
  Maker: ['manufacturer'],
  Copyright: ['copyright'],
  License: ['license'],
}

const LATIN = [
  'Sphinx of black quartz, judge my vow.',
  'ABCDEFG HIJKLMN OPQRSTU VWXYZ',
  'abcdefg hijklmn opqrstu vwxyz',
  '01234 56789 &@#$%?! ({[]})',
]

export async function readFont(source: ByteSource, crypto: FormatCrypto): Promise<Font> {
  const bytes = await readWhole(source, LIMITS.fontBytes, 'fonts')
  const format = formatBySignature(bytes)
  return parsing(() => {
    if (format === 'woff2') {
      if (viewOf(bytes).getUint32(8) !== bytes.length) throw corrupt()
      const details = [{ label: 'Format', value: 'WOFF2' }]
      return { name: null, details, specimen: { woff2: crypto.toBase64(bytes), text: LATIN } }
    }
    const own = new Uint8Array(bytes)
    const collected = format === 'ttc' ? promoteFirstFont(own) : null
    const font = parse(own.buffer, { lowMemory: true })
    const details = Object.entries(NAMES).flatMap(([label, keys]) => {
      const value = named(font, keys)
      return value ? [{ label, value }] : []
    })
    details.push({ label: 'Glyphs', value: grouped(font.numGlyphs) })
    if (collected) details.push({ label: 'Collection', value: `First font of ${collected}` })
    const lines = sampleOf(font).map((line) => line.split(' ').map((word) => outline(font, word)))
    return { name: named(font, ['fullName', 'fontFamily']) ?? null, details, specimen: { lines } }
  })
}

/** `getEnglishName` looks at one platform's names only, which may be the incomplete set. */
function named(font: ParsedFont, keys: string[]): string | undefined {
  const platforms: Record<string, Record<string, string>>[] = Object.values(font.names)
  const languages = keys.flatMap((key) => platforms.map((names) => names[key])).find(Boolean)
  return languages && (languages.en ?? Object.values(languages)[0])
}

/** A collection's offsets count from the file's start, so a font's directory works from there too. */
function promoteFirstFont(collection: Uint8Array): number {
  const view = viewOf(collection)
  const count = view.getUint32(8)
  const start = view.getUint32(12)
  collection.copyWithin(0, start, start + 12 + 16 * view.getUint16(start + 4))
  return count
}

/** A font of icons, or of another script, shows its own first characters. */
function sampleOf(font: ParsedFont): string[] {
  if (font.charToGlyphIndex('a') > 0) return LATIN
  const codes = Object.keys(font.tables.cmap?.glyphIndexMap ?? {}).slice(0, 400)
  const characters = codes
    .map((code) => String.fromCodePoint(Number(code)))
    .filter((one) => one > '\u00ff' && font.charToGlyph(one).advanceWidth)
  return [characters.slice(0, 96).join(' ')]
}

/** Glyph by glyph, since opentype.js throws on substitutions that many real fonts have. */
function outline(font: ParsedFont, text: string): Word {
  let path = ''
  let width = 0
  for (const character of text) {
    const glyph = font.charToGlyph(character)
    path += glyph.getPath(Math.round(width), 0, 1000).toPathData(0)
    width += ((glyph.advanceWidth ?? 0) * 1000) / font.unitsPerEm
  }
  return { text, path, width: Math.round(width) }
}
