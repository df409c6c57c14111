import type { SyncStatus } from '@mortise/core/sync/status'
import type { LucideIcon } from 'lucide-react-native'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { Tone } from '../../styles/tokens'

type Look = { icon: LucideIcon; tone: Tone }

const LOOKS: Record<SyncStatus['state'], Look> = {
  off: { icon: Smartphone, tone: 'warning' },
  idle: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: RefreshCw, tone: 'accent' },
  offline: { icon: CloudOff, tone: 'warning' },
  error: { icon: CloudAlert, tone: 'danger' },
  stopped: { icon: CirclePause, tone: 'danger' },
}

export function syncLook({ state, notices }: SyncStatus): Look {
  // An unreadable change stays so after it is settled, and no sync will change that.
  const incomplete = state === 'idle' && notices.some(({ about }) => about !== 'unreadable')
  return incomplete ? { icon: CloudAlert, tone: 'warning' } : LOOKS[state]
}
