import { readContents, type Contents, type ReadOptions } from '@mortise/formats/contents'
import { detectType } from '@mortise/formats/detect'
import { bytesSource, type ByteSource } from '@mortise/formats/source'
import { nodeCrypto } from '@mortise/node/crypto'
import { createMemoryDatabases } from '@mortise/node/databases'
import { sample } from './samples'

export const OPTIONS: ReadOptions = {
  crypto: nodeCrypto,
  openImage: createMemoryDatabases().openImage,
}

/** Fails a read that the vault's own source would refuse, and notes which 1 MiB chunks were read. */
export function strictSource(content: Uint8Array | string): ByteSource & { chunks: Set<number> } {
  const { size, read } = bytesSource(
    typeof content === 'string' ? nodeCrypto.encodeUtf8(content) : content,
  )
  const chunks = new Set<number>()
  return {
    size,
    chunks,
    async read(offset, length) {
      if (!(offset >= 0 && length >= 0 && offset + length <= size)) throw new RangeError('Bad read')
      for (let at = offset >> 20; at <= (offset + length - 1) >> 20; at++) chunks.add(at)
      return read(offset, length)
    },
  }
}

export async function open(
  name: string,
  content: Uint8Array | string,
  options: Partial<ReadOptions> = {},
): Promise<Contents> {
  const source = strictSource(content)
  const detected = await detectType(source, name)
  return readContents(source, { ...detected, name }, { ...OPTIONS, ...options })
}

export function openSample(name: string, options: Partial<ReadOptions> = {}): Promise<Contents> {
  const { bytes, password } = sample(name)
  return open(name, bytes, { password, ...options })
}
