import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js'
import { parsing } from './errors'
import { megabytes, SHOWN } from './limits'
import { readUpTo, type ByteSource } from './source'
import { decodeText } from './text'

/** `notice` says which part this is, and is null for a whole file. */
export type PlainText = { text: string; notice: string | null }

/** `remedy` tells the user what to do about another encoding. */
export async function readText(source: ByteSource, remedy?: string): Promise<PlainText> {
  const bytes = await readUpTo(source, 0, SHOWN.textBytes)
  const whole = bytes.length === source.size
  return {
    text: parsing(() => decodeText(whole ? bytes : withoutLastCharacter(bytes), remedy)),
    notice: whole ? null : `Showing the first ${megabytes(SHOWN.textBytes)} of this file.`,
  }
}

/** The cut may have fallen inside it. */
function withoutLastCharacter(bytes: Uint8Array): Uint8Array {
  const encoding = getBOMEncoding(bytes) ?? 'utf-8'
  if (encoding === 'utf-8') {
    const lead = bytes.findLastIndex((byte) => byte >> 6 !== 0b10)
    return bytes.subarray(0, lead)
  }
  const high = bytes[bytes.length - (encoding === 'utf-16le' ? 1 : 2)] ?? 0
  return bytes.subarray(0, (high & 0xfc) === 0xdc ? -4 : -2)
}
