import { useEffect, useRef, useState } from 'react'
import { useApp } from './useApp'

type Owned<Value> = [value: Value | null, set: (value: Value | null) => void]

/** State that is given back when it is replaced or its screen closes, even if it arrives after that. */
export function useOwned<Value extends object>(
  giveBack: (value: Value) => Promise<void>,
): Owned<Value> {
  const { reportError } = useApp().device
  const [value, setValue] = useState<Value | null>(null)
  const held = useRef({ mounted: false, release: (): void => {} })

  useEffect(() => {
    const holder = held.current
    holder.mounted = true
    return () => {
      holder.mounted = false
      holder.release()
    }
  }, [])

  function set(next: Value | null): void {
    const holder = held.current
    const release = (): void => void (next && giveBack(next).catch(reportError))
    if (!holder.mounted) return release()
    holder.release()
    holder.release = release
    setValue(next)
  }

  return [value, set]
}
