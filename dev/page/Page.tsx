import { useState, useSyncExternalStore, type ReactNode } from 'react'
import type { Simulator } from '../simulator/simulator'
import { Switch } from './controls'
import { Panel } from './Panel'
import { Stage } from './Stage'
import { VaultActions } from './VaultActions'

type Props = { simulator: Simulator; fitAtFirst: boolean }

export function Page({ simulator, fitAtFirst }: Props): ReactNode {
  useSyncExternalStore(simulator.revision.subscribe, simulator.revision.get)
  const [fit, setFit] = useState(fitAtFirst)
  return (
    <div className={fit ? 'preview fit' : 'preview'}>
      <header>
        <img src="/mark.svg" alt="" width={26} height={26} />
        <h1>
          Mortise <span className="badge">Development preview</span>
        </h1>
        <p className="hint">
          The devices and iCloud are simulated, and the key is kept in this browser, unprotected.
        </p>
        <Switch label="Fit to window" on={fit} onChange={setFit} />
        <VaultActions simulator={simulator} />
      </header>
      <Stage simulator={simulator} fit={fit} />
      <Panel simulator={simulator} />
    </div>
  )
}
