import type { OutsideFile, Scratch, ScratchFile } from '@mortise/core/ports/disk'
import type { Platform } from '@mortise/core/ports/platform'
import type { FileSystem } from './fileSystem'
import { findLeftovers } from './leftovers'
import { safeFileName, toPath, toUri } from './paths'

/** A copy that a library made for us, never the user's original. */
export type Copy = { uri: string; name: string }

/** Runs a picker or the like, and moves its copies into the scratch space. Sweeps spare them meanwhile. */
export type Receive = (produce: () => Promise<Copy[]>) => Promise<OutsideFile[]>

export function createScratch(
  files: FileSystem,
  { crypto, device, reportError }: Pick<Platform, 'crypto' | 'device' | 'reportError'>,
): Scratch & { receive: Receive } {
  const root = `${files.cache}/scratch`
  const launch = crypto.toHex(crypto.randomBytes(6))
  let nextSerial = 0
  const receiving = new Set<OutsideFile[]>()

  /** A folder for each file, so that it can keep its own name. */
  function reserve(name: string): { file: ScratchFile; path: string } {
    const folder = `${root}/${launch}-${nextSerial++}`
    const path = `${folder}/${safeFileName(name)}`
    const file: ScratchFile = {
      name,
      size: 0,
      uri: toUri(path),
      read: (offset, length) =>
        files.readRange(path, offset, Math.max(0, Math.min(length, file.size - offset))),
      async append(bytes) {
        await files.append(path, bytes)
        file.size += bytes.length
      },
      release: () => files.remove(folder),
    }
    return { file, path }
  }

  /** One file that won't go must not keep the others on disk. */
  const removeAll = (paths: string[]): Promise<unknown> =>
    Promise.all(paths.map((path) => files.remove(path).catch(reportError)))

  async function removeLeftovers(ownReceives: number): Promise<void> {
    const leftovers = await findLeftovers(files, device.system)
    if (receiving.size === ownReceives) await removeAll(leftovers)
  }

  return {
    async create(name) {
      const { file } = reserve(name)
      await file.append(new Uint8Array())
      return file
    },
    async receive(produce) {
      const received: OutsideFile[] = []
      receiving.add(received)
      try {
        for (const copy of await produce()) {
          const { file, path } = reserve(copy.name)
          received.push(file)
          await files.moveIntoPlace(toPath(copy.uri), path)
          file.size = await files.sizeOf(path)
        }
        return received
      } catch (error) {
        await Promise.all(received.map((file) => file.release()))
        throw error
      } finally {
        await removeLeftovers(1).catch(reportError)
        receiving.delete(received)
      }
    },
    async sweep(keepUris) {
      // The caller can't name a file that it hasn't been handed yet.
      const firstUnknown = nextSerial
      const arriving = Array.from(receiving).flat()
      const kept = [...keepUris, ...arriving.map(({ uri }) => uri)]
      function inUse(folder: string): boolean {
        const [madeBy, serial] = folder.split('-')
        if (madeBy === launch && Number(serial) >= firstUnknown) return true
        return kept.some((uri) => uri.startsWith(toUri(`${root}/${folder}/`)))
      }
      const folders = (await files.list(root)).filter((folder) => !inUse(folder))
      await removeAll(folders.map((folder) => `${root}/${folder}`))
      await removeLeftovers(0)
    },
  }
}
