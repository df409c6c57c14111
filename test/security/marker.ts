/** Letters only, so that every field takes it. */
export const MARKER = 'quixoticwombat'

/** The base64 that `bytes` leave in a longer text when they start at `offset`, whatever surrounds them. */
function base64At(bytes: Buffer, offset: number, alphabet: 'base64' | 'base64url'): string {
  const padded = Buffer.concat([Buffer.alloc(offset), bytes])
  return padded
    .toString(alphabet)
    .slice(Math.ceil((offset * 4) / 3), Math.floor((padded.length * 4) / 3))
}

function plainEncodings(bytes: Buffer): Buffer[] {
  const hex = bytes.toString('hex')
  const base64 = [0, 1, 2].flatMap((offset) => [
    base64At(bytes, offset, 'base64'),
    base64At(bytes, offset, 'base64url'),
  ])
  const texts = new Set([hex, hex.toUpperCase(), bytes.join(','), ...base64])
  return [bytes, ...Array.from(texts, (text) => Buffer.from(text))]
}

function spellings(text: string): Buffer[] {
  // Without its last byte, the UTF-16 of ASCII is found in either byte order.
  return [text, text.toUpperCase()].flatMap((cased) => [
    Buffer.from(cased),
    Buffer.from(cased, 'utf16le').subarray(0, -1),
  ])
}

/** Every text and all bytes in a value, however deep. */
export function bytesOf(value: unknown): Buffer[] {
  if (typeof value === 'string') return [Buffer.from(value)]
  if (ArrayBuffer.isView(value)) return [Buffer.from(value as Uint8Array)]
  if (typeof value !== 'object' || value === null) return []
  if (Symbol.iterator in value) return Array.from(value as Iterable<unknown>).flatMap(bytesOf)
  return Object.getOwnPropertyNames(value).flatMap((name) =>
    bytesOf([name, Reflect.get(value, name)]),
  )
}

/** Whether `value` holds the secret as UTF-8 or UTF-16, bare or in hex, base64 or decimal bytes. */
export function reveals(value: unknown, secret: string | Uint8Array = MARKER): boolean {
  const held = Buffer.concat(bytesOf(value))
  return (typeof secret === 'string' ? spellings(secret) : [Buffer.from(secret)])
    .flatMap(plainEncodings)
    .some((encoded) => held.includes(encoded))
}
