import type { FileViewProps } from '@mortise/mobile/src/deviceViews'
import { useEffect, useEffectEvent, useState } from 'react'
import { files } from '../hardware'

/** An address that the browser can load the file from, for as long as the view shows it. */
export function useFileUrl({ uri, onError }: FileViewProps): string | undefined {
  const [url, setUrl] = useState<string>()
  const fail = useEffectEvent(() => onError())

  useEffect(() => {
    let shown = true
    files.open(uri).then(
      (blob) => shown && setUrl(URL.createObjectURL(blob)),
      () => shown && fail(),
    )
    return () => {
      shown = false
    }
  }, [uri])

  useEffect(() => (url ? () => URL.revokeObjectURL(url) : undefined), [url])
  return url
}
