import { randomUUID } from 'node:crypto'
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Disk } from '@mortise/core/ports/disk'
import { explainFull, whenAbsent } from './fileErrors'

export function createFileDisk(root: string): Disk {
  return {
    async write(path, bytes) {
      const target = join(root, path)
      const partial = `${target}.${randomUUID()}.partial`
      try {
        await mkdir(dirname(target), { recursive: true })
        await writeFile(partial, bytes, { flush: true })
        await rename(partial, target)
      } catch (error) {
        await rm(partial, { force: true })
        explainFull(error)
      }
    },
    read: (path) => readFile(join(root, path)).catch(whenAbsent(null)),
    list: (folder) => readdir(join(root, folder)).catch(whenAbsent([])),
    remove: (path) => rm(join(root, path), { recursive: true, force: true }),
  }
}
