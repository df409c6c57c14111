import type { ServerAccess } from '@mortise/core/server/access'
import type { ServerOffer } from '@mortise/core/setup/types'
import { storeName } from '@mortise/core/sync/places'
import Server from 'lucide-react-native/icons/server'
import { useState, type ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { EmptyState } from '../../components/states'
import { useApp, useObserved } from '../../hooks/useApp'
import { useOwned } from '../../hooks/useOwned'
import { useScreenJob } from '../../hooks/useScreenJob'
import type { ScreenProps } from '../../stacks/routeTypes'
import { OfferProgress } from '../sync/OfferProgress'
import { offerQuestion } from '../sync/wording'
import { AccessForm } from './AccessForm'
import { useVaultId } from './useOpenConnect'

export function ConnectScreen({ navigation, route }: ScreenProps<'ConnectServer'>): ReactNode {
  const { server, sync } = useApp()
  const { store } = useObserved(sync.status)
  const job = useScreenJob()
  const [offer, setOffer] = useOwned<ServerOffer>((left) => left.decline())
  const [accepted, setAccepted] = useState(false)
  // Joining another vault mounts every screen afresh.
  const joined = useVaultId() !== route.params.vaultId
  const done = (accepted || joined) && store !== null

  const accept = (taken: ServerOffer): void => job.start(taken.accept, () => setAccepted(true))

  async function connect(access: ServerAccess): Promise<void> {
    const made = await server.connect(access)
    setOffer(made)
    if (!made.needsConsent && navigation.isFocused()) accept(made)
  }

  function body(): ReactNode {
    if (done) {
      return (
        <EmptyState
          pose="joined"
          icon={Server}
          title="Connected"
          message={`This vault now syncs through ${storeName(store)}.`}
          action={{ label: 'Done', onPress: navigation.goBack }}
          secondaryAction={{
            label: 'Pair another device',
            onPress: () => navigation.replace('PairDevice'),
          }}
        />
      )
    }
    if (!offer) {
      const choose = (by: ServerAccess['by']): void => navigation.setParams({ by })
      return <AccessForm by={route.params.by} onChoose={choose} connect={connect} />
    }
    if (job.progress) return <OfferProgress offer={offer} {...job.progress} />
    const { confirmLabel, ...question } = offerQuestion(offer)
    return (
      <EmptyState
        {...question}
        icon={Server}
        action={{ label: confirmLabel, onPress: () => accept(offer) }}
        secondaryAction={{ label: 'Leave everything as it is', onPress: navigation.goBack }}
      />
    )
  }

  return (
    <EditorFrame title="Your own server" cancelLabel={done ? 'Close' : 'Cancel'}>
      {body()}
    </EditorFrame>
  )
}
