import type { Clock } from '@mortise/core/ports/clock'
import { format } from 'date-fns/format'
import { useSyncExternalStore } from 'react'

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1000)
  return () => clearInterval(timer)
}

export function useTime(clock: Clock, pattern: string): string {
  return useSyncExternalStore(everySecond, () => format(clock.now(), pattern))
}
