import { cancelled } from './errors'

/** What long work takes, so that a screen can show it and stop it. */
export type JobOptions = {
  signal?: { readonly aborted: boolean }
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void
}

/** Reports progress, then throws if the user has cancelled. */
export function checkpoint(job: JobOptions, fraction: number): void {
  job.onProgress?.(fraction)
  if (job.signal?.aborted) throw cancelled()
}
