import type { FileView, ViewOptions } from '@mortise/core/files/view'
import { MortiseError } from '@mortise/core/lib/errors'
import { useEffect, useEffectEvent, useState } from 'react'
import { useApp, useDeviceViews } from '../../hooks/useApp'
import { useVault } from '../../hooks/useVault'
import { useUndoBanner } from '../../hooks/useWrite'
import { failureMessage } from '../../lib/wording'

export type Attempt = Pick<ViewOptions, 'password' | 'remember'>

type Outcome = FileView | { type: 'failed'; message: string }

type Opening = {
  /** The latest answer, which stays while another attempt runs. */
  outcome: Outcome | null
  busy: boolean
  fraction: number | undefined
  open(attempt?: Attempt): void
}

/** Opens a file for as long as the caller is mounted. Leaving stops the work and deletes any plaintext. */
export function useFileView(id: string): Opening {
  const { files } = useVault()
  const { reportError } = useApp().device
  const systemPreview = useDeviceViews().Document !== null
  const offerUndo = useEffectEvent(useUndoBanner())
  const [attempt, setAttempt] = useState<Attempt>({})
  const [answer, setAnswer] = useState<{ to: Attempt; outcome: Outcome }>()
  const [progress, setProgress] = useState<{ of: Attempt; fraction: number }>()

  useEffect(() => {
    const signal = { aborted: false }
    let shown: FileView | undefined
    let percent = 0

    function onProgress(fraction: number): void {
      if (Math.floor(fraction * 100) === percent) return
      percent = Math.floor(fraction * 100)
      setProgress({ of: attempt, fraction })
    }

    files.view(id, { ...attempt, systemPreview, signal, onProgress }).then(
      (view) => {
        if (signal.aborted) return view.close()
        shown = view
        setAnswer({ to: attempt, outcome: view })
        if (view.type === 'p12') offerUndo(view.receipt)
      },
      (error: unknown) => {
        if (!(error instanceof MortiseError)) reportError(error)
        if (signal.aborted) return
        setAnswer({ to: attempt, outcome: { type: 'failed', message: failureMessage(error) } })
      },
    )
    return () => {
      signal.aborted = true
      shown?.close()
    }
  }, [files, id, attempt, systemPreview, reportError])

  return {
    outcome: answer?.outcome ?? null,
    busy: answer?.to !== attempt,
    fraction: progress?.of === attempt ? progress.fraction : undefined,
    open: (next) => setAttempt({ ...next }),
  }
}
