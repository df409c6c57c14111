import type { CameraHandle } from '@mortise/mobile/src/deviceViews'
import { useEffect, useImperativeHandle, type ReactNode, type Ref } from 'react'
import { drawJpeg } from '../../browser/images'
import { drawScene, SCENE_SIZE } from '../../browser/scene'
import { bridge } from '../bridge'
import { files, hardware } from '../hardware'
import { FILL } from './fill'

function paint(canvas: HTMLCanvasElement | null): void {
  if (canvas) drawScene(canvas.getContext('2d')!)
}

function Viewfinder(): ReactNode {
  const style = { ...FILL, objectFit: 'cover' } as const
  return <canvas ref={paint} {...SCENE_SIZE} role="img" aria-label="Viewfinder" style={style} />
}

export function Camera({ ref }: { ref: Ref<CameraHandle> }): ReactNode {
  useImperativeHandle(ref, () => ({
    capture: async () => files.copyIn(await drawJpeg('Photo.jpg', SCENE_SIZE, drawScene)),
  }))
  return <Viewfinder />
}

export function CodeScanner({ onCode }: { onCode: (text: string) => void }): ReactNode {
  useEffect(() => bridge(hardware.codes).subscribe(onCode), [onCode])
  return <Viewfinder />
}
