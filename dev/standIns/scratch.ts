import { diskFull, MortiseError } from '@mortise/core/lib/errors'
import type { OutsideFile, Scratch, ScratchFile } from '@mortise/core/ports/disk'

export type MemoryScratch = Scratch & {
  /** A copy such as a picker leaves, which a sweep deletes. */
  pickerCopy(name: string, bytes: Uint8Array): OutsideFile
  /** Every file that is on the disk now. */
  uris(): string[]
  bytesAt(uri: string): Uint8Array
}

/** Has no state to save: a launch sweeps it. */
export function createMemoryScratch(disk: { full: boolean } = { full: false }): MemoryScratch {
  const files = new Map<string, Uint8Array[]>()
  let made = 0

  function partsAt(uri: string): Uint8Array[] {
    const parts = files.get(uri)
    if (!parts) throw new MortiseError('notFound', 'This file is no longer there.')
    return parts
  }

  function add(name: string, parts: Uint8Array[]): ScratchFile {
    const uri = `scratch://${++made}/${encodeURIComponent(name)}`
    files.set(uri, parts)
    return {
      name,
      uri,
      get size() {
        return sizeOf(parts)
      },
      async append(bytes) {
        if (disk.full) throw diskFull()
        partsAt(uri).push(new Uint8Array(bytes))
      },
      read: async (offset, length) => readParts(partsAt(uri), offset, length),
      release: async () => void files.delete(uri),
    }
  }

  return {
    create: async (name) => add(name, []),
    pickerCopy: (name, bytes) => add(name, [bytes]),
    uris: () => Array.from(files.keys()),
    bytesAt: (uri) => readParts(partsAt(uri), 0, Infinity),
    async sweep(keepUris) {
      for (const uri of files.keys()) if (!keepUris.includes(uri)) files.delete(uri)
    },
  }
}

function sizeOf(parts: readonly Uint8Array[]): number {
  return parts.reduce((sum, part) => sum + part.length, 0)
}

function readParts(parts: readonly Uint8Array[], offset: number, length: number): Uint8Array {
  const bytes = new Uint8Array(Math.max(0, Math.min(length, sizeOf(parts) - offset)))
  let at = -offset
  for (const part of parts) {
    if (at < bytes.length && at + part.length > 0)
      bytes.set(part.subarray(Math.max(0, -at), bytes.length - at), Math.max(0, at))
    at += part.length
  }
  return bytes
}
