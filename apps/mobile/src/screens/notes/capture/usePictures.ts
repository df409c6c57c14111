import type { Vault } from '@mortise/core/app/vault'
import type { Picture } from '@mortise/core/notes/images'
import type { CropBox } from '@mortise/core/ports/device'
import type { OutsideFile } from '@mortise/core/ports/disk'
import { useEffect, useRef, useState } from 'react'
import { useApp } from '../../../hooks/useApp'
import { useVault } from '../../../hooks/useVault'

type Pictures = {
  all: readonly Picture[]
  add(files: readonly OutsideFile[]): void
  crop(file: OutsideFile, crop: CropBox): void
  remove(file: OutsideFile): void
  /** Whoever takes them releases them. */
  take(): readonly Picture[]
}

// Files can't go in a route's params. By unlock, since a lock deletes them.
const waiting = new WeakMap<Vault, readonly OutsideFile[]>()

/** Gives the capture screen that opens next its first pictures. */
export function handOver(vault: Vault, files: readonly OutsideFile[]): void {
  waiting.set(vault, files)
}

/** Owns plaintext pictures, and releases them however the screen ends, also one that comes after that. */
export function usePictures(): Pictures {
  const vault = useVault()
  const { reportError } = useApp().device
  const [first] = useState(() => waiting.get(vault) ?? [])
  const [all, setAll] = useState<readonly Picture[]>(() => first.map((file) => ({ file })))
  const owned = useRef<Set<OutsideFile>>(null)

  useEffect(() => {
    const files = new Set(first)
    owned.current = files
    waiting.delete(vault)
    return () => {
      owned.current = null
      for (const file of files) file.release().catch(reportError)
    }
  }, [vault, first, reportError])

  function remove(file: OutsideFile): void {
    owned.current?.delete(file)
    setAll((now) => now.filter((each) => each.file !== file))
    file.release().catch(reportError)
  }

  return {
    all,
    remove,
    add(files) {
      if (!owned.current) return files.forEach(remove)
      for (const file of files) owned.current.add(file)
      setAll((now) => [...now, ...files.map((file) => ({ file }))])
    },
    crop: (file, crop) =>
      setAll((now) => now.map((each) => (each.file === file ? { file, crop } : each))),
    take() {
      for (const { file } of all) owned.current?.delete(file)
      setAll([])
      return all
    },
  }
}
