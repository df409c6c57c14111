import { useState, type ReactNode } from 'react'
import type { Simulator } from '../simulator/simulator'
import { ClockControls } from './ClockControls'
import { CloudPanel } from './CloudPanel'
import { DevicePanel } from './DevicePanel'
import { ServerPanel } from './ServerPanel'

const TABS = [
  ['phone', 'Phone'],
  ['tablet', 'Tablet'],
  ['cloud', 'Cloud'],
  ['server', 'Server'],
] as const

export function Panel({ simulator }: { simulator: Simulator }): ReactNode {
  const [shown, setShown] = useState<(typeof TABS)[number][0]>('phone')
  return (
    <aside aria-label="Controls">
      <div role="tablist">
        {TABS.map(([tab, label]) => (
          <button key={tab} role="tab" aria-selected={tab === shown} onClick={() => setShown(tab)}>
            {label}
          </button>
        ))}
      </div>
      <div role="tabpanel" key={shown}>
        {shown === 'cloud' ? (
          <CloudPanel cloud={simulator.cloud} />
        ) : shown === 'server' ? (
          <ServerPanel />
        ) : (
          <DevicePanel device={simulator.devices[shown]} />
        )}
      </div>
      <ClockControls clock={simulator.clock} />
    </aside>
  )
}
