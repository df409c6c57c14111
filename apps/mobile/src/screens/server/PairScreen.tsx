import type { PairingOffer } from '@mortise/core/server/pairing'
import QrIcon from 'lucide-react-native/icons/qr-code'
import { useState, type ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { EmptyState, LoadingState } from '../../components/states'
import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { useOwned } from '../../hooks/useOwned'
import type { ScreenProps } from '../../stacks/routeTypes'
import { PairingCode } from './PairingCode'

export function PairScreen({ navigation }: ScreenProps<'PairDevice'>): ReactNode {
  const { server } = useApp()
  const { run, busy } = useAction()
  const [offer, setOffer] = useOwned<PairingOffer>((shown) => shown.cancel())
  const [ending, setEnding] = useState<'used' | 'expired' | null>(null)

  const show = (): void =>
    run(server.offerCode, (made) => {
      setOffer(made)
      setEnding(null)
    })

  function body(): ReactNode {
    if (busy) return <LoadingState label="Making a pairing code" />
    if (!offer) {
      return (
        <EmptyState
          icon={QrIcon}
          title="Have your other device ready"
          message="Whoever uses the code gets this vault’s key, so show it only where nobody else can see it."
          action={{ label: 'Show a pairing code', onPress: show }}
        />
      )
    }
    if (ending === null) return <PairingCode offer={offer} onEnd={setEnding} />
    return ending === 'used' ? (
      <EmptyState
        pose="joined"
        title="The code has been used"
        message="The other device now has access. If that wasn’t you, revoke it under Devices and rotate your secrets."
        action={{ label: 'Done', onPress: navigation.goBack }}
      />
    ) : (
      <EmptyState
        pose="missing"
        icon={QrIcon}
        title="The code has expired"
        message="It no longer works. Show a new one when your other device is ready."
        action={{ label: 'Show a new code', onPress: show }}
      />
    )
  }

  return (
    <EditorFrame title="Pair a device" cancelLabel={ending ? 'Close' : 'Cancel'}>
      {body()}
    </EditorFrame>
  )
}
