import type { Item } from '@mortise/core/log/item'
import { useNavigation } from '@react-navigation/native'
import FolderInput from 'lucide-react-native/icons/folder-input'
import Pencil from 'lucide-react-native/icons/pencil'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { SheetAction } from '../../components/overlays/sheetBodies'
import { useCopy } from '../../hooks/useCopy'
import { useSheets } from '../../hooks/useSheets'
import { useVault } from '../../hooks/useVault'
import { nameOf } from '../../lib/titles'
import { useSettleActions } from '../attention/useSettleActions'
import { useCommonActions } from '../history/useCommonActions'
import { FOR_OTHER_DEVICES } from './forOtherDevices'

export function useSecretMenu(secret: Item<'secret'>): {
  title: string
  copy: () => void
  openMenu: () => void
} {
  const { secrets } = useVault()
  const { navigate } = useNavigation()
  const sheets = useSheets()
  const copy = useCopy()
  const commonActions = useCommonActions()
  const { id: secretId, projectId } = secret
  const settleActions = useSettleActions()
  const { environment } = secret.values
  const title = nameOf(secret) + (environment === null ? '' : ` in ${environment}`)
  const value = (): string => secrets.open(secretId).values.value

  function openMenu(): void {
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
        ...settleActions(secret),
        ...(secret.unreadable ? [] : whenReadable),
        ...commonActions(secret),
      ],
    })
  }

  return { title, copy: () => copy(title, value), openMenu }
}
