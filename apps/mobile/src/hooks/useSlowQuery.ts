import type { Vault } from '@mortise/core/app/vault'
import { MortiseError } from '@mortise/core/lib/errors'
import type { JobOptions } from '@mortise/core/lib/job'
import { useEffect, useMemo, useState } from 'react'
import { watchChanges } from '../lib/watchChanges'
import { failureMessage } from '../lib/wording'
import { useApp } from './useApp'
import { NOTICEABLE_MS } from './useSlow'
import { useVault } from './useVault'

type SlowQuery<Data> = {
  /** While `pending` this is the last answer, which may be shown but not acted on. */
  data?: Data
  failure?: string
  pending: boolean
  /** Set only once a pending read has turned out to be long. */
  fraction?: number
}

/** `useQuery` for a read that works in slices. It starts again when `read` (from `useCallback`) or the project changes. */
export function useSlowQuery<Data>(
  read: (vault: Vault, job: JobOptions) => Promise<Data>,
  projectId: string,
): SlowQuery<Data> {
  const vault = useVault()
  const { clock, reportError } = useApp().device
  const [changes, setChanges] = useState(0)
  const request = useMemo(() => ({ read, changes }), [read, changes])
  const [answer, setAnswer] = useState<{ request: object; data?: Data; failure?: string }>()
  const [progress, setProgress] = useState<{ request: object; fraction: number }>()

  useEffect(
    () => watchChanges(vault, clock, { projectId }, () => setChanges((count) => count + 1)),
    [vault, clock, projectId],
  )

  useEffect(() => {
    const controller = new AbortController()
    const { signal } = controller
    let drawnAt = clock.uptime()
    function onProgress(fraction: number): void {
      if (signal.aborted || clock.uptime() - drawnAt < NOTICEABLE_MS) return
      drawnAt = clock.uptime()
      setProgress({ request, fraction })
    }
    request.read(vault, { signal, onProgress }).then(
      (data) => {
        if (!signal.aborted) setAnswer({ request, data })
      },
      (error: unknown) => {
        if (!(error instanceof MortiseError)) reportError(error)
        if (!signal.aborted) setAnswer({ request, failure: failureMessage(error) })
      },
    )
    return () => controller.abort()
  }, [vault, clock, reportError, request])

  const pending = answer?.request !== request
  return {
    data: answer?.data,
    failure: pending ? undefined : answer?.failure,
    pending,
    fraction: pending && progress?.request === request ? progress.fraction : undefined,
  }
}
