import type { Pause } from '@mortise/formats/source'
import type { Clock } from '../ports/clock'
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

/** The part of a job that lies between two fractions of the whole. */
export function partOf(job: JobOptions, from: number, to: number): JobOptions {
  return { signal: job.signal, onProgress: (done) => job.onProgress?.(from + done * (to - from)) }
}

/** The same job, with a second cause to stop. */
export function alsoStopping(job: JobOptions, when: () => boolean): JobOptions {
  return {
    onProgress: job.onProgress,
    signal: {
      get aborted() {
        return when() || job.signal?.aborted === true
      },
    },
  }
}

export function pauseFor(clock: Clock, job: JobOptions): Pause {
  return async (fraction) => {
    await clock.breathe()
    checkpoint(job, fraction)
  }
}
