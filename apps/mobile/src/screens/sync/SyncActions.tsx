import type { StoreOffer } from '@mortise/core/setup/types'
import { storeName } from '@mortise/core/sync/places'
import type { SyncStatus } from '@mortise/core/sync/status'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState, type ReactNode } from 'react'
import { Group } from '../../components/Group'
import { Progress } from '../../components/Progress'
import { ActionRow } from '../../components/rows'
import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { useJob } from '../../hooks/useJob'
import { useSheets } from '../../hooks/useSheets'
import { KEYCHAIN_ADVICE, LOCAL_ONLY_RISK, offerQuestion, WAITING_FOR_KEY } from './wording'

export function SyncActions({ status }: { status: SyncStatus }): ReactNode {
  const { sync, device } = useApp()
  const sheets = useSheets()
  const round = useAction()
  const change = useAction()
  const joining = useJob()
  const [keyMissing, setKeyMissing] = useState(false)
  const store = status.store ? storeName(status.store) : device.system === 'ios' ? 'iCloud' : null
  if (store === null) return null

  const ask = (offer: StoreOffer): void =>
    sheets.confirm({
      ...offerQuestion(offer, store),
      onConfirm() {
        setKeyMissing(offer.waitingForKey)
        joining.start(offer.accept)
      },
    })
  const connect = (): void => change.run(() => sync.examine(), ask)
  const turnOff = (): void =>
    sheets.confirm({
      title: 'Keep this vault on this device only?',
      message: `Nothing in ${store} is changed or removed. ${LOCAL_ONLY_RISK}`,
      confirmLabel: 'Stop syncing',
      onConfirm: () => change.run(sync.turnOff),
    })

  if (joining.progress) {
    return keyMissing && !joining.progress.fraction ? (
      <Progress
        label={WAITING_FOR_KEY}
        detail={KEYCHAIN_ADVICE}
        onCancel={joining.progress.onCancel}
      />
    ) : (
      <Progress label="Turning sync on" {...joining.progress} />
    )
  }
  if (change.busy) return <Progress label={`Checking ${store}`} />
  if (status.state === 'off') {
    return (
      <Group>
        <ActionRow icon={CloudUpload} label={`Turn on ${store} sync`} onPress={connect} />
      </Group>
    )
  }
  if (status.state === 'stopped') {
    return (
      <Group title="Your choices" footer="Nothing is uploaded or erased until you confirm.">
        <ActionRow icon={CloudUpload} label={`Sync this vault with ${store}`} onPress={connect} />
        <ActionRow icon={CloudOff} label="Keep it on this device only" onPress={turnOff} />
      </Group>
    )
  }
  return (
    <Group>
      <ActionRow
        icon={RefreshCw}
        label="Sync now"
        disabled={round.busy}
        onPress={() => round.run(sync.now)}
      />
      <ActionRow icon={CloudOff} label="Turn off sync" onPress={turnOff} />
    </Group>
  )
}
