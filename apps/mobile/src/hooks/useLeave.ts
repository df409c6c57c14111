import { useEffect, useState } from 'react'

/**
 * Navigates away after one more render, in which `leaving` is true. An editor that has saved uses
 * that render to stop being `dirty`, so that its frame doesn't ask about discarding.
 */
export function useLeave(): { leaving: boolean; leave: (navigate: () => void) => void } {
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null)
  useEffect(() => {
    exit?.navigate()
  }, [exit])
  return { leaving: exit !== null, leave: (navigate) => setExit({ navigate }) }
}
