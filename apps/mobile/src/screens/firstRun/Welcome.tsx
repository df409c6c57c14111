import type { ReactNode } from 'react'
import { Interstitial } from '../../components/Interstitial'
import { Shield } from '../../components/Mark'
import { Notice } from '../../components/Notice'
import { LOCAL_ONLY_RISK } from '../sync/wording'
import { OtherWays } from './OtherWays'
import { SetupButton } from './SetupButton'

/** A first run with nothing to sync through. */
export function Welcome({ canRetry, reason }: { canRetry: boolean; reason: string }): ReactNode {
  return (
    <Interstitial
      picture={<Shield />}
      title="Welcome to Mortise"
      message="Your projects’ keys, .env files and certificates, encrypted, with every change kept."
      pinned={<SetupButton step="startLocalOnly" label="Use a local-only vault" />}
      actions={canRetry && <SetupButton step="retry" label="Try iCloud again" kind="plain" />}
    >
      <OtherWays />
      <Notice
        tone="warning"
        title="Only on this device"
        message={`${reason}\n\n${LOCAL_ONLY_RISK} You can turn sync on later.`}
      />
    </Interstitial>
  )
}
