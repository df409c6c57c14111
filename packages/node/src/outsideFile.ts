import { Buffer } from 'node:buffer'
import { open, stat } from 'node:fs/promises'
import { basename } from 'node:path'
import { pathToFileURL } from 'node:url'
import type { OutsideFile } from '@mortise/core/ports/disk'

/** The user's own file, so releasing it deletes nothing. */
export async function openOutsideFile(path: string): Promise<OutsideFile> {
  return {
    name: basename(path),
    size: (await stat(path)).size,
    uri: pathToFileURL(path).href,
    async read(offset, length) {
      const handle = await open(path)
      try {
        const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length, offset)
        return buffer.subarray(0, bytesRead)
      } finally {
        await handle.close()
      }
    },
    release: async () => {},
  }
}
