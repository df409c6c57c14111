import { concernsOf } from '@mortise/core/history/attention'
import type { Item } from '@mortise/core/log/item'
import { useNavigation } from '@react-navigation/native'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import type { SheetAction } from '../../components/overlays/sheetBodies'

/** The first row of an item's menu, or none when it has nothing to settle. */
export function useSettleActions(): (item: Omit<Item, 'values'>) => SheetAction[] {
  const { navigate } = useNavigation()
  return (item) => {
    const { projectId, entity, id } = item
    const detail = concernsOf(item)
      .map((concern) => CONCERN_LABELS[concern])
      .join(' · ')
    const onPress = (): void => navigate('Settle', { projectId, entity, id })
    return detail ? [{ label: 'Settle', detail, icon: TriangleAlert, onPress }] : []
  }
}
