import { useRef, useState } from 'react'
import { useFailure } from './useToast'

type Runner = {
  run<Result>(task: () => Promise<Result>, onDone?: (result: Result) => void): void
  busy: boolean
}

/** Runs one task at a time, so that a double tap acts once, and shows the user any failure. */
export function useAction(): Runner {
  const showFailure = useFailure()
  const running = useRef(false)
  const [busy, setBusy] = useState(false)

  return {
    busy,
    run(task, onDone) {
      if (running.current) return
      running.current = true
      setBusy(true)
      Promise.resolve()
        .then(task)
        .finally(() => {
          running.current = false
          setBusy(false)
        })
        .then(onDone)
        .catch(showFailure)
    },
  }
}
