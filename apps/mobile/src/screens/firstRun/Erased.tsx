import type { ReactNode } from 'react'
import { Drawing } from '../../components/Drawing'
import { Interstitial } from '../../components/Interstitial'
import { useApp } from '../../hooks/useApp'
import { Shortfall } from '../sync/Shortfall'
import { LOCAL_ONLY_RISK } from '../sync/wording'
import { OtherWays } from './OtherWays'
import { SetupButton } from './SetupButton'

export function Erased(): ReactNode {
  const hasCloud = useApp().device.system === 'ios'
  return (
    <Interstitial
      picture={<Drawing pose="missing" />}
      title="The vault has been erased"
      message="Nothing of it is left on this device. Mortise won’t set anything up until you ask."
      actions={
        <>
          {hasCloud && <SetupButton step="retry" label="Set up with iCloud" />}
          <SetupButton
            step="startLocalOnly"
            label="Use a local-only vault"
            kind={hasCloud ? 'plain' : 'primary'}
            askFirst={{
              title: 'Start without sync?',
              message: LOCAL_ONLY_RISK,
              confirmLabel: 'Start a local-only vault',
            }}
          />
        </>
      }
    >
      <Shortfall />
      <OtherWays />
    </Interstitial>
  )
}
