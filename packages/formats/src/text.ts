import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js'

/** Input that can't be taken as text. `message` is a finished sentence that names the cause. */
export class TextError extends Error {
  override readonly name = 'TextError'

  constructor(
    readonly code: 'notText' | 'tooLarge',
    message: string,
  ) {
    super(message)
  }
}

const SAVE_AS_UTF8 = 'Save it as UTF-8 and try again.'

/** UTF-8, or the UTF-16 that a byte order mark announces. Throws `TextError` rather than misread. */
export function decodeText(bytes: Uint8Array, remedy: string = SAVE_AS_UTF8): string {
  const encoding = getBOMEncoding(bytes) ?? 'utf-8'
  let text: string
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes)
  } catch {
    throw new TextError(
      'notText',
      `This file isn’t valid ${encoding.toUpperCase()} text. ${remedy}`,
    )
  }
  refuseNuls(text)
  return text
}

export function refuseNuls(text: string): void {
  if (!text.includes('\0')) return
  throw new TextError(
    'notText',
    `This holds NUL bytes, so it is binary, or UTF-16 without a byte order mark. ${SAVE_AS_UTF8}`,
  )
}
