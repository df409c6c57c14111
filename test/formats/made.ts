import { strToU8, zipSync } from 'fflate'
import { Font, Glyph, Path } from 'opentype.js'

export function zipOf(parts: Record<string, string | Uint8Array>): Uint8Array {
  const entries = Object.entries(parts).map(([name, part]) => [
    name,
    typeof part === 'string' ? strToU8(part) : part,
  ])
  return zipSync(Object.fromEntries(entries), { mtime: '2027-01-02T03:04:06' })
}

/** A font whose one letter is a triangle. */
export function fontOf(familyName: string, character: string): Uint8Array {
  const path = new Path()
  path.moveTo(0, 0)
  path.lineTo(250, 700)
  path.lineTo(500, 0)
  const glyphs = [
    new Glyph({ name: '.notdef', advanceWidth: 600, path: new Path() }),
    new Glyph({ name: 'letter', unicode: character.codePointAt(0), advanceWidth: 600, path }),
  ]
  const metrics = { unitsPerEm: 1000, ascender: 800, descender: -200, createdTimestamp: 1 }
  return new Uint8Array(
    new Font({ familyName, styleName: 'Bold', glyphs, ...metrics }).toArrayBuffer(),
  )
}

export function tarHeader(name: string, size: number, type: string = '0'): Uint8Array {
  const header = new Uint8Array(512)
  header.set(strToU8(name))
  header.set(strToU8(size.toString(8).padStart(11, '0')), 124)
  header.set(strToU8(`        ${type}`), 148)
  header.set(strToU8(header.reduce((sum, byte) => sum + byte, 0).toString(8)), 148)
  return header
}
