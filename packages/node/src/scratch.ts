import { randomUUID } from 'node:crypto'
import { appendFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import type { Scratch, ScratchFile } from '@mortise/core/ports/disk'
import { explainFull, whenAbsent } from './fileErrors'
import { openOutsideFile } from './outsideFile'

export function createFileScratch(folder: string): Scratch {
  return {
    async create(name) {
      const path = join(folder, randomUUID() + (/\.\w{1,20}$/.exec(name)?.[0] ?? ''))
      await mkdir(folder, { recursive: true, mode: 0o700 }).catch(explainFull)
      await writeFile(path, '').catch(explainFull)
      const file: ScratchFile = {
        ...(await openOutsideFile(path)),
        name,
        async append(bytes) {
          await appendFile(path, bytes).catch(explainFull)
          file.size += bytes.length
        },
        release: () => rm(path, { force: true }),
      }
      return file
    },
    async sweep(keepUris) {
      for (const name of await readdir(folder).catch(whenAbsent([]))) {
        const path = join(folder, name)
        if (!keepUris.includes(pathToFileURL(path).href)) await rm(path, { force: true })
      }
    },
  }
}
