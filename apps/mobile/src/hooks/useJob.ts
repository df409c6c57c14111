import type { JobOptions } from '@mortise/core/lib/job'
import { useRef, useState } from 'react'
import { useAction } from './useAction'

type Job = {
  start<Result>(task: (job: JobOptions) => Promise<Result>, onDone?: (result: Result) => void): void
  /** To spread on `Progress`. Null while nothing runs. */
  progress: { fraction: number | undefined; onCancel: () => void } | null
}

/** `useAction` for long work. Only Cancel stops it: it carries on after its screen closes or the vault locks. */
export function useJob(): Job {
  const { run, busy } = useAction()
  const [fraction, setFraction] = useState<number>()
  const controller = useRef<AbortController>(null)

  return {
    progress: busy ? { fraction, onCancel: () => controller.current?.abort() } : null,
    start: (task, onDone) =>
      run(() => {
        controller.current = new AbortController()
        setFraction(undefined)
        return task({
          signal: controller.current.signal,
          // Whole percents, so that a job of any length draws at most a hundred times.
          onProgress: (done) => setFraction(Math.floor(done * 100) / 100),
        })
      }, onDone),
  }
}
