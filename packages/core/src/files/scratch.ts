import { onePer } from '../lib/onePer'
import type { OutsideFile, Scratch } from '../ports/disk'

// By device and not by unlock, since the work that holds a file may outlast several locks.
const sparedIn = onePer<Scratch, Set<OutsideFile>>(() => new Set())

/** Spares the files from sweeps until the returned function is called. */
export function spareFromSweep(scratch: Scratch, files: readonly OutsideFile[]): () => void {
  const spared = sparedIn(scratch)
  for (const file of files) spared.add(file)
  return () => files.forEach((file) => spared.delete(file))
}

/** Deletes all plaintext outside the vault, but for what running work still reads. */
export function sweepScratch(scratch: Scratch): Promise<void> {
  return scratch.sweep(Array.from(sparedIn(scratch), (file) => file.uri))
}
