import { MortiseError } from '@mortise/core/lib/errors'
import { useState } from 'react'
import { useAction } from './useAction'

type Attempt = {
  attempt(task: () => Promise<unknown>): void
  busy: boolean
  /** Why the last attempt failed. */
  failure: MortiseError<string> | null
}

/** `useAction` for a form that shows a failure in place, for as long as it takes to fix. */
export function useAttempt(): Attempt {
  const { run, busy } = useAction()
  const [failure, setFailure] = useState<Attempt['failure']>(null)
  return {
    busy,
    failure,
    attempt: (task) =>
      run(async () => {
        setFailure(null)
        await task().catch((error: unknown) => {
          if (!(error instanceof MortiseError) || error.code === 'cancelled') throw error
          setFailure(error)
        })
      }),
  }
}
