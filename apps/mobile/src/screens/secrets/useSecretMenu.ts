import { concernsOf } from '@mortise/core/history/attention'
import type { Item } from '@mortise/core/log/item'
import { useNavigation } from '@react-navigation/native'
import FolderInput from 'lucide-react-native/icons/folder-input'
import Pencil from 'lucide-react-native/icons/pencil'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import type { SheetAction } from '../../components/overlays/sheetBodies'
import { useCopy } from '../../hooks/useCopy'
import { useSheets } from '../../hooks/useSheets'
import { useVault } from '../../hooks/useVault'
import { useWrite } from '../../hooks/useWrite'
import { nameOf } from '../../lib/titles'
import { FOR_OTHER_DEVICES } from './forOtherDevices'

export function useSecretMenu(secret: Item<'secret'>): { copy: () => void; openMenu: () => void } {
  const { secrets, trash } = useVault()
  const { navigate } = useNavigation()
  const sheets = useSheets()
  const copy = useCopy()
  const { write } = useWrite()
  const { id: secretId, projectId } = secret
  const title = nameOf(secret)
  const value = (): string => secrets.open(secretId).values.value

  function openMenu(): void {
    const settle: SheetAction = {
      label: 'Settle',
      detail: concernsOf(secret)
        .map((concern) => CONCERN_LABELS[concern])
        .join(' · '),
      icon: TriangleAlert,
      onPress: () => navigate('Settle', { projectId, entity: 'secret', id: secretId }),
    }
    const whenReadable: SheetAction[] = [
      {
        label: 'Edit',
        icon: Pencil,
        onPress: () => navigate('SecretEditor', { projectId, secretId }),
      },
      {
        label: 'Rotate',
        icon: RefreshCw,
        onPress: () => navigate('RotateSecret', { projectId, secretId }),
      },
      { ...FOR_OTHER_DEVICES, onPress: () => copy(title, value, { forOtherDevices: true }) },
      {
        label: 'Move or copy',
        icon: FolderInput,
        onPress: () => navigate('TransferSecrets', { projectId, secretIds: [secretId] }),
      },
    ]
    sheets.actions({
      title,
      actions: [
        ...(settle.detail ? [settle] : []),
        ...(secret.unreadable ? [] : whenReadable),
        {
          label: 'History',
          icon: History,
          onPress: () => navigate('History', { projectId, itemId: secretId }),
        },
        {
          label: 'Delete',
          icon: Trash,
          destructive: true,
          onPress: () => write(() => trash.delete([secret])),
        },
      ],
    })
  }

  return { copy: () => copy(title, value), openMenu }
}
