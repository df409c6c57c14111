import type { Clock } from '@mortise/core/ports/clock'
import type { ReactNode } from 'react'
import type { SimulatedDevice } from '../simulator/device'
import { safeArea } from '../simulator/models'
import { useTime } from './useTime'

export function StatusBar({ device, clock }: { device: SimulatedDevice; clock: Clock }): ReactNode {
  const time = useTime(clock, 'H:mm')
  const { size, conditions } = device.saved
  const height = safeArea(device.id, size).top
  if (height === 0) return <div className="sensor sideways" />
  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      {time}
      {device.id === 'phone' && <div className={conditions.android ? 'sensor hole' : 'sensor'} />}
      <svg width={54} height={13} viewBox="0 0 54 13" fill="currentColor">
        <path
          d="M0 8h3v4H0zM5 6h3v6H5zM10 3.5h3V12h-3zM15 1h3v11h-3z"
          opacity={conditions.offline ? 0.25 : 1}
        />
        <rect
          x={27.5}
          y={0.5}
          width={23}
          height={12}
          rx={3.5}
          fill="none"
          stroke="currentColor"
          opacity={0.45}
        />
        <rect x={29.5} y={2.5} width={16} height={8} rx={2} />
        <rect x={52} y={4.5} width={1.5} height={4} rx={0.75} opacity={0.45} />
      </svg>
    </div>
  )
}
