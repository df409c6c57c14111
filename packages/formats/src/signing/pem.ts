import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import type { FormatCrypto } from '../crypto'
import { corrupt } from '../errors'

export type PemBlock = { label: string; bytes: Uint8Array; encrypted: boolean }

/** A file's PEM blocks. DER, bare or in base64, gives one block with an empty label. */
export function readBlocks(file: Uint8Array, crypto: FormatCrypto): PemBlock[] {
  const bare = (bytes: Uint8Array): PemBlock[] => [{ label: '', bytes, encrypted: false }]
  if (isDer(file)) return bare(file)
  // Text around the blocks may be in any encoding.
  // A block copied out of JSON or a .env file has its line breaks spelled out.
  const text = legacyHookDecode(file).replace(/\\[rn]/g, '\n')
  const [, ...sections] = text.split('-----BEGIN ')
  if (sections.length === 0) return bare(fromBase64(text, crypto))

  return sections.map((section) => {
    const label = /^[A-Z0-9 ]+(?=-----)/.exec(section)?.[0]
    const end = section.indexOf(`-----END ${label}-----`)
    if (!label || end < 0) throw corrupt('It is cut off: a BEGIN line has no END line.')
    const lines = section.slice(label.length + 5, end).split(/[\r\n]/)
    const body = lines.filter((line) => !line.includes(':')).join('')
    const encrypted = lines.some((line) => line.includes('Proc-Type: 4,ENCRYPTED'))
    return { label, encrypted, bytes: fromBase64(body, crypto) }
  })
}

/** A sequence starts with the character "0", so the bytes after it decide. */
function isDer([tag, length = 0, next = 0xff]: Uint8Array): boolean {
  return tag === 0x30 && (length >= 0x80 || next === 0x02 || next === 0x30)
}

function fromBase64(text: string, crypto: FormatCrypto): Uint8Array {
  const compact = text.replace(/[\s\u200b]+/g, '')
  // Decoders skip what isn't base64, which would give a wrong fingerprint without a word.
  if (/[^A-Za-z0-9+/=]/.test(compact)) throw corrupt('It holds text that isn’t base64.')
  return crypto.fromBase64(compact)
}
