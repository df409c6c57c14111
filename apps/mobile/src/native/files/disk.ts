import type { Disk } from '@mortise/core/ports/disk'
import type { FileSystem } from './fileSystem'

export function createDisk(files: FileSystem): Disk {
  const stored = (path: string): string => `${files.documents}/vault/${path}`
  const unfinished = `${files.documents}/unfinished`
  // What a killed launch left. If it can't be cleared now, the next launch tries again.
  const cleared = files.remove(unfinished).catch(() => {})
  const launch = Date.now()
  let writes = 0

  return {
    async write(path, bytes) {
      await cleared
      const draft = `${unfinished}/${launch}-${writes++}`
      try {
        await files.append(draft, bytes)
        await files.moveIntoPlace(draft, stored(path))
      } catch (error) {
        await files.remove(draft)
        throw error
      }
    },
    read: (path) => files.read(stored(path)),
    list: (folder) => files.list(stored(folder)),
    remove: (path) => files.remove(stored(path)),
  }
}
