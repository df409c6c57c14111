import type { Pause } from '@mortise/formats/source'
import { checkpoint, type JobOptions } from '../lib/job'
import type { Clock } from '../ports/clock'

/** The part of a job that lies between two fractions of the whole. */
export function partOf(job: JobOptions, from: number, to: number): JobOptions {
  return { signal: job.signal, onProgress: (done) => job.onProgress?.(from + done * (to - from)) }
}

export function pauseFor(clock: Clock, job: JobOptions): Pause {
  return async (fraction) => {
    await clock.breathe()
    checkpoint(job, fraction)
  }
}
