import { useEffect, useState } from 'react'
import { useApp } from './useApp'

export const NOTICEABLE_MS = 200

/** True once work has gone on long enough to be worth a progress bar, so that quick work flashes none. */
export function useSlow(working: boolean, afterMs: number = NOTICEABLE_MS): boolean {
  const { clock } = useApp().device
  const [slow, setSlow] = useState(false)
  useEffect(() => {
    if (!working) return
    const stop = clock.after(afterMs, () => setSlow(true))
    return () => {
      stop()
      setSlow(false)
    }
  }, [clock, working, afterMs])
  return working && slow
}
