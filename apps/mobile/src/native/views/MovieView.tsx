import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import type { ReactNode } from 'react'
import type { FileViewProps } from '../../deviceViews'
import { fill } from './fill'

export function MovieView({ uri, label, onError }: FileViewProps): ReactNode {
  const player = useVideoPlayer({ uri, useCaching: false }, (created) => {
    created.allowsExternalPlayback = false
  })
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError()
  })
  return (
    <VideoView
      aria-label={label}
      player={player}
      style={fill}
      nativeControls
      // Full screen is another window, which neither the lock nor Android's secure flag would reach.
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
    />
  )
}
