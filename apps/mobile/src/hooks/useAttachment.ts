import { MortiseError } from '@mortise/core/lib/errors'
import { useEffect, useState } from 'react'
import { useApp } from './useApp'
import { useVault } from './useVault'

/** An image's `data:` address: undefined while it is being read, and null if it isn't on this device. */
export function useAttachment(id: string | null): string | null | undefined {
  const { attachments, files } = useVault()
  const { reportError } = useApp().device
  const [read, setRead] = useState<{ id: string; uri: string | null }>()

  useEffect(() => {
    if (id === null) return
    let wanted = true
    const load = (): void =>
      void attachments
        .dataUri(id)
        .catch((error: unknown) => {
          if (!(error instanceof MortiseError)) reportError(error)
          return null
        })
        .then((uri) => wanted && setRead({ id, uri }))
    load()
    const stop = files.onArrival((arrived) => arrived === id && load())
    return () => {
      wanted = false
      stop()
    }
  }, [attachments, files, reportError, id])

  if (id === null) return null
  return read?.id === id ? read.uri : undefined
}
