import type { SyncStatus } from '@mortise/core/sync/status'
import type { LucideIcon } from 'lucide-react-native'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { Tone } from '../../styles/tokens'

export const SYNC_LOOKS: Record<SyncStatus['state'], { icon: LucideIcon; tone: Tone }> = {
  off: { icon: Smartphone, tone: 'warning' },
  idle: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: RefreshCw, tone: 'accent' },
  offline: { icon: CloudOff, tone: 'warning' },
  error: { icon: CloudAlert, tone: 'danger' },
  stopped: { icon: CirclePause, tone: 'danger' },
}
