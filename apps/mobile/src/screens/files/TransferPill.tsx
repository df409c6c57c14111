import CircleSlash from 'lucide-react-native/icons/circle-slash'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { Pill } from '../../components/Pill'
import { useApp, useObserved } from '../../hooks/useApp'
import { useArrival } from './useArrival'

/** Says nothing once a file is both here and in the store. */
export function TransferPill({ fileId }: { fileId: string }): ReactNode {
  const arrival = useArrival(fileId)
  switch (arrival.state) {
    case 'here':
      return arrival.uploaded < 1 && <Upload fraction={arrival.uploaded} />
    case 'arriving': {
      const label =
        arrival.fraction > 0 ? `Arriving, ${percent(arrival.fraction)}` : 'Not arrived yet'
      return <Pill icon={CloudDownload} tone="accent" label={label} />
    }
    case 'damaged':
      return <Pill icon={TriangleAlert} tone="danger" label="Contents unreadable" />
    case 'removed':
      return <Pill icon={CircleSlash} label="Contents removed" />
  }
}

function Upload({ fraction }: { fraction: number }): ReactNode {
  const { state } = useObserved(useApp().sync.status)
  const label = state === 'syncing' ? `Uploading, ${percent(fraction)}` : 'Waiting to upload'
  return state !== 'off' && <Pill icon={CloudUpload} label={label} />
}

function percent(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`
}
