import { FormatError } from '@mortise/formats/errors'
import { SHOWN } from '@mortise/formats/limits'
import type { ByteSource } from '@mortise/formats/source'
import type { Content } from '../entities/file'
import { MortiseError } from '../lib/errors'

export function isCopyableText({ type, mime, size }: Content): boolean {
  return (type === 'json' || mime.startsWith('text/')) && size <= SHOWN.textBytes
}

export async function wholeText(source: ByteSource): Promise<string> {
  if (source.size > SHOWN.textBytes)
    throw new MortiseError('tooLarge', 'This file is too long to copy. Share it instead.')
  const { readText } = await import('@mortise/formats/plainText')
  try {
    return (await readText(source)).text
  } catch (error) {
    throw error instanceof FormatError ? new MortiseError('invalid', error.message) : error
  }
}
