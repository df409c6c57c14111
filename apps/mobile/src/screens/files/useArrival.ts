import type { Arrival } from '@mortise/core/files/stored'
import { useLayoutEffect, useState } from 'react'
import { useVault } from '../../hooks/useVault'

/** Where a file's contents are. That changes without a commit, so `useQuery` wouldn't hear of it. */
export function useArrival(id: string): Arrival {
  const { files } = useVault()
  const [arrival, setArrival] = useState(() => files.arrival(id))
  useLayoutEffect(
    () => files.onArrival((changed) => changed === id && setArrival(files.arrival(id))),
    [files, id],
  )
  return arrival
}
