import { useEffect, useState } from 'react'
import { useApp } from './useApp'

const TICK_MS = 30_000

/** The device's time, often enough for "2 minutes ago". Call it once a screen, not once a row. */
export function useNow(everyMs: number = TICK_MS): number {
  const { clock } = useApp().device
  const [now, setNow] = useState(() => clock.now())
  useEffect(() => clock.after(everyMs, () => setNow(clock.now())), [clock, now, everyMs])
  return now
}
