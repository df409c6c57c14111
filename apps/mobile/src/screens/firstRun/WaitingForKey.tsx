import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactNode } from 'react'
import { Drawing } from '../../components/Drawing'
import { Interstitial } from '../../components/Interstitial'
import { Progress } from '../../components/Progress'
import { useApp } from '../../hooks/useApp'
import { KeyOverdue } from '../sync/KeyOverdue'
import { KEYCHAIN_ADVICE, LOCAL_ONLY_RISK, WAITING_FOR_KEY } from '../sync/wording'
import { OtherWays } from './OtherWays'
import { SetupButton } from './SetupButton'

const WHERE = {
  store: 'Your vault is in iCloud, but its key hasn’t reached this device yet.',
  device: 'Your vault is on this device, but its key isn’t in the keychain yet.',
}

export function WaitingForKey({ vaultIn }: { vaultIn: keyof typeof WHERE }): ReactNode {
  // Android's keystore doesn't sync, so there a missing key isn't on its way.
  const keysSync = useApp().device.system === 'ios'
  return (
    <Interstitial
      picture={<Drawing pose="missing" icon={KeyRound} />}
      title={keysSync ? WAITING_FOR_KEY : 'This vault’s key is missing'}
      message={
        keysSync
          ? `${WHERE[vaultIn]} Mortise carries on as soon as it arrives.`
          : 'The device no longer holds the key that opens your vault. The vault itself hasn’t been changed.'
      }
      actions={
        <SetupButton
          step="startLocalOnly"
          label="Use a local-only vault"
          kind="plain"
          askFirst={{
            title: 'Start a separate vault?',
            message: `It starts empty, and your existing vault stays as it is. ${LOCAL_ONLY_RISK}`,
            confirmLabel: 'Start a local-only vault',
          }}
        />
      }
    >
      {keysSync && <Progress label="Looking for the key" detail={KEYCHAIN_ADVICE} />}
      <OtherWays />
      {vaultIn === 'store' && <KeyOverdue />}
    </Interstitial>
  )
}
