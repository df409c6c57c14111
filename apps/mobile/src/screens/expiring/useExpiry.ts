import type { Expiry } from '@mortise/core/expiry/expiry'
import type { Observable } from '@mortise/core/lib/observable'
import { useMemo } from 'react'
import { useApp } from '../../hooks/useApp'
import { useQuery } from '../../hooks/useQuery'
import { useVault } from '../../hooks/useVault'

const TICK_MS = 30_000

export function useExpiryBadges(): ReturnType<Expiry['badges']> {
  return useQuery((vault) => vault.expiry.badges(), [], { revision: useRevision() })
}

export function useExpiring(): ReturnType<Expiry['list']> {
  return useQuery((vault) => vault.expiry.list(), [], { revision: useRevision() })
}

/** Expiry also changes without an edit: as items are read in the background, and as time passes. */
function useRevision(): Observable<number> {
  const { revision } = useVault().expiry
  const { clock } = useApp().device
  return useMemo(
    () => ({
      get: revision.get,
      subscribe(listener) {
        const unsubscribe = revision.subscribe(listener)
        let cancel = clock.after(TICK_MS, tick)
        function tick(): void {
          cancel = clock.after(TICK_MS, tick)
          listener(revision.get())
        }
        return () => {
          unsubscribe()
          cancel()
        }
      },
    }),
    [revision, clock],
  )
}
