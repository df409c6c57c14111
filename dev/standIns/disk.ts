import { diskFull } from '@mortise/core/lib/errors'
import type { Disk } from '@mortise/core/ports/disk'

export type DiskState = { files: Map<string, Uint8Array>; full: boolean }

export function newDiskState(): DiskState {
  return { files: new Map(), full: false }
}

export function createMemoryDisk(
  state: DiskState = newDiskState(),
  onChange: () => void = () => {},
): Disk {
  function inside(folder: string): string[] {
    return Array.from(state.files.keys()).filter((path) => path.startsWith(`${folder}/`))
  }

  return {
    async write(path, bytes) {
      if (state.full) throw diskFull()
      state.files.set(path, new Uint8Array(bytes))
      onChange()
    },
    read: async (path) => state.files.get(path)?.slice() ?? null,
    list: async (folder) =>
      Array.from(
        new Set(inside(folder).map((path) => path.slice(folder.length + 1).split('/')[0]!)),
      ),
    async remove(path) {
      for (const each of [path, ...inside(path)]) state.files.delete(each)
      onChange()
    },
  }
}
