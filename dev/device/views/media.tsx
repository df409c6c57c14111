import type { FileViewProps, ImageViewProps } from '@mortise/mobile/src/deviceViews'
import type { ReactNode } from 'react'
import { FILL } from './fill'
import { useFileUrl } from './useFileUrl'

export function Image(props: ImageViewProps): ReactNode {
  const url = useFileUrl(props)
  const style = { ...FILL, objectFit: props.fit }
  return (
    url && (
      <img
        src={url}
        alt={props.label}
        onError={props.onError}
        onLoad={({ currentTarget: image }) =>
          props.onShape?.(image.naturalWidth / image.naturalHeight)
        }
        style={style}
      />
    )
  )
}

export function Video(props: FileViewProps): ReactNode {
  const url = useFileUrl(props)
  return <video controls src={url} aria-label={props.label} onError={props.onError} style={FILL} />
}

export function Audio(props: FileViewProps): ReactNode {
  const url = useFileUrl(props)
  const style = { width: '100%' }
  return <audio controls src={url} aria-label={props.label} onError={props.onError} style={style} />
}
