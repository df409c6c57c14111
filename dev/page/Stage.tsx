import { useCallback, useState, type ReactNode } from 'react'
import type { Size } from '../simulator/models'
import type { Simulator } from '../simulator/simulator'
import { BEZEL, Device } from './Device'

/** What the gap between the devices, and the name and buttons around each, take up. */
const AROUND = { width: 64, height: 84 }

function scaleToFit(screens: Size[], room: Size): number {
  const width = screens.reduce((sum, screen) => sum + screen.width + 2 * BEZEL, 0)
  const height = Math.max(...screens.map((screen) => screen.height)) + 2 * BEZEL
  const scale = Math.min(
    (room.width - AROUND.width) / width,
    (room.height - AROUND.height) / height,
  )
  return Math.max(0.2, Math.min(1, scale))
}

export function Stage({ simulator, fit }: { simulator: Simulator; fit: boolean }): ReactNode {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 })
  const measure = useCallback((stage: HTMLElement) => {
    const observer = new ResizeObserver(([entry]) => setRoom(entry!.contentRect))
    observer.observe(stage)
    return () => observer.disconnect()
  }, [])

  const devices = Object.values(simulator.devices)
  const screens = devices.map((device) => device.saved.size)
  const scale = fit ? scaleToFit(screens, room) : 1
  return (
    <main ref={measure}>
      {devices.map((device) => (
        <Device key={device.id} device={device} clock={simulator.clock} scale={scale} />
      ))}
    </main>
  )
}
