import type { StoreOffer } from '@mortise/core/setup/types'
import { storeName, type StoreChoice, type StorePlace } from '@mortise/core/sync/places'
import type { SyncStatus } from '@mortise/core/sync/status'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Server from 'lucide-react-native/icons/server'
import { useState, type ReactNode } from 'react'
import { Group } from '../../components/Group'
import { Progress } from '../../components/Progress'
import { ActionRow } from '../../components/rows'
import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { useJob } from '../../hooks/useJob'
import { useSheets } from '../../hooks/useSheets'
import { EraseGroup } from '../erase/EraseGroup'
import { useOpenConnect } from '../server/useOpenConnect'
import { OfferProgress } from './OfferProgress'
import { WayBack } from './WayBack'
import { LOCAL_ONLY_RISK, offerQuestion } from './wording'

export function SyncActions({ status }: { status: SyncStatus }): ReactNode {
  const { sync } = useApp()
  const sheets = useSheets()
  const openConnect = useOpenConnect()
  const round = useAction()
  const change = useAction()
  const joining = useJob()
  const [accepted, setAccepted] = useState<StoreOffer | null>(null)
  const { store, movedTo } = status

  const ask = (offer: StoreOffer): void =>
    sheets.confirm({
      ...offerQuestion(offer),
      onConfirm() {
        setAccepted(offer)
        joining.start(offer.accept)
      },
    })
  const examine = (choice?: StoreChoice): void => change.run(() => sync.examine(choice), ask)
  const turnOff = (from: StorePlace): void =>
    sheets.confirm({
      title: 'Keep this vault on this device only?',
      message: `Nothing in ${storeName(from)} is changed or removed. ${LOCAL_ONLY_RISK}`,
      confirmLabel: 'Stop syncing',
      onConfirm: () => change.run(sync.turnOff),
    })

  if (accepted && joining.progress) return <OfferProgress offer={accepted} {...joining.progress} />
  if (change.busy) return <Progress label="Checking what is there" />

  const others = sync.otherStores()
  const followed = others.find((other) => movedTo && storeName(other) === storeName(movedTo))
  return (
    <>
      <WayBack status={status} onFollow={followed && (() => examine(followed))} />
      {store && status.state === 'stopped' && (
        <Group title="Your choices" footer="Nothing is uploaded or erased until you confirm.">
          <ActionRow
            icon={CloudUpload}
            label={`Sync this vault with ${storeName(store)}`}
            onPress={examine}
          />
          <ActionRow
            icon={CloudOff}
            label="Keep it on this device only"
            onPress={() => turnOff(store)}
          />
        </Group>
      )}
      {store && status.state !== 'stopped' && (
        <Group>
          <ActionRow
            icon={RefreshCw}
            label="Sync now"
            disabled={round.busy}
            onPress={() => round.run(sync.now)}
          />
          <ActionRow icon={CloudOff} label="Turn off sync" onPress={() => turnOff(store)} />
        </Group>
      )}
      <Group title={store ? 'Move this vault' : undefined}>
        {others
          .filter((other) => other !== followed)
          .map((other) => (
            <ActionRow
              key={JSON.stringify(other)}
              icon={CloudUpload}
              label={store ? `Move to ${storeName(other)}` : `Turn on ${storeName(other)} sync`}
              onPress={() => examine(other)}
            />
          ))}
        <ActionRow
          icon={Server}
          label={store?.kind === 'server' ? 'Use another server' : 'Use your own server'}
          onPress={openConnect}
        />
      </Group>
      {status.state === 'stopped' && <EraseGroup />}
    </>
  )
}
