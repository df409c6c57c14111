import type { OutsideFile, Scratch } from '../ports/disk'

// By device and not by unlock, since the work that holds a file may outlast several locks.
const held = new WeakMap<Scratch, Set<OutsideFile>>()

/** Spares the files from sweeps until the returned function is called. */
export function spareFromSweep(scratch: Scratch, files: readonly OutsideFile[]): () => void {
  const spared = held.get(scratch) ?? new Set()
  held.set(scratch, spared)
  for (const file of files) spared.add(file)
  return () => files.forEach((file) => spared.delete(file))
}

/** Deletes all plaintext outside the vault, but for what running work still reads. */
export function sweepScratch(scratch: Scratch): Promise<void> {
  return scratch.sweep(Array.from(held.get(scratch) ?? [], (file) => file.uri))
}
