import { MortiseError } from '@mortise/core/lib/errors'
import { CameraView } from 'expo-camera'
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react'
import type { CameraHandle } from '../../deviceViews'
import type { Receive } from '../files/scratch'
import { fill } from './fill'

export function Viewfinder({
  ref,
  receive,
}: {
  ref: Ref<CameraHandle>
  receive: Receive
}): ReactNode {
  const camera = useRef<CameraView>(null)
  const [ready, setReady] = useState(false)

  useImperativeHandle(ref, () => ({
    async capture() {
      const view = camera.current
      if (!view || !ready)
        throw new MortiseError('invalid', 'The camera isn’t ready yet. Try again.')
      const [photo] = await receive(async () => {
        const { uri } = await view.takePictureAsync({ quality: 0.9 })
        return [{ uri, name: 'Photo.jpg' }]
      })
      return photo!
    },
  }))

  return <CameraView ref={camera} mute onCameraReady={() => setReady(true)} style={fill} />
}
