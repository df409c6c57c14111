import type { Clock } from '@mortise/core/ports/clock'
import type { ReactNode } from 'react'
import type { SimulatedDevice } from '../simulator/device'
import { StatusBar } from './StatusBar'

export const BEZEL = 12

type Props = { device: SimulatedDevice; clock: Clock; scale: number }

export function Device({ device, clock, scale }: Props): ReactNode {
  const { name } = device.info()
  const { size } = device.saved
  const launched = device.launches > 0
  const away = device.ports().presence.current() === 'background'
  const outside = (side: number): number => (side + 2 * BEZEL) * scale
  return (
    <section className={`device ${device.id}`} aria-label={name}>
      <h2>
        {name}{' '}
        <span className="hint">
          {size.width} × {size.height}
        </span>
      </h2>
      <div
        className="footprint"
        style={{ width: outside(size.width), height: outside(size.height) }}
      >
        <div
          className="bezel"
          style={{ padding: BEZEL, transform: scale < 1 ? `scale(${scale})` : undefined }}
        >
          <div className={away ? 'screen switcher' : 'screen'} style={size}>
            {launched && (
              <iframe
                key={device.launches}
                title={name}
                name={device.id}
                src={`/?device=${device.id}`}
                inert={away}
              />
            )}
            {away && (
              <button className="app-card" aria-label="Open Mortise" onClick={device.foreground}>
                <img src="/mark.svg" alt="" width={28} height={28} /> Mortise
              </button>
            )}
            <StatusBar device={device} clock={clock} />
            <div className="home-bar" />
          </div>
        </div>
      </div>
      <div className="buttons">
        <button disabled={!launched} onClick={away ? device.foreground : device.background}>
          {away ? 'Foreground' : 'Background'}
        </button>
        <button onClick={device.launch}>{launched ? 'Relaunch' : 'Launch'}</button>
        <button onClick={device.rotate}>Rotate</button>
      </div>
    </section>
  )
}
