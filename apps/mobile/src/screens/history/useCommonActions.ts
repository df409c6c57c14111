import type { ItemRef } from '@mortise/core/entities/entities'
import { useNavigation } from '@react-navigation/native'
import History from 'lucide-react-native/icons/history'
import Trash from 'lucide-react-native/icons/trash'
import type { SheetAction } from '../../components/overlays/sheetBodies'
import { useWrite } from '../../hooks/useWrite'
import { historyOf } from './useEntries'

/** The last rows of every item's menu. */
export function useCommonActions(onDeleted?: () => void): (item: ItemRef) => SheetAction[] {
  const { navigate } = useNavigation()
  const { write } = useWrite()
  return (item) => [
    { label: 'History', icon: History, onPress: () => navigate('History', historyOf(item)) },
    {
      label: 'Delete',
      icon: Trash,
      destructive: true,
      onPress: () => write((vault) => vault.trash.delete([item]), onDeleted),
    },
  ]
}
